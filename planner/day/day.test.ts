import fc from 'fast-check';

import { greetingAt } from '../check-in/prompts';
import { formatDate, formatDue, formatTime } from '../text/format';
import { addDays, calendarDate, daysBetween, startOfDay, wallClock, weekOf } from './day';

test.each([
  ['Pacific/Kiritimati', '2027-03-11', 2 * 60],
  ['Asia/Kathmandu', '2027-03-10', 17 * 60 + 45],
  ['Pacific/Pago_Pago', '2027-03-10', 60],
  ['Pacific/Fiji', '2027-03-11', 0],
])('noon UTC in %s', (zone, date, minutes) => {
  expect(wallClock({ now: Date.parse('2027-03-10T12:00Z'), zone })).toEqual({ date, minutes });
});

test('a day starts at its first instant, also where midnight is skipped or repeated', () => {
  const zones = ['America/Santiago', 'America/Havana', 'Asia/Beirut', 'Australia/Lord_Howe', 'UTC'];
  for (const zone of zones) {
    for (let day = 0; day < 366; day++) {
      const date = addDays('2027-01-01', day);
      const now = startOfDay(date, zone);
      expect([calendarDate({ now: now - 1, zone }), calendarDate({ now, zone })]).toEqual([
        addDays(date, -1),
        date,
      ]);
    }
  }
});

test('date arithmetic is its own inverse', () => {
  const holds = (days) => daysBetween('2028-02-28', addDays('2028-02-28', days)) === days;
  expect(
    fc.check(fc.property(fc.integer({ min: -5000, max: 5000 }), holds), { seed: 1 }).failed,
  ).toBe(false);
});

test('a week begins on the locale’s first day', () => {
  expect(weekOf('2027-03-14', 1)[0]).toBe('2027-03-08');
  expect(weekOf('2027-03-14', 0)[0]).toBe('2027-03-14');
});

test('dates and times follow the locale', () => {
  const german = { tag: 'de-DE', uses24Hours: true, firstWeekday: 1 };
  const moment = { now: Date.parse('2027-03-10T14:05Z'), zone: 'Europe/Berlin' };
  expect(formatDate(german, '2027-03-10', 'long', '2027-03-10')).toBe('Mittwoch, 10. März');
  expect(formatTime(german, moment)).toBe('15:05');
  expect(formatTime({ tag: 'en-US', uses24Hours: true }, moment)).toBe('15:05');
  expect(formatDue({ tag: 'en-GB' }, '2026-12-30', '2027-03-10')).toBe('Was due 30 Dec 2026');
  expect(formatDue({ tag: 'en-GB' }, '2027-03-11', '2027-03-10')).toBe('Due tomorrow');
});

test('the greeting follows the hour', () => {
  expect([2, 7, 13, 19].map((hour) => greetingAt(hour * 60))).toEqual([
    'Hello',
    'Good morning',
    'Good afternoon',
    'Good evening',
  ]);
});
