import { deleteSecret, readSecret, writeSecret } from '@/device/secrets';

// One value for each key, since the keychain may refuse more than about 2 KB.
const KEYS = {
  access: 'google.access-token',
  refresh: 'google.refresh-token',
  clientId: 'google.client-id',
  clientSecret: 'google.client-secret',
};

type TokenName = keyof typeof KEYS;

export function readToken(name: TokenName): Promise<string | null> {
  return readSecret(KEYS[name]);
}

export function writeToken(name: TokenName, value: string): Promise<void> {
  return writeSecret(KEYS[name], value);
}

export async function deleteTokens(): Promise<void> {
  await Promise.all(Object.values(KEYS).map(deleteSecret));
}
