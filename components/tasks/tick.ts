import { startTransition, useOptimistic } from 'react';

import { attempt } from '@/context/failure';
import { lightTap } from '@/device/haptics';

/** A tick that shows at once, and goes back if it cannot be saved. */
export function useTick(
  id: string,
  stored: boolean,
  save: (done: boolean) => Promise<void>,
): [done: boolean, toggle: () => void] {
  // With the id, since a list may hand this row to another task before the save ends.
  const [hope, setHope] = useOptimistic<{ id: string; done: boolean } | null>(null);
  const done = hope?.id === id ? hope.done : stored;
  const toggle = (): void => {
    lightTap();
    startTransition(async () => {
      setHope({ id, done: !done });
      await attempt(() => save(!done));
    });
  };
  return [done, toggle];
}
