/** Google's Web client type demands its secret, even with PKCE. */
export const CLIENT_HAS_SECRET: boolean = true;

export function redirectUri(): string {
  return `${location.origin}/oauthredirect`;
}

export function isSignInWindow(): boolean {
  return location.href.startsWith(redirectUri());
}
