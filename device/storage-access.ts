/** Resolves once this window may open the stored data. On a device it is the only one. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}

/** On a device nothing else holds the files, so the first try is the answer. */
export function openStorage<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  return open();
}

/** Gives a launch that failed a fresh start. */
export function retryLaunch(launch: () => void): void {
  launch();
}

/** Asks that stored data is never evicted. A device does not evict it. */
export function keepStorage(): void {}
