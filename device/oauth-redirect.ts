import { applicationId } from 'expo-application';
import type { AuthDiscoveryDocument, AuthRequest, AuthSessionResult } from 'expo-auth-session';
import { Platform } from 'react-native';

/** Google's types of OAuth client. The first two redirect to the app's id, and have no secret. */
export type ClientType = 'ios' | 'android' | 'desktop' | 'web';

export function clientType(): ClientType {
  return Platform.OS === 'ios' ? 'ios' : 'android';
}

export function redirectUri(): string {
  return `${applicationId}:/oauthredirect`;
}

export function showSignInPage(
  request: AuthRequest,
  endpoints: AuthDiscoveryDocument,
): Promise<AuthSessionResult> {
  return request.promptAsync(endpoints);
}

/** A device has one window, and expo-auth-session takes Google's answer in it. */
export function isSignInWindow(): boolean {
  return false;
}

export function handBackAnswer(): void {}
