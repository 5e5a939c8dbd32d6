import { FOUR, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';

const at = (title, start, end) => ({ title, start: `${TODAY}T${start}Z`, end: `${TODAY}T${end}Z` });
const EVENTS = [
  at('Early swim', '06:00', '07:00'),
  at('Design review', '15:00', '16:00'),
  at('Budget meeting', '15:00', '16:30'),
  at('School pick-up', '15:15', '15:45'),
  at('Piano lesson', '15:30', '16:30'),
  at('Choir', '21:00', '22:30'),
];
const OPEN = { path: '/calendar', events: EVENTS, now: Date.parse(`${TODAY}T15:20Z`) };

/** The texts in these elements that are cut short, or that take more than one line. */
const unreadable = (locator) =>
  locator.evaluateAll((texts) =>
    texts
      .filter((text) => text.scrollWidth > text.clientWidth || text.clientHeight > 25)
      .map((text) => text.textContent),
  );

test('the day opens at now, with overlapping events readable @phone', async ({ app, page }) => {
  await app.openFinishedDay(OPEN);
  await expect(page.getByRole('img', { name: /^Now, 3:2/ })).toBeInViewport();
  await expect(app.row('Early swim')).not.toBeInViewport();
  expect(await unreadable(app.text(/Design review|Budget|School|Piano/))).toEqual([]);
  await app.expectAccessible();
});

test('the week’s times take one line each', async ({ app, page }) => {
  await app.openFinishedDay(OPEN);
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(app.text(/^\d+:\d\d/)).toHaveCount(EVENTS.length);
  expect(await unreadable(app.text(/^\d+:\d\d/))).toEqual([]);
});

test('an upright tablet’s week opens at today, with its due tasks in view', async ({
  app,
  page,
}) => {
  const on = (date) => JSON.parse(JSON.stringify(EVENTS).replaceAll(TODAY, date));
  const events = ['07', '08', '09', '10', '11'].flatMap((day) => on(`2027-03-${day}`));
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openFinishedDay({
    ...OPEN,
    events,
    tasks: [...FOUR, { title: 'Pay rent', due: TODAY }],
  });
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(app.button('Sunday, March 7')).not.toBeInViewport();
  await expect(app.button('Wednesday, March 10')).toBeInViewport();
  await expect(app.button('Pay rent, task')).toBeInViewport();
});

test('the tasks under a long day are one tap away @phone-only', async ({ app }) => {
  await app.openFinishedDay({ ...OPEN, tasks: [...FOUR, { title: 'Pay rent', due: TODAY }] });
  await app.button('1 task due').click();
  await expect(app.row('Pay rent')).toBeInViewport();
});
