import { addDays, daysBetween } from '../day/day';
import { dayToRecall, lineToRecall } from './past-gratitude';

const TODAY = '2027-03-10';
const MORNINGS = Array.from({ length: 31 }, (_, day) => addDays(TODAY, day));
const datesFrom = (first, until) =>
  Array.from({ length: daysBetween(first, until) }, (_, day) => addDays(first, day));

test.each([
  [10, ['week']],
  [45, ['week', 'month']],
  [800, ['week', 'month', 'year']],
])('after %i days, a month of mornings looks back over varied distances', (days, spans) => {
  const first = addDays(TODAY, -days);
  const recalled = MORNINGS.map((today) => dayToRecall(datesFrom(first, today), today));
  const distances = recalled.map(({ date }, day) => daysBetween(date, MORNINGS[day]));
  expect(new Set(distances).size).toBeGreaterThan(12);
  expect(recalled.filter(({ ago }, day) => ago && ago === recalled[day - 1]?.ago)).toEqual([]);
  expect(recalled.map(({ ago }) => ago)).toEqual(expect.arrayContaining([...spans, null]));
});

test('the only earlier morning comes back with each of its lines in turn', () => {
  const lines = { grateful1: 'Tea', grateful2: 'Rain', grateful3: 'Bread' };
  const days = MORNINGS.slice(0, 3);
  for (const today of days) expect(dayToRecall(['2026-07-01'], today).date).toBe('2026-07-01');
  expect(days.map((today) => lineToRecall(lines, today)).sort()).toEqual(['Bread', 'Rain', 'Tea']);
  expect(dayToRecall([], TODAY)).toBeNull();
});
