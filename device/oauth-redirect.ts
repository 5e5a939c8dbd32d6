import { applicationId } from 'expo-application';

/** Google's iOS client type redirects to the bundle id, and has no secret. */
export const CLIENT_HAS_SECRET: boolean = false;

export function redirectUri(): string {
  return `${applicationId}:/oauthredirect`;
}

/** A device has one window, and app/+native-intent.ts keeps Google's answer from the router. */
export function isSignInWindow(): boolean {
  return false;
}
