import { getCalendars } from 'expo-localization';

import { onForeground } from './foreground';
import { usableZone } from './time-zone';

const MINUTE = 60_000;

export function readInstant(): number {
  return Date.now();
}

/** The zone comes from the system: Hermes keeps the launch zone in `Date` until a restart. */
export function readClock(): { now: number; zone: string } {
  const now = readInstant();
  return { now, zone: usableZone(getCalendars()[0].timeZone, now) };
}

/** Calls `onTick` now, as each minute begins and on return to the app, until the returned call. */
export function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (readInstant() % MINUTE));
    onTick();
  };
  tick();
  const stopWatching = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
