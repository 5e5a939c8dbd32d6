import { useEffect, useState } from 'react';

/** Runs `work` once the next frame is on screen, unless the returned call comes first. */
export function afterFrame(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Follows `value` a frame behind. `useDeferredValue` may start before that frame, and delay it. */
export function useFrameBehind<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    if (shown !== value) return afterFrame(() => setShown(value));
  }, [shown, value]);
  return shown;
}
