import { sampleEvents } from '@/test/sample-life';
import { FOUR, LINES, SIX, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';
import { storedBytes } from './stored-data';

const MANY = [...SIX, ...Array.from({ length: 40 }, (_, index) => `Chore ${index}.`)];
const cards = (page) => page.getByRole('button', { name: /^Edit (?!your lines)/ });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const inSlots = (titles) => titles.map((title) => new RegExp(title));

/**
 * A finger's path, through the browser's own input so that scrolling competes with it. The page's
 * clock runs only for `hold` and `rest`, so a slow machine cannot make a drag of a flick.
 */
async function swipe(page, from, target, { hold = 0, rest = 0 } = {}) {
  const input = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.01) });
  const pass = (milliseconds) => {
    timestamp += milliseconds / 1000;
    return page.clock.runFor(milliseconds);
  };
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await touch('touchStart', from);
  await pass(hold);
  const to = await target();
  for (let step = 1; step <= 10; step++) {
    const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / 10;
    await touch('touchMove', { x: along('x'), y: along('y') });
    await pass(5);
  }
  await pass(rest);
  await touch('touchEnd');
  await page.clock.resume();
}

async function mouseDrag(page, source, target, beforeRelease = async () => {}) {
  await source.hover();
  await page.mouse.down();
  const { x, y } = await centreOf(target);
  await page.mouse.move(x, y, { steps: 12 });
  await beforeRelease();
  await page.mouse.up();
}

test('acceptance 5: Move to Focus 4', async ({ app, page }) => {
  await app.openFinishedDay({ path: '/tasks' });
  await app.row('Order ink').click();
  await app.button('Move to Focus 4').click();
  await app.row('Slot 2').click();
  await expect(app.button('Order ink, Local, Focus 4')).toBeVisible();
  await app.goTo('Today');
  await expect(cards(page).nth(1)).toHaveAccessibleName(/^Edit Order ink/);
  await expect(app.checkbox(FOUR[1])).toBeHidden();
  await expect(app.row(FOUR[1])).toBeAttached();
});

test('a list under another screen draws only the rows that it showed', async ({ app, page }) => {
  await app.openFinishedDay({
    tasks: [...SIX, ...Array.from({ length: 500 }, (_, index) => `${index}`)],
  });
  await app.goTo('Master list');
  await app.checkbox('Done: Order ink').click();
  await expect(app.button('Undo')).toBeVisible();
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
  await expect(app.text('“Order ink” is done.')).toBeVisible();
  await expect(app.checkbox('Done: Chore 0.')).not.toBeChecked();

  await doubleTap(app.button('New task'), () => expect(app.field('Title')).toBeVisible());
  await app.field('Title').fill('Just the one');
  await doubleTap(app.button('Save'), () => expect(app.field('Title')).toBeHidden());
  await expect(app.row('Just the one')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('on a phone’s Today, adding a task is one tap away @phone-only', async ({ app, page }) => {
  await app.openFinishedDay({ tasks: MANY, events: sampleEvents(TODAY) });
  await app.button('Add a task').click();
  await page.keyboard.type('Buy stamps\n');
  await expect(app.row('Buy stamps')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Add task')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Add task')).toBeFocused();
});

test('a card shows its note’s first words, and only the note’s web addresses open', async ({
  app,
  page,
  baseURL,
}) => {
  const address = `${baseURL}/manifest.json`;
  const notes = `The form (${address}), and not javascript:alert(1) or file:///notes`;
  await app.openFinishedDay({ tasks: [{ title: FOUR[0], notes }, ...SIX.slice(1)] });
  await expect(cards(page).first()).toContainText('The form');
  await cards(page).first().click();
  const opening = page.context().waitForEvent('page');
  await page.getByRole('dialog').getByRole('link').click();
  await expect(await opening).toHaveURL(address);
});

test('a title with no spaces pushes nothing off the screen @phone', async ({ app, page }) => {
  const long = 'Donaudampfschifffahrt'.repeat(8);
  const focus = [long, ...FOUR.slice(1)];
  await app.openFinishedDay({ tasks: [long, ...SIX], days: [{ date: TODAY, focus }] });
  await app.goTo('History');
  await page.getByRole('button', { name: /Done$/ }).click();
  await expect(app.text('Still open').first()).toBeInViewport({ ratio: 1 });
});

test('a drop says what it did and can be undone, and a miss or Escape changes nothing', async ({
  app,
  page,
}) => {
  await app.openFinishedDay();
  await mouseDrag(page, app.row('Mend the gate'), app.text(LINES.grateful2));
  await mouseDrag(page, app.row('Mend the gate'), app.checkbox(FOUR[0]), () =>
    page.keyboard.press('Escape'),
  );
  await mouseDrag(page, app.row('Order ink'), app.checkbox(FOUR[2]));
  await expect(cards(page)).toHaveText(inSlots([FOUR[0], FOUR[1], 'Order ink', FOUR[3]]));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text('“Order ink” is now in slot 3.')).toBeVisible();
  await app.button('Undo').click();
  await expect(cards(page)).toHaveText(inSlots(FOUR));
});

test('a scroll from a grip and a sideways flick change nothing, and a held grip drags @phone-only', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ tasks: MANY });
  const row = app.row('Order ink');
  const grip = () => centreOf(row.locator('..').getByTestId('grip'));
  await expect(row).toBeAttached();
  await row.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const start = await grip();
  await swipe(page, start, () => ({ ...start, y: 200 }), { rest: 300 });
  await expect.poll(async () => (await grip()).y).toBeLessThan(start.y - 200);

  const { y } = await grip();
  await swipe(page, { x: 280, y }, () => ({ x: 60, y }));
  const lastSlot = () => centreOf(page.getByTestId('tray').getByText(FOUR[3]));
  await swipe(page, await grip(), lastSlot, { hold: 300 });
  await expect(cards(page)).toHaveText(inSlots([...FOUR.slice(0, 3), 'Order ink']));
});

test('a card’s title has room on an upright tablet, beside a rail, and on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openFinishedDay();
  const widthOf = async (locator) => (await locator.boundingBox()).width;
  const title = cards(page).getByText(FOUR[0]);
  expect(await widthOf(title)).toBeGreaterThan(200);
  expect(await widthOf(page.getByRole('navigation'))).toBeLessThan(70);
  await expect(page.getByRole('link', { name: 'Master list' })).toBeVisible();
  await expect(app.row('Order ink')).toBeInViewport();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(app.button('Menu')).toBeVisible();
  expect(await widthOf(title)).toBeGreaterThan(150);
});

test('the offline banner and a toast cover nothing @phone', async ({ app, page, context }) => {
  await app.openFinishedDay({ tasks: MANY });
  await app.checkbox('Done: Order ink').click();
  await context.setOffline(true);
  await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
  const banner = await app.text('Offline, changes saved').boundingBox();
  await expect(async () => {
    const list = await page.locator('[data-list]').boundingBox();
    const undo = await app.button('Undo').boundingBox();
    expect(list.y + list.height).toBeLessThanOrEqual(undo.y);
    expect(undo.y + undo.height).toBeLessThanOrEqual(banner.y);
  }).toPass();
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
