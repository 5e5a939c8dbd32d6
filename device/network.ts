import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { onForeground } from './foreground';

/** Android can announce a loss while it still reports the network that was lost. */
const SECOND_LOOK_MS = 2000;

let current: ((online: boolean) => void) | undefined;
let secondLook: ReturnType<typeof setTimeout> | undefined;

const report = (state: NetworkState): void => current?.(state.isConnected !== false);
const look = (): void => void getNetworkStateAsync().then(report);

// Never removed: on iOS that cancels the library's one monitor, which cannot start again.
addNetworkStateListener((state) => {
  report(state);
  clearTimeout(secondLook);
  if (current) secondLook = setTimeout(look, SECOND_LOOK_MS);
});

/** Reports the state now, and again whenever it may have changed, to one listener at a time. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  current = listener;
  look();
  const stopLooking = onForeground(look);
  return () => {
    if (current === listener) current = undefined;
    stopLooking();
  };
}
