import { DAY } from '@/planner/day/day';
import { SAMPLE_LISTS, sampleTasks, seededRandom } from '@/test/sample-life';
import { MORNING, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';

const CHORES = [
  'Stretch every day',
  'Water the plants every Monday and Thursday',
  'Take the bins out every Tuesday',
  'Change the sheets every other week',
  'Pay the rent every month',
];
const AWAY = [4, 11, 12, 13, 14, 15, 16, 17, 25];
const WORTH_READING = /^(Just added|Unfinished|For today|New since|Overdue|Due within)/;

/** In the page: the heading of each task row that is wholly in view. */
function headingsInView() {
  const list = [...document.querySelectorAll('[data-list]')].at(-1);
  const { bottom } = list.getBoundingClientRect();
  const cells = [...list.querySelectorAll('[data-cell]')].sort(
    (a, b) => a.dataset.cell - b.dataset.cell,
  );
  let heading;
  return cells.flatMap((cell) => {
    if (cell.querySelector('[role=checkbox]'))
      return cell.getBoundingClientRect().bottom <= bottom ? heading : [];
    heading = cell.textContent;
    return [];
  });
}

test('in a month with 150 tasks, five chores and a holiday, nothing is typed twice and a usual morning takes two taps', async ({
  app,
  page,
}) => {
  test.slow();
  const random = seededRandom(20);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ lists: SAMPLE_LISTS, tasks: sampleTasks(150, TODAY) });
  const taps = [];
  const chosen = [];

  for (let day = 0; day < 30; day++) {
    if (AWAY.includes(day)) continue;
    await page.clock.setSystemTime(MORNING + day * DAY);
    await page.clock.fastForward('01:00');
    await expect(app.field('Grateful 1')).toBeFocused();
    await page.keyboard.type('a\nb\nc\nd\n');
    for (const chore of day === 0 ? CHORES : []) {
      await app.field('Add task').fill(chore);
      await app.row('Repeat').click();
      await expect(app.text(`Added “${chore.split(' every')[0]}”`)).toBeVisible();
    }
    await expect(app.row('Pick these').first()).toBeVisible();
    const headings = await page.evaluate(headingsInView);
    expect(headings.length).toBeGreaterThan(3);
    expect(headings.filter((heading) => !WORTH_READING.test(heading))).toEqual([]);

    const sections = await app.row('Pick these').all();
    let count = 0;
    for (; await app.button('Finish').isDisabled(); count++) {
      await (sections.shift() ?? page.getByRole('checkbox', { checked: false }).first()).click();
    }
    taps.push(count);
    await app.button('Finish').click();

    await expect(app.heading('Today')).toBeVisible();
    for (const slot of [0, 1, 2, 3]) {
      const ring = page.getByRole('checkbox').nth(slot);
      chosen.push(await ring.getAttribute('aria-label'));
      if (random() < 0.65) await ring.click();
    }
    // In the evening, one task is put first thing tomorrow, and now and then a new one comes up.
    await page
      .getByRole('button', { name: /, Local$/ })
      .first()
      .click();
    await app.button('Tomorrow').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    if (day % 3 > 0) continue;
    await app.field('Add task').fill(`Thought ${day}`);
    await page.keyboard.press('Enter');
    await expect(app.text(`Added “Thought ${day}”`)).toBeVisible();
  }

  expect(taps.filter((count) => count <= 2).length / taps.length).toBeGreaterThan(0.75);
  expect(chosen.filter((name) => name.startsWith('Stretch')).length).toBeGreaterThan(12);
  expect(chosen.filter((name) => name.startsWith('Take the bins out')).length).toBeGreaterThan(2);
});
