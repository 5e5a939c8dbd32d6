import { appleClient } from './apple/client';
import { connectApple } from './apple/source';
import { type Bookmarks, createGoogleClient } from './google/client';
import { createGoogleRequest } from './google/request';
import type { Connect } from './source';

export function createConnect(): Connect {
  const bookmarks: Bookmarks = new Map();
  return async (kind, signal) => {
    if (kind !== 'google') return connectApple(appleClient, kind);
    const client = createGoogleClient(createGoogleRequest(signal), bookmarks);
    return { tasks: client, events: client };
  };
}
