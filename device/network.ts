import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

let current: ((online: boolean) => void) | undefined;
const report = (state: NetworkState): void => current?.(state.isConnected !== false);

// Never removed: on iOS that cancels the library's one monitor, which cannot start again.
addNetworkStateListener(report);

/** Reports the state now, and again whenever it changes, to one listener at a time. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  current = listener;
  void getNetworkStateAsync().then(report);
  return () => void (current = undefined);
}
