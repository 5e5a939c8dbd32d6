import type { DateRange } from '@/planner/calendar/calendar';
import { NO_PERMISSION } from '@/planner/sources/problem';
import type { TaskContent } from '@/planner/tasks/fields';

import type { RemoteTask } from '../merge/conflict';
import {
  digestOf,
  nullIfNotFound,
  type RemoteCalendar,
  type RemoteEvent,
  SyncError,
  type SyncSource,
} from '../source';

export const ENTITIES = { apple_tasks: 'reminder', apple_calendar: 'event' } as const;
export type AppleKind = keyof typeof ENTITIES;
export type AppleEntity = (typeof ENTITIES)[AppleKind];

/** EventKit, as far as this app uses it. Apple calls a list of reminders a calendar too. */
export type AppleClient = {
  /** Whether access is granted, asking the user first if `ask` is set. */
  requestPermissions(entity: AppleEntity, ask: boolean): Promise<boolean>;
  listCalendars(entity: AppleEntity): Promise<RemoteCalendar[]>;
  listEvents(calendarId: string, dates: DateRange, zone: string): Promise<RemoteEvent[]>;
  listReminders(listId: string): Promise<RemoteTask[]>;
  getReminder(id: string): Promise<RemoteTask>;
  /** Creates a reminder when there is no `id`. Returns the id. */
  upsertReminder(
    target: { listId: string; id?: string },
    changes: Partial<TaskContent>,
  ): Promise<string>;
  deleteReminder(id: string): Promise<void>;
};

export async function connectApple(
  client: AppleClient | null,
  kind: AppleKind,
): Promise<SyncSource> {
  if (!client || !(await client.requestPermissions(ENTITIES[kind], false))) {
    throw new SyncError('no-permission', NO_PERMISSION);
  }
  if (kind === 'apple_calendar') {
    return {
      events: {
        listCalendars: () => client.listCalendars('event'),
        listEvents: async (...query) => ({
          items: await client.listEvents(...query),
          unreadable: [],
        }),
      },
    };
  }

  const save = async (
    ...change: Parameters<AppleClient['upsertReminder']>
  ): Promise<RemoteTask> => {
    const id = await client.upsertReminder(...change);
    // The write has happened, so a failure here must not read as a refusal.
    return client.getReminder(id).catch(() => {
      throw new SyncError('unreachable', 'Reminders did not answer. The next sync tries again.');
    });
  };
  return {
    tasks: {
      listTaskLists: () => client.listCalendars('reminder'),
      async listTasks(listId) {
        const items = await client.listReminders(listId);
        return { digest: await digestOf(items), parse: () => ({ items, unreadable: [] }) };
      },
      getTask: (_listId, id) => client.getReminder(id).catch(nullIfNotFound),
      createTask: (listId, content) => save({ listId }, content),
      updateTask: save,
      deleteTask: ({ id }) => client.deleteReminder(id),
    },
  };
}
