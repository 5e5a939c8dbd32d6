import { useStore } from 'zustand';

import { beginLaunch, type Launch } from '@/runtime/launch';

export { beginLaunch, type FailedLaunch } from '@/runtime/launch';

export function useLaunch(): Launch {
  return useStore(beginLaunch());
}
