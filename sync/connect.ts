import { appleClient } from './apple/client';
import { connectApple } from './apple/source';
import { createGoogleClient } from './google/client';
import { createGoogleRequest } from './google/request';
import type { Connect } from './source';

export const connect: Connect = async (kind, signal) => {
  if (kind !== 'google') return connectApple(appleClient, kind);
  const client = createGoogleClient(createGoogleRequest(signal));
  return { tasks: client, events: client };
};
