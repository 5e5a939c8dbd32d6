import { silentWeekday } from './reminder-day';

// 10 March 2027 is a Wednesday.
test.each([
  ['today’s, while it is ahead', '07:30', '10T06:00', 0, 3],
  ['none, once today’s has passed', '07:30', '10T07:31', 0, null],
  ['none in the small hours, since the coming morning is a new day', '07:30', '11T01:00', 4, null],
  ['the next date’s, for a time before the day starts', '02:00', '10T09:00', 4, 4],
  ['the same one after midnight', '02:00', '11T01:00', 4, 4],
])('a finished check-in silences %s', (_, time, at, dayStartHour, weekday) => {
  const now = Date.parse(`2027-03-${at}+09:00`);
  expect(silentWeekday(time, { now, zone: 'Asia/Tokyo', dayStartHour })).toBe(weekday);
});
