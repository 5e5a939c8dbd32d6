import { refreshAsync, TokenError } from 'expo-auth-session';
import pTimeout from 'p-timeout';

import { ADMIN_BLOCKED, SIGN_IN_AGAIN } from '@/planner/sources/problem';
import { deleteGrant, deleteTokens, readToken, writeToken } from '@/storage/tokens';

import { SyncError } from '../source';
import { ADMIN_POLICY, OAUTH, TIMEOUT, UNREACHABLE } from './endpoints';
import { type GoogleCredentials, type Grant, secretParams } from './sign-in';

/** Google's answers to a refresh that will never work. Any other may be passing. */
const FINAL_ERRORS = ['invalid_grant', 'invalid_client', 'unauthorized_client', 'deleted_client'];

export async function storeGrant(credentials: GoogleCredentials, grant: Grant): Promise<void> {
  await deleteTokens();
  await writeToken('clientId', credentials.clientId);
  if (grant.clientSecret) await writeToken('clientSecret', grant.clientSecret);
  if (grant.refreshToken) await writeToken('refresh', grant.refreshToken);
  await writeToken('access', grant.accessToken);
}

/** Without tokens, every later sync stops before it sends anything. */
export async function signedOut(signal: AbortSignal): Promise<SyncError> {
  if (!signal.aborted) await deleteGrant();
  return new SyncError('denied', SIGN_IN_AGAIN);
}

/** A locked device cannot read its keychain, and that is no sign-out. */
function read(name: Parameters<typeof readToken>[0]): Promise<string | null> {
  return readToken(name).catch(() => {
    throw new SyncError('unreachable', 'The saved sign-in could not be read just now.');
  });
}

export async function accessToken(): Promise<string> {
  const token = await read('access');
  if (token === null) throw new SyncError('denied', SIGN_IN_AGAIN);
  return token;
}

export async function refreshAccessToken(signal: AbortSignal): Promise<string> {
  const [refreshToken, clientId, clientSecret] = await Promise.all([
    read('refresh'),
    read('clientId'),
    read('clientSecret'),
  ]);
  if (refreshToken === null || clientId === null) throw await signedOut(signal);

  const refresh = refreshAsync(
    { clientId, refreshToken, extraParams: secretParams(clientSecret) },
    OAUTH,
  );
  const tokens = await pTimeout(refresh, { milliseconds: TIMEOUT }).catch(
    async (error: unknown) => {
      // The tokens stay, so that each later sync gives this cause too, and not just "Sign in again".
      if (error instanceof TokenError && error.code === ADMIN_POLICY) {
        throw new SyncError('denied', ADMIN_BLOCKED, { code: 'admin-blocked' });
      }
      if (error instanceof TokenError && FINAL_ERRORS.includes(error.code)) {
        throw await signedOut(signal);
      }
      return null;
    },
  );
  if (!tokens?.accessToken || signal.aborted) throw new SyncError('unreachable', UNREACHABLE);
  await Promise.all([
    writeToken('access', tokens.accessToken),
    // Most replies have no refresh token, and the old one then still holds.
    tokens.refreshToken && writeToken('refresh', tokens.refreshToken),
  ]);
  return tokens.accessToken;
}
