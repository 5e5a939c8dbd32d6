/** Resolves once this window may open the stored data. On a device it is the only one. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}

/** Gives a launch that failed a fresh start. */
export function retryLaunch(launch: () => unknown): void {
  launch();
}

/** Asks that stored data is never evicted. A device does not evict it. */
export function keepStorage(): void {}
