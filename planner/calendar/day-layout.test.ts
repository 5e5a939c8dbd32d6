import fc from 'fast-check';

import { layOutDay } from './day-layout';

const SCALE = { hourHeight: 92, leastHeight: 46 };
const layOut = (spans, mostLanes) =>
  layOutDay(
    spans.map(([from, to]) => ({ from, to })),
    null,
    { ...SCALE, mostLanes },
  );
const lanesOf = ({ events }) => events.map(({ lane, lanes }) => `${lane + 1}/${lanes}`).join(' ');

test('overlapping events share the width, and the next one has all of it', () => {
  expect(
    lanesOf(
      layOut(
        [
          [60, 180],
          [90, 120],
          [120, 150],
          [180, 240],
        ],
        3,
      ),
    ),
  ).toBe('1/2 2/2 2/2 1/1');
});

test('short events back to back stand one under another', () => {
  const layout = layOut(
    [
      [540, 555],
      [555, 565],
      [565, 600],
    ],
    3,
  );
  expect(lanesOf(layout)).toBe('1/1 1/1 1/1');
  expect(layout.events.map(({ top }) => top)).toEqual([0, 46, 92]);
});

test('a crowded hour leaves a night train its six hours', () => {
  const { events, hours } = layOut([[0, 360], ...Array(5).fill([900, 960])], 2);
  expect(events[0]).toMatchObject({ top: 0, bottom: 6 * 92, lanes: 1, coveredAt: null });
  expect(hours[6]).toEqual({ hour: 6, top: 6 * 92 });
});

test('on any day, each event starts in its hour and has room that no other takes', () => {
  const span = fc
    .tuple(fc.nat(60), fc.nat(24))
    .map(([start, length]) => [start * 5, (start + length) * 5]);
  fc.assert(
    fc.property(
      fc.array(span, { minLength: 1 }),
      fc.integer({ min: 1, max: 3 }),
      (spans, mostLanes) => {
        spans.sort((a, b) => a[0] - b[0] || b[1] - a[1]);
        const { events, hours } = layOut(spans, mostLanes);
        events.forEach(({ top, bottom, coveredAt, lane, lanes }, index) => {
          const end = coveredAt ?? bottom;
          const next = events.slice(index + 1).find((later) => later.lane === lane);
          expect(end - top).toBeGreaterThan(45.99);
          expect(next?.top ?? end).toBeGreaterThanOrEqual(end);
          expect(lanes).toBeLessThanOrEqual(mostLanes);
          expect(hours.findLast((line) => line.top <= top).hour).toBe(
            Math.floor(spans[index][0] / 60),
          );
        });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
