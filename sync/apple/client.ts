import type { AppleClient } from './source';

/** Apple's sources exist on iOS alone, where `client.ios.ts` takes this file's place. */
export const appleClient: AppleClient | null = null;
