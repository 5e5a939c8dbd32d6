import { dayToRecall } from './past-gratitude';
import { addDays } from '../day/day';

const TODAY = '2027-03-10';
const [YEAR, MONTH, WEEK, OTHER] = ['2026-03-10', '2027-02-10', '2027-03-03', '2027-03-08'];

test.each([
  [[YEAR, MONTH, WEEK, OTHER], { date: YEAR, ago: 'year' }],
  [[MONTH, WEEK, OTHER], { date: MONTH, ago: 'month' }],
  [[WEEK, OTHER], { date: WEEK, ago: 'week' }],
  [[OTHER], { date: OTHER, ago: null }],
  [[], null],
])('a year, a month and a week ago come before any other day: %j', (earlier, expected) => {
  expect(dayToRecall(earlier, TODAY)).toEqual(expected);
});

test('other days take turns', () => {
  const earlier = ['2026-07-01', '2026-07-02', '2026-07-03'];
  const recalled = [0, 1, 2].map((days) => dayToRecall(earlier, addDays(TODAY, days))?.date);
  expect(recalled.sort()).toEqual(earlier);
});
