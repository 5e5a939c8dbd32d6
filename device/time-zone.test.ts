import { wallClock } from '@/planner/day/day';

import { usableZone } from './time-zone';

const NOONS = ['2027-01-15T12:00:00Z', '2027-07-15T12:00:00Z'].map(Date.parse);

test('a zone that Intl knows is kept', () => {
  expect(usableZone('Europe/London', NOONS[0])).toBe('Europe/London');
});

test.each([
  ['GMT+08:00', 480],
  ['GMT-03:00', -180],
  ['GMT+05:30', 330],
  ['GMT+05:45', 345],
  ['GMT+10:30', 630],
])('the zone %s keeps its offset all year', (reported, offset) => {
  for (const now of NOONS) {
    expect(wallClock({ now, zone: usableZone(reported, now) }).minutes).toBe(720 + offset);
  }
});

test.each(['Etc/Unknown', null])('the zone %s takes the offset of the device’s clock', (zone) => {
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(420);
  const [now] = NOONS;
  expect(wallClock({ now, zone: usableZone(zone, now) }).minutes).toBe(300);
  offset.mockRestore();
});
