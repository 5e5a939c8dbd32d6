import { taskIdeas } from '@/planner/check-in/ideas';
import { seededRandom } from '@/test/sample-life';
import { FOUR, LINES } from '@/test/seed';

import { expect, test } from './fixtures';

const chores = (count) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Chore ${index}.`,
    due: index % 3 ? null : '2027-05-01',
  }));
const LOOK_AHEAD = 250;

/** A person who looks, aims, and taps that spot a moment later, whatever is there by then. */
function personAt(page, hasTouch, pace) {
  return async (locator) => {
    await page.waitForTimeout(Math.max(0, pace() - LOOK_AHEAD));
    await expect(locator).toBeInViewport({ ratio: 1 });
    const { x, y, width, height } = await locator.boundingBox();
    await page.waitForTimeout(LOOK_AHEAD);
    const spot = [x + Math.min(width / 2, 90), y + height / 2];
    await (hasTouch ? page.touchscreen.tap(...spot) : page.mouse.click(...spot));
  };
}

const namesOf = (locator) => locator.evaluateAll((all) => all.map((one) => one.ariaLabel));
const slotted = async (page) =>
  (await namesOf(page.getByRole('button', { name: /^Swap / }))).map((name) => name.slice(5));

test('at any pace, through the check-in and both lists, exactly the tasks aimed at change @twins', async ({
  app,
  page,
  hasTouch,
}) => {
  const random = seededRandom(Number(process.env.AIM_SEED ?? 18));
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const tap = personAt(page, hasTouch, () => oneOf([250, 250, 350, 500, 700, 1000, 1300]));
  const titles = chores(30).map(({ title }) => title);
  await app.open({ tasks: chores(30), draft: { excitement: '' } });
  await tap(app.button('Next'));
  await app.field('Daily excitement').fill(LINES.excitement);
  await tap(app.button('Next'));

  const slots = [null, null, null, null];
  // A wrong row and the same row again, and then whichever the seed chooses.
  const planned = [titles[2], titles[2]];
  while (slots.includes(null)) {
    const title = planned.shift() ?? oneOf(titles.slice(0, 7));
    await tap(app.checkbox(title));
    const at = slots.indexOf(title);
    slots[at < 0 ? slots.indexOf(null) : at] = at < 0 ? title : null;
  }
  await tap(app.button('Finish'));
  await expect.poll(() => slotted(page)).toEqual(slots);

  const done = new Set();
  async function tickAmong(listed) {
    const inView = listed.slice(0, 7);
    for (const title of [0, 2, 4]
      .map((row) => inView[row])
      .concat([1, 2, 3, 4].map(() => oneOf(inView)))) {
      await tap(app.checkbox(`Done: ${title}`));
      if (!done.delete(title)) done.add(title);
    }
  }
  await tickAmong(titles.filter((title) => !slots.includes(title)));
  await tap(page.getByRole('link', { name: 'Master list' }));
  await tickAmong(titles.filter((title) => !done.has(title)));
  await tap(page.getByRole('radio', { name: 'Done' }));
  await expect
    .poll(async () => (await namesOf(page.getByRole('checkbox'))).sort())
    .toEqual([...done].map((title) => `Done: ${title}`).sort());
});

test('four idea chips are tapped where they first stood @phone @twins', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ draft: { step: 3 } });
  const ideas = taskIdeas([], []).map(({ title }) => title);
  await expect(app.button(ideas[3])).toBeInViewport();
  const boxes = await Promise.all(ideas.map((idea) => app.button(idea).boundingBox()));
  for (const { x, y } of boxes) {
    await page.mouse.click(x + 60, y + 22);
    await page.waitForTimeout(300);
  }
  await app.button('Finish').click();
  await expect.poll(() => slotted(page)).toEqual(ideas);
});

test('four short tasks, each typed and added at once, are four tasks @twins', async ({
  app,
  page,
}) => {
  await app.open({ draft: { step: 3 } });
  await app.field('Add task').fill('a');
  await app.button('Add').hover();
  for (const letter of ['', 'b', 'c', 'd']) {
    await page.keyboard.type(letter);
    await page.mouse.down();
    await page.mouse.up();
  }
  await expect
    .poll(() => namesOf(page.getByRole('checkbox')))
    .toEqual([...'dcba'].map((letter) => `${letter}, Local`));
});

for (const path of ['/tasks', '/today']) {
  test(`a long list stays where it is after Delete and after Move to Focus 4, on ${path} @twins`, async ({
    app,
    page,
  }) => {
    await app.openFinishedDay({ path, tasks: [...chores(80), ...FOUR] });
    await app.row('Chore 1.').hover();
    await page.mouse.wheel(0, 1000);
    const landmark = app.row('Chore 20.');
    await expect(landmark).toBeInViewport({ ratio: 1 });
    await landmark.hover();
    const before = await landmark.boundingBox();
    for (const [title, ...buttons] of [
      ['Chore 22.', 'Delete', 'Delete task'],
      ['Chore 23.', 'Move to Focus 4', 'Slot 2'],
    ]) {
      for (const name of [title, ...buttons]) await app.row(name).click();
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(app.text(`“${title}”`)).toBeVisible();
      expect(await landmark.boundingBox()).toEqual(before);
    }
  });
}

test('Ctrl+Z goes back through the screen’s changes, and leaves a field’s text to the field', async ({
  app,
  page,
}) => {
  await app.openFinishedDay();
  const ticked = page.getByRole('checkbox', { checked: true });
  for (const name of [FOUR[0], 'Done: Order ink']) await app.checkbox(name).click();
  await expect(app.button('Undo')).toBeVisible();
  await app.field('Add task').pressSequentially('a');
  await page.keyboard.press('ControlOrMeta+Z');
  await expect(app.field('Add task')).toHaveValue('');
  await expect(ticked).toHaveCount(2);
  await app.field('Add task').blur();
  await page.keyboard.press('ControlOrMeta+Z');
  await expect(ticked).toHaveCount(1);
  await expect(app.checkbox(FOUR[0])).toBeChecked();
  await page.keyboard.press('ControlOrMeta+Z');
  await expect(ticked).toHaveCount(0);
});
