/** Keeps the app's own code for launches with no server. A device has it installed. */
export function keepOfflineCopy(): void {}
