import { AppState } from 'react-native';

import { readInstant } from './clock';

// No app stays in memory through a longer sleep, so such a gap is a clock being set.
const LONGEST_SLEEP = 30 * 24 * 60 * 60_000;

/** Returns a reading of the milliseconds that really pass, whatever the clock is set to. */
export function startStopwatch(): () => number {
  let clockLead = readInstant() - performance.now();
  let slept = 0;
  let away = false;

  // The monotonic clock stands still while a device sleeps, and only the wall clock tells how long.
  const read = (): number => {
    const steady = performance.now();
    const gap = readInstant() - steady - clockLead;
    clockLead += gap;
    if (away && gap > 0 && gap < LONGEST_SLEEP) slept += gap;
    return steady + slept;
  };

  AppState.addEventListener('change', (state) => {
    away = true;
    read();
    away = state !== 'active';
  });
  return read;
}
