import type { RemoteSource } from '../tasks/task';
import type { Problem } from './problem';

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

export function needsSignIn({ status, lastError }: Integration): boolean {
  const cured = ({ code }: Problem): boolean =>
    ['signed-out', 'admin-blocked', 'scope-missing'].includes(code);
  return status === 'off' || (lastError?.some(cured) ?? false);
}
