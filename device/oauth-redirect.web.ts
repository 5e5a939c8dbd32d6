import type { AuthDiscoveryDocument, AuthRequest, AuthSessionResult } from 'expo-auth-session';

import type { ClientType } from './oauth-redirect';

const CHANNEL = 'google-sign-in';
const RECEIVED = 'received';
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** A Desktop client needs no redirect set up, but leads back to this computer only. */
export function clientType(): ClientType {
  return location.protocol === 'http:' && LOOPBACK.includes(location.hostname) ? 'desktop' : 'web';
}

export function redirectUri(): string {
  return `${location.origin}/oauthredirect`;
}

let dismissEarlier: (() => void) | undefined;

/**
 * A sign-in page can cut its window off from this one (COOP), and the window then looks closed.
 * So the answer comes over a channel, and only a later attempt ends the wait for it.
 */
export async function showSignInPage(
  request: AuthRequest,
  endpoints: AuthDiscoveryDocument,
): Promise<AuthSessionResult> {
  const url = await request.makeAuthUrlAsync(endpoints);
  dismissEarlier?.();
  if (!open(url, CHANNEL, 'popup,width=500,height=650')) {
    throw new Error('Allow pop-ups for this site, and try again.');
  }
  const channel = new BroadcastChannel(CHANNEL);
  return new Promise<AuthSessionResult>((resolve) => {
    dismissEarlier = () => resolve({ type: 'dismiss' });
    channel.onmessage = ({ data }: MessageEvent<string>) => {
      if (new URL(data, location.origin).searchParams.get('state') !== request.state) return;
      channel.postMessage(RECEIVED);
      resolve(request.parseReturnUrl(data));
    };
  }).finally(() => channel.close());
}

export function isSignInWindow(): boolean {
  return location.href.startsWith(redirectUri());
}

/** In the sign-in window: tells the planner's tab what Google said, and closes once it has heard. */
export function handBackAnswer(): void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.onmessage = ({ data }) => data === RECEIVED && close();
  channel.postMessage(location.href);
}
