import { startTransition, useEffect, useState } from 'react';

import { useRuntime } from '@/context/runtime';

/** Longer than the gap between two letters, and than a step's slide. */
const PAUSE = 350;

/** True from the first pause in the typing while `wanted`, until it no longer is. */
export function useFirstPause(wanted: boolean): boolean {
  const { session } = useRuntime();
  const [paused, setPaused] = useState(false);
  if (paused && !wanted) setPaused(false);
  useEffect(() => {
    if (!wanted || paused) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const wait = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setPaused(true)), PAUSE);
    };
    wait();
    const stop = session.state.subscribe(wait);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [session, wanted, paused]);
  return paused;
}
