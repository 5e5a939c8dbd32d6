/** A browser has no pull-down. Today's "Sync now" button does the same. */
export function usePullToSync(): undefined {
  return undefined;
}
