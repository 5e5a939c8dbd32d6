import { FOUR, LINES, SIX, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';
import { storedBytes } from './stored-data';

const MANY = [...SIX, ...Array.from({ length: 40 }, (_, index) => `Chore ${index}.`)];
const cards = (page) => page.getByRole('checkbox', { name: /, Local$/ });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger's path, through the browser's own input so that scrolling competes with it. */
async function swipe(page, from, target) {
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  const lifted = { x: from.x, y: from.y - 30 };
  for (const short of [10, 5, 0]) await touch('touchMove', { x: lifted.x, y: lifted.y + short });
  const to = await target();
  for (let step = 1; step <= 8; step++) {
    const along = (axis) => lifted[axis] + ((to[axis] - lifted[axis]) * step) / 8;
    await touch('touchMove', { x: along('x'), y: along('y') });
  }
  // Resting first, so that the list is not flung.
  await page.waitForTimeout(200);
  await touch('touchMove', to);
  await touch('touchEnd');
}

test('acceptance 5: Move to Focus 4', async ({ app, page }) => {
  await app.openFinishedDay({ path: '/tasks' });
  await app.row('Order ink').click();
  await app.button('Move to Focus 4').click();
  await app.row('Slot 2').click();
  await expect(app.button('Order ink, Local, Focus 4')).toBeVisible();
  await app.goTo('Today');
  await expect(cards(page).nth(1)).toHaveAccessibleName(/^Order ink/);
  await expect(app.checkbox(FOUR[1])).toBeHidden();
  await expect(app.row(FOUR[1])).toBeAttached();
});

test('a list under another screen draws only the rows that it showed', async ({ app, page }) => {
  await app.openFinishedDay({
    tasks: [...SIX, ...Array.from({ length: 500 }, (_, index) => `${index}`)],
  });
  await app.goTo('Master list');
  await app.checkbox('Done: Order ink').click();
  await expect(app.row('Order ink')).toBeHidden();
  expect(await page.locator('[data-cell]').count()).toBeLessThan(60);
});

test('a double tap ticks no second task, and passes through no sheet @phone', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ tasks: MANY, path: '/tasks' });
  async function doubleTap(locator, between) {
    await locator.hover();
    const { x, y } = await centreOf(locator);
    // The page's timers stand still, so a slow machine cannot make two taps of it.
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    await page.mouse.click(x, y);
    await between();
    await page.mouse.click(x, y);
    await page.clock.resume();
  }
  await doubleTap(app.checkbox('Done: Order ink'), () => page.waitForTimeout(500));
  await expect(app.text('“Order ink” is open again.')).toBeVisible();
  await expect(app.checkbox('Done: Chore 0.')).not.toBeChecked();

  await doubleTap(app.button('New task'), () => expect(app.field('Title')).toBeVisible());
  await app.field('Title').fill('Just the one');
  await doubleTap(app.button('Save'), () => expect(app.field('Title')).toBeHidden());
  await expect(app.row('Just the one')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('after a tick by keyboard, the focus is on the next task', async ({ app }) => {
  await app.openFinishedDay({ tasks: MANY, path: '/tasks' });
  await app.checkbox('Done: Order ink').press('Space');
  await expect(app.row('Order ink')).toBeHidden();
  await expect(app.checkbox('Done: Chore 0.')).toBeFocused();
});

test('a title with no spaces pushes nothing off the screen @phone', async ({ app, page }) => {
  const long = 'Donaudampfschifffahrt'.repeat(8);
  const focus = [long, ...FOUR.slice(1)];
  await app.openFinishedDay({ tasks: [long, ...SIX], days: [{ date: TODAY, focus }] });
  await app.goTo('History');
  await page.getByRole('button', { name: /Done$/ }).click();
  await expect(app.text('Left open').first()).toBeInViewport({ ratio: 1 });
});

test('a pointer drag swaps a slot, and one that misses changes nothing', async ({ app, page }) => {
  await app.openFinishedDay();
  async function drag(title, target) {
    await app.row(title).hover();
    await page.mouse.down();
    const { x, y } = await centreOf(target);
    await page.mouse.move(x, y, { steps: 12 });
    await page.mouse.up();
  }
  await drag('Mend the gate', app.text(LINES.grateful2));
  await drag('Order ink', app.checkbox(FOUR[2]));
  await expect(cards(page)).toHaveText(
    [FOUR[0], FOUR[1], 'Order ink', FOUR[3]].map((title) => new RegExp(title)),
  );
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a finger scrolls the list by its rows, and drags by a grip @phone-only', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ tasks: MANY });
  await swipe(page, { x: 200, y: 780 }, () => ({ x: 200, y: 400 }));
  await expect(app.checkbox(FOUR[0])).not.toBeInViewport();

  const row = app.row('Order ink');
  await row.scrollIntoViewIfNeeded();
  await row.hover();
  const grip = await centreOf(row.locator('..').getByTestId('grip'));
  await swipe(page, grip, () => centreOf(app.text(FOUR[3]).nth(1)));
  await expect(cards(page).nth(3)).toHaveAccessibleName(/^Order ink/);
});

test('a long press opens the form, Escape asks before losing text, and the date can be cleared', async ({
  app,
  page,
}) => {
  await app.openFinishedDay();
  await app.checkbox(FOUR[0]).click({ delay: 800 });
  await app.field('Title').fill('Water the palms');
  await page.keyboard.press('Escape');
  await app.button('Keep editing').click();
  await app.button('Set a due date').click();
  await page.getByLabel('Due date', { exact: true }).fill('2027-03-11');
  await app.button('Save').click();
  await expect(app.checkbox('Water the palms, Local, Due tomorrow')).not.toBeChecked();

  await expect(app.checkbox('Water the palms')).toBeFocused();
  await app.button('Edit Water the palms').press('Enter');
  await app.button('Clear due date').click();
  await app.button('Save').click();
  await expect(app.checkbox('Water the palms')).toHaveAccessibleName('Water the palms, Local');
  await expect(app.button('Edit Water the palms')).toBeFocused();
});

test('acceptance 10: Dark applies at once, and before the first paint of the next launch', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ path: '/profile' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 21, 21)');
  await app.goTo('Today');
  await expect(app.heading('Today')).toHaveCSS('color', 'rgb(88, 213, 186)');
  await expect(app.button('Edit your lines').locator('path')).toHaveCSS(
    'stroke',
    'rgb(88, 213, 186)',
  );

  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(15, 27, 27)');
});

test('acceptance 11: Delete all data returns to Welcome, and leaves no text behind', async ({
  app,
  page,
}) => {
  await app.open({ tasks: SIX, settings: { theme: 'dark' } });
  await app.writeLines();
  await app.pickAndFinish();
  expect(await storedBytes(page)).toContain(LINES.grateful1);

  await page.goto('/profile');
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await expect(page).toHaveURL('/welcome');
  await app.button('Skip').click();
  await expect(app.field('Grateful 1')).toHaveValue('');
  expect(await storedBytes(page)).not.toMatch(/breakfast|ferns|dark/);
});

test('the page may reach only itself and Google', async ({ page }) => {
  await page.goto('/');
  const blocked = page.evaluate(
    () =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', ({ blockedURI }) => resolve(blockedURI));
        // The test's own server, by a name that makes it another origin.
        fetch(`http://127.0.0.1:${location.port}/`).catch(() => {});
      }),
  );
  expect(await blocked).toMatch('127.0.0.1');
});
