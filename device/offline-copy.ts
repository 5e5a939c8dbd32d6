/** Keeps the app's own code for launches with no server. A device has it installed. */
export function keepOfflineCopy(): void {}

/** Restarts into a newer build, if there is one. A device gets that from its installer. */
export function takeNewBuild(_mayRestart: () => boolean): void {}
