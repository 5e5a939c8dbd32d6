import { FOUR, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';

const REPORT = 'File the report';

/** Signs in from the gate, then picks Google's task in the check-in. */
test.beforeEach(async ({ app, google }) => {
  const { account } = google;
  account.addTask(account.addList('Work'), { title: REPORT });
  account.addEvent(account.addCalendar('Office'), 'Stocktaking', {
    allDay: true,
    first: TODAY,
    last: TODAY,
  });
  await app.open({ tasks: FOUR, draft: { step: 3 } });
  await app.button('Profile').click();
  await app.signIn();
  await app.button('Back').click();
  await app.pickAndFinish([REPORT, ...FOUR.slice(1)]);
});

test('acceptance 6: a tick reaches Google', async ({ app, page, google }) => {
  await app.checkbox(REPORT).click();
  await app.button('Sync now').click();
  await expect.poll(() => google.account.titled(REPORT).done).toBe(true);
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toMatch(
    /token|secret/,
  );
});

test('acceptance 7: an offline edit shows the banner, and syncs on reconnecting', async ({
  app,
  page,
  context,
  google,
}) => {
  google.reachable = false;
  await context.setOffline(true);
  await app.goTo('Master list');
  await app.button('New task').click();
  await page.getByRole('dialog').getByRole('radio', { name: /^Work/ }).click();
  await app.field('Title').fill('Written in the air');
  await app.button('Save').click();
  await expect(app.row('Written in the air')).toBeVisible();
  await expect(app.text('Offline, changes saved')).toBeVisible();
  await app.goTo('Calendar');
  await expect(app.row('Stocktaking')).toBeVisible();
  await expect(app.text(/^Updated /)).toBeVisible();

  google.reachable = true;
  await context.setOffline(false);
  await expect.poll(() => google.account.live().length).toBe(2);
  await expect(app.text('Offline, changes saved')).toBeHidden();
});

test('acceptance 9: a focus task deleted at Google shows as removed, and is replaced', async ({
  app,
  page,
  google,
}) => {
  google.account.remove(google.account.titled(REPORT).id);
  await app.button('Sync now').click();
  await expect(app.text('Task removed')).toBeVisible();
  await app.button('Pick replacement').click();
  await app.checkbox(FOUR[0]).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text('Task removed')).toBeHidden();
  await expect(app.checkbox(FOUR[0])).toBeVisible();
});
