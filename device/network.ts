import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports the state now, and again whenever it changes. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  const report = (state: NetworkState): void => listener(state.isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
