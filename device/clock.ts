import { getCalendars, useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { onForeground } from './foreground';

const MINUTE = 60_000;

export function readInstant(): number {
  return Date.now();
}

/** The zone comes from the system: Hermes keeps the launch zone in `Date` until a restart. */
export function readClock(): { now: number; zone: string } {
  return { now: readInstant(), zone: getCalendars()[0].timeZone ?? 'UTC' };
}

/** Calls `onTick` as each minute begins, on return to the app and on a change of zone. */
export function useClockWatch(onTick: () => void): void {
  const zone = useCalendars()[0].timeZone;
  useEffect(() => {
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
  }, [onTick, zone]);
}
