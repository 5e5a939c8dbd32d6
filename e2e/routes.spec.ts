import { expect, test } from './fixtures';

const LATE = new Date('2027-03-10T23:50Z');

test('Today lies under the other screens, for Back and Forward @twins', async ({ app, page }) => {
  await app.openFinishedDay({ path: '/power-list' });
  await expect(page).toHaveURL('/today');
  await app.goTo('History');
  await app.goTo('Calendar');
  await expect(page).toHaveURL('/calendar');
  await page.goBack();
  await expect(app.heading('Today')).toBeVisible();
  await page.goForward();
  await expect(app.heading('Calendar')).toBeVisible();
  await page.reload();
  await expect(app.heading('Calendar')).toBeVisible();
  await page.goBack();
  await expect(app.heading('Today')).toBeVisible();
  await expect(page).toHaveURL('/today');
});

test('Forward does not pass a gate that has closed, and the address says so @twins', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ now: LATE });
  await app.goTo('History');
  await page.clock.fastForward('20:00');
  await expect(page).toHaveURL('/power-list');
  await app.field('Grateful 1').fill('Rain on the roof');
  await page.goForward();
  await expect(page).toHaveURL('/power-list');
  await expect(app.heading('History')).toBeHidden();

  await app.button('Profile').click();
  await expect(page).toHaveURL('/profile');
  await page.goBack();
  await expect(app.field('Grateful 1')).toHaveValue('Rain on the roof');
  await expect(page).toHaveURL('/power-list');
});

test('Profile stays open when the gate closes, and then leads to the check-in', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ now: LATE });
  await app.goTo('Profile');
  await page.clock.fastForward('20:00');
  await expect(app.button('Back')).toBeVisible();
  await expect(page).toHaveURL('/profile');
  await app.button('Back').click();
  await expect(page).toHaveURL('/power-list');
});

test('after Delete all data, Back stays at Welcome', async ({ app, page }) => {
  await app.openFinishedDay();
  await app.goTo('Profile');
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await expect(page).toHaveURL('/welcome');
  await page.goBack();
  await expect(page).toHaveURL('/welcome');
  await expect(app.button('Skip')).toBeVisible();
});
