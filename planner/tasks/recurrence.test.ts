import fc from 'fast-check';

import { addDays, daysBetween, utcMidnight } from '../day/day';
import type { Repeat } from './fields';
import { firstOccurrence } from './recurrence';

test.each<[Repeat['every'], number[], string, string, string]>([
  ['day', [], '2020-01-01', '2027-01-06', '2027-01-06'],
  ['weekday', [], '2027-01-04', '2027-01-09', '2027-01-11'],
  ['week', [0, 4], '2027-01-03', '2027-01-08', '2027-01-10'],
  ['week', [], '2027-01-05', '2027-01-06', '2027-01-12'],
  ['two weeks', [], '2027-01-05', '2027-01-06', '2027-01-19'],
  ['two weeks', [], '2027-02-02', '2027-01-06', '2027-01-19'],
  ['month', [], '2027-01-31', '2027-02-01', '2027-02-28'],
  ['month', [], '2027-01-31', '2027-03-01', '2027-03-31'],
  ['month', [], '2027-01-30', '2027-03-31', '2027-04-30'],
  ['year', [], '2024-02-29', '2027-01-06', '2027-02-28'],
  ['year', [], '2024-02-29', '2027-03-01', '2028-02-29'],
])('every %s %j from %s, asked on %s, comes on %s', (every, weekdays, from, day, expected) => {
  expect(firstOccurrence({ every, weekdays, from }, day)).toBe(expected);
});

function fits({ every, weekdays, from }: Repeat, day: string) {
  const weekday = utcMidnight(day).getUTCDay();
  const endsMonth = addDays(day, 1).endsWith('-01');
  const sameDay = day.slice(8) === from.slice(8) || (endsMonth && day.slice(8) < from.slice(8));
  return {
    day: true,
    weekday: weekday % 6 !== 0,
    week: weekdays.length > 0 ? weekdays.includes(weekday) : daysBetween(from, day) % 7 === 0,
    'two weeks': daysBetween(from, day) % 14 === 0,
    month: sameDay,
    year: sameDay && day.slice(5, 7) === from.slice(5, 7),
  }[every];
}

test('a repeat comes on the first day that fits it, however long ago it began', () => {
  const days = fc.integer({ min: -20_000, max: 2000 }).map((n) => addDays('2027-01-31', n));
  const repeats = fc.record({
    every: fc.constantFrom('day', 'weekday', 'week', 'two weeks', 'month', 'year'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    from: days,
  });
  fc.assert(
    fc.property(repeats, days, (repeat, start) => {
      let day = start;
      while (!fits(repeat, day)) day = addDays(day, 1);
      expect(firstOccurrence(repeat, start)).toBe(day);
    }),
    { seed: 49, numRuns: 200 },
  );
});
