import { AppState } from 'react-native';

import { startStopwatch } from './stopwatch';

const HOUR = 3_600_000;

test('a clock that is set changes no reading, but a sleep away from the app counts', () => {
  jest.useFakeTimers();
  let becomes;
  AppState.addEventListener = (_, listener) => (becomes = listener);
  const read = startStopwatch();
  const start = read();
  const after = (hours, away) => {
    if (away) becomes('background');
    jest.setSystemTime(jest.now() + hours * HOUR);
    if (away) becomes('active');
    return (read() - start) / HOUR;
  };
  jest.advanceTimersByTime(HOUR);
  expect([after(24, false), after(-9000, true), after(9000, true), after(8, true)]).toEqual([
    1, 1, 1, 9,
  ]);
});
