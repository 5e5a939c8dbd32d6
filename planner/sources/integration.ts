import type { RemoteSource } from '../tasks/task';

export type IntegrationKind = 'apple_tasks' | 'apple_calendar' | 'google';

export type Integration = {
  kind: IntegrationKind;
  status: 'off' | 'linked' | 'needs_permission' | 'error';
  /** Whose tasks these are. A queue of changes never goes to another account. */
  accountId: string | null;
  accountLabel: string | null;
  lastSyncAt: number | null;
  lastError: string | null;
};

type Provides = { name: string; tasks: RemoteSource | null; calendars: RemoteSource | null };

export const INTEGRATIONS: Record<IntegrationKind, Provides> = {
  apple_tasks: { name: 'Apple Reminders', tasks: 'apple', calendars: null },
  apple_calendar: { name: 'Apple Calendar', tasks: null, calendars: 'apple' },
  google: { name: 'Google', tasks: 'google', calendars: 'google' },
};

export const SIGN_IN_AGAIN = 'Sign in again';

export function askForScope(apiName: string): string {
  return `${SIGN_IN_AGAIN}, and allow access to ${apiName}.`;
}

export function needsSignIn({ status, lastError }: Integration): boolean {
  return status === 'off' || (lastError?.startsWith(SIGN_IN_AGAIN) ?? false);
}
