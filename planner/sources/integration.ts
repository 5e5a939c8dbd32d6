import type { Problem } from './problem';
import type { RemoteSource } from '../tasks/task';

export type IntegrationKind = 'apple_tasks' | 'apple_calendar' | 'google';

export type Integration = {
  kind: IntegrationKind;
  status: 'off' | 'linked' | 'needs_permission' | 'error';
  /** Whose tasks these are. A queue of changes never goes to another account. */
  accountId: string | null;
  accountLabel: string | null;
  lastSyncAt: number | null;
  /** All that went wrong in the last sync. Null when nothing did. */
  lastError: Problem[] | null;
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
  const cured = ({ code }: Problem): boolean => code === 'signed-out' || code === 'scope-missing';
  return status === 'off' || (lastError?.some(cured) ?? false);
}
