import { addDays } from '@/planner/day/day';
import { busyLife } from '@/test/sample-life';
import { FOUR, SIX, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';

const LIFE = { ...busyLife(300, TODAY), draft: { step: 3 } };
const slots = (page) => page.getByRole('button', { name: /^Slot \d: / });
const inSlots = (titles) => titles.map((title, index) => `Slot ${index + 1}: ${title}. Clear`);
const namesOf = (locator) => locator.evaluateAll((all) => all.map((one) => one.ariaLabel));

async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerup', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

test('among 300 tasks, carrying over four takes one tap @phone', async ({ app, page }) => {
  await app.open(LIFE);
  await expect(app.button('Finish')).toBeDisabled();
  const taps = await countTaps(page);
  await app.row('Pick these').first().click();
  await expect(app.button('Finish')).toBeEnabled();
  expect(await namesOf(slots(page))).toEqual(
    inSlots(LIFE.tasks.slice(0, 4).map(({ title }) => title)),
  );
  expect(await taps()).toBe(1);
});

test('among 300 tasks, each one due this week is in view after its list’s chip, and picked with the next tap', async ({
  app,
  page,
}) => {
  await app.open(LIFE);
  const thisWeek = LIFE.tasks.filter(({ due }) => due >= TODAY && due <= addDays(TODAY, 7));
  expect(thisWeek.length).toBeGreaterThan(10);
  await expect(app.button('Finish')).toBeVisible();
  const taps = await countTaps(page);
  for (const { title, listId } of thisWeek) {
    const before = await taps();
    const chip = page.getByRole('radio', {
      name: LIFE.lists.find(({ id }) => id === listId)?.name ?? 'My list',
    });
    await chip.click();
    // Clicking would scroll to it, so the row's place is checked first.
    const row = app.checkbox(`${title},`).first();
    await expect(row).toBeInViewport();
    await row.click();
    await expect(app.button(`Slot 1: ${title}. Clear`)).toBeVisible();
    expect((await taps()) - before).toBeLessThanOrEqual(3);
    await app.row('Slot 1').click();
    await page.getByRole('radio', { name: 'All lists' }).click();
  }
});

test('among 300 tasks, a noon swap takes two taps and a few letters, offers no twin, and has Undo', async ({
  app,
  page,
}) => {
  const focus = ['task-0', 'task-1', 'task-2', 'task-3'];
  const { lists, tasks } = LIFE;
  await app.openFinishedDay({
    lists,
    tasks: [...tasks, 'Tune the piano'],
    days: [{ date: TODAY, focus }],
  });
  const taps = await countTaps(page);
  await app.button(`Swap ${tasks[1].title}`).click();
  const sheet = page.getByRole('dialog');
  await expect(app.field('Search tasks')).toBeFocused();
  await app.field('Search tasks').fill(tasks[2].title);
  await expect(sheet.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await expect(app.text(/and pick it/)).toBeHidden();
  await app.field('Search tasks').fill('pia');
  await sheet.getByRole('checkbox', { name: /^Tune the piano/ }).click();
  await expect(app.button('Swap Tune the piano')).toBeVisible();
  expect(await taps()).toBe(2);
  await app.button('Undo').click();
  await expect(app.button(`Swap ${tasks[1].title}`)).toBeVisible();
});

test('slots are reordered in one sheet, by a tap and by the keys, and Today keeps that order', async ({
  app,
  page,
}) => {
  await app.open({ tasks: SIX, draft: { step: 3 } });
  for (const title of FOUR) await app.checkbox(title).click();
  await app.button('Arrange your Focus 4').click();
  await app.button(`Move ${FOUR[0]}`).click();
  await app.row('To position 3').click();
  await app.button(`Move ${FOUR[3]}`).press('ArrowUp');
  await app.button('Close').click();
  const order = [FOUR[1], FOUR[2], FOUR[3], FOUR[0]];
  await expect.poll(() => namesOf(slots(page))).toEqual(inSlots(order));
  await app.button('Finish').click();
  await expect
    .poll(() => namesOf(page.getByRole('button', { name: /^Swap / })))
    .toEqual(order.map((title) => `Swap ${title}`));
});

for (const [width, height] of [
  [320, 568],
  [390, 470],
]) {
  test(`at ${width} × ${height}, three whole rows show and the slots can be told apart`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const alike = [
      'Prepare the slides for Monday',
      'Prepare the slides for Thursday',
      'Read chapter 3',
      'Read chapter 4',
    ];
    const tasks = LIFE.tasks.map((task, index) => ({ ...task, title: alike[index] ?? task.title }));
    await app.open({ ...LIFE, tasks });
    for (const row of [0, 1, 2])
      await expect(page.getByRole('checkbox').nth(row)).toBeInViewport({ ratio: 1 });
    await app.row('Pick these').first().click();
    await expect(slots(page)).toHaveText([
      '1 …Monday',
      '2 …Thursday',
      '3 Read chapter 3',
      '4 Read chapter 4',
    ]);
    await app.button('Arrange your Focus 4').click();
    await expect(app.button(`Move ${alike[1]}`)).toBeVisible();
  });
}

test('a phone has the day’s schedule in one line, which opens the timeline @phone-only', async ({
  app,
}) => {
  await app.open(LIFE);
  await app.row('Schedule: 2 h 15 min booked').click();
  await expect(app.row('Design review')).toBeVisible();
});

for (const [width, height, standard] of [
  [320, 568, 32],
  [568, 320, 16],
  [844, 390, 16],
]) {
  test(`at ${width} × ${height} with ${standard}-point text, a whole row shows, and a toast beside it leaves it in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await (
      await page.context().newCDPSession(page)
    ).send('Page.setFontSizes', { fontSizes: { standard } });
    await app.open({
      ...LIFE,
      tasks: LIFE.tasks.map((task, index) => ({ ...task, title: FOUR[index] ?? task.title })),
    });
    const row = page.getByRole('checkbox').first();
    await expect(row).toBeInViewport({ ratio: 1 });
    if (width < height) return;
    await app.field('Add task').fill('Eggs\nFlour');
    await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
    await expect(row).toBeInViewport({ ratio: 1 });
  });
}
