import { eventsOf, fetchWindow, placeInLanes, scheduleOf, timesOn } from './calendar';
import { historyRows } from '../day/history';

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

test('overlapping events share the width, and the next one has all of it', () => {
  const spans = [
    [60, 180],
    [90, 120],
    [120, 150],
    [180, 240],
  ].map(([from, to]) => ({ from, to }));
  expect(placeInLanes(spans, 30).map(({ lane, lanes }) => `${lane + 1}/${lanes}`)).toEqual([
    '1/2',
    '2/2',
    '2/2',
    '1/1',
  ]);
});

test('each run of skipped dates is one row', () => {
  const entries = [
    { date: '2027-03-10', complete: true },
    { date: '2027-03-06', complete: false },
  ];
  expect(historyRows(entries, '2027-03-10', '2027-03-05')).toEqual([
    { kind: 'done', date: '2027-03-10' },
    { kind: 'skipped', date: '2027-03-07', until: '2027-03-09' },
    { kind: 'unfinished', date: '2027-03-06' },
    { kind: 'skipped', date: '2027-03-05', until: '2027-03-05' },
  ]);
});
