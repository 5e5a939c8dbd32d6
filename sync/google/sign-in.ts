import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import { jwtDecode } from 'jwt-decode';
import pTimeout from 'p-timeout';
import * as v from 'valibot';

import { redirectUri, showSignInPage } from '@/device/oauth-redirect';
import { Refusal } from '@/planner/refusal';
import { ADMIN_BLOCKED, askForScope } from '@/planner/sources/problem';
import { savedSecretOf } from '@/storage/tokens';

import { ADMIN_POLICY, CALENDAR_API, OAUTH, TASKS_API, TIMEOUT } from './endpoints';

/** The user's own OAuth client. A browser's has a secret, and '' stands for the saved one. */
export type GoogleCredentials = { clientId: string; clientSecret: string };

export type Grant = {
  accountId: string;
  email: string;
  /** The secret that Google accepted. */
  clientSecret: string;
  accessToken: string;
  refreshToken?: string;
};

const APIS = [TASKS_API, CALENDAR_API];
const ACCOUNT = v.object({ sub: v.string(), email: v.string() });

/** The library's own `clientSecret` option would also put the secret in the sign-in page's URL. */
export function secretParams(clientSecret: string | null): Record<string, string> {
  return clientSecret ? { client_secret: clientSecret } : {};
}

/** Null when the user closes the sign-in page. */
export async function signIn(credentials: GoogleCredentials): Promise<Grant | null> {
  const { clientId } = credentials;
  const request = new AuthRequest({
    clientId,
    redirectUri: redirectUri(),
    scopes: ['openid', 'email', ...APIS.map(({ scope }) => scope)],
    // Google sends a Web client a refresh token only with both of these.
    prompt: [Prompt.SelectAccount, Prompt.Consent],
    extraParams: { access_type: 'offline' },
  });
  const answer = await showSignInPage(request, OAUTH).catch((error: Error) => {
    throw new Refusal(`The sign-in page could not open. ${error.message}`);
  });
  if (answer.type === 'error') {
    if (answer.params.error === ADMIN_POLICY) throw new Refusal(ADMIN_BLOCKED);
    throw new Refusal(
      answer.params.error === 'access_denied'
        ? 'Google did not grant access, so nothing was linked.'
        : `Google refused the sign-in. ${answer.error?.description ?? answer.error?.code}`,
    );
  }
  if (answer.type !== 'success') return null;

  const clientSecret = credentials.clientSecret || (await savedSecretOf(clientId));
  const exchange = exchangeCodeAsync(
    {
      clientId,
      code: answer.params.code ?? '',
      redirectUri: request.redirectUri,
      extraParams: { code_verifier: request.codeVerifier ?? '', ...secretParams(clientSecret) },
    },
    OAUTH,
  );
  const tokens = await pTimeout(exchange, { milliseconds: TIMEOUT }).catch((error: unknown) => {
    if (error instanceof TokenError && error.code === ADMIN_POLICY)
      throw new Refusal(ADMIN_BLOCKED);
    throw new Refusal(
      error instanceof TokenError
        ? `Google refused this client. Check what you entered above. (${error.description ?? error.code})`
        : 'Google could not be reached. Check the connection and sign in again.',
    );
  });

  // A reply without scopes means that all were granted.
  const granted = tokens.scope?.split(' ');
  const withheld = APIS.find(({ scope }) => granted && !granted.includes(scope));
  if (withheld) throw new Refusal(askForScope(withheld.name));

  const account = v.safeParse(ACCOUNT, tokens.idToken && jwtDecode(tokens.idToken));
  if (!account.success) throw new Refusal('Google did not say which account this is. Try again.');
  const { accessToken, refreshToken } = tokens;
  return {
    accountId: account.output.sub,
    email: account.output.email,
    clientSecret,
    accessToken,
    refreshToken,
  };
}
