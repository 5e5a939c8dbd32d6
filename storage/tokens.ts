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

/** The secret that was stored with this client, or '' if there is none to be had. */
export function savedSecretOf(clientId: string): Promise<string> {
  return Promise.all([readToken('clientId'), readToken('clientSecret')]).then(
    ([savedId, secret]) => (savedId === clientId && secret) || '',
    () => '',
  );
}

/** Ends the sign-in, and keeps the client for the next one. */
export async function deleteGrant(): Promise<void> {
  await Promise.all([KEYS.access, KEYS.refresh].map(deleteSecret));
}

export async function deleteTokens(): Promise<void> {
  await Promise.all(Object.values(KEYS).map(deleteSecret));
}
