import { bookedMinutes, eventsOf, fetchWindow, mergeCopies, scheduleOf, timesOn } from './calendar';

const timed = (id, start, end) => ({
  id,
  time: { allDay: false, start: Date.parse(start), end: Date.parse(end) },
});
const idsOn = (events, date, zone) => eventsOf(scheduleOf(events, date, zone)).map(({ id }) => id);

test('the window runs from 7 days back to 35 ahead', () => {
  expect(fetchWindow('2027-03-10')).toEqual({ first: '2027-03-03', last: '2027-04-14' });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'all-day events keep their date in %s',
  (zone) => {
    const events = [
      { id: 'fair', time: { allDay: true, first: '2027-03-14', last: '2027-03-14' } },
    ];
    const days = ['2027-03-13', '2027-03-14', '2027-03-15'];
    expect(days.map((date) => idsOn(events, date, zone))).toEqual([[], ['fair'], []]);
  },
);

test('each day of a long event has the times that hold on it', () => {
  const trip = timed('trip', '2027-03-12T18:00+09:00', '2027-03-14T15:00+09:00');
  const { start, end } = trip.time;
  const days = ['2027-03-12', '2027-03-13', '2027-03-14'];
  expect(days.map((date) => timesOn(trip.time, date, 'Asia/Tokyo'))).toEqual([
    { start, end: null },
    { start: null, end: null },
    { start: null, end },
  ]);
  expect(scheduleOf([trip], days[1], 'Asia/Tokyo')).toEqual({ allDay: [trip], timed: [] });
});

test('an event across midnight is on both days, and one that ends then is not', () => {
  const events = [
    timed('across', '2027-03-10T22:00Z', '2027-03-11T01:00Z'),
    timed('until', '2027-03-10T23:00Z', '2027-03-11T00:00Z'),
    timed('instant', '2027-03-11T00:00Z', '2027-03-11T00:00Z'),
  ];
  expect(idsOn(events, '2027-03-10', 'UTC')).toEqual(['across', 'until']);
  expect(idsOn(events, '2027-03-11', 'UTC')).toEqual(['across', 'instant']);
});

test('booked time counts an overlap once, and only the day’s own part of an event', () => {
  const events = [
    timed('workshop', '2027-03-10T09:00Z', '2027-03-10T11:00Z'),
    timed('call', '2027-03-10T09:30Z', '2027-03-10T10:00Z'),
    timed('review', '2027-03-10T10:45Z', '2027-03-10T11:15Z'),
    timed('train', '2027-03-10T23:30Z', '2027-03-11T06:00Z'),
  ];
  expect(bookedMinutes(scheduleOf(events, '2027-03-10', 'UTC'))).toBe(165);
});

test('an event on two calendars is one, and one that differs in name, time or place is not', () => {
  const work = {
    ...timed('1', '2027-03-10T12:00Z', '2027-03-10T13:00Z'),
    title: 'Lunch',
    location: null,
    calendarName: 'Work',
  };
  const home = { ...work, id: '2', location: 'Market', calendarName: 'Home' };
  const others = [
    { ...home, id: '3', title: 'Dentist' },
    { ...home, id: '4', location: 'School' },
    { ...home, ...timed('5', '2027-03-10T12:00Z', '2027-03-10T12:30Z') },
  ];
  expect(mergeCopies([work, home, ...others])).toEqual([
    { ...work, location: 'Market', calendarName: 'Work, Home' },
    ...others,
  ]);
});
