import * as v from 'valibot';

import { instantsOf } from '@/planner/calendar/calendar';
import { utcMidnight } from '@/planner/day/day';
import type { TaskContent } from '@/planner/tasks/fields';

import type { RemoteTask } from '../merge/conflict';
import {
  type EventService,
  type Listing,
  nullIfNotFound,
  SyncError,
  type TaskService,
} from '../source';
import { CALENDAR_API, type GoogleApi, TASKS_API } from './endpoints';
import {
  CALENDAR,
  EVENT,
  EVENT_FIELD_MASK,
  NAME,
  PAGE,
  TASK,
  TASK_FIELD_MASK,
  TASK_LIST,
} from './replies';
import type { GoogleRequest } from './request';

export type GoogleClient = TaskService & EventService;

function malformed(api: GoogleApi): SyncError {
  return new SyncError('malformed', `${api.name} sent a reply that could not be read.`);
}

function toBody({ title, notes, due, done }: Partial<TaskContent>): object {
  return {
    title,
    // Null clears a field, and leaving it out keeps it.
    notes,
    due: due && utcMidnight(due).toISOString(),
    ...(done === true && { status: 'completed' }),
    ...(done === false && { status: 'needsAction', completed: null }),
  };
}

function toTask(listId: string, reply: unknown): RemoteTask {
  const parsed = v.safeParse(TASK, reply);
  if (!parsed.success) throw malformed(TASKS_API);
  return { ...parsed.output, listId };
}

const EVERY_STATE = { showCompleted: 'true', showHidden: 'true', showDeleted: 'true' };

/** By Google's own clock, so that a device whose clock is wrong misses nothing. */
function justAfter(tasks: readonly RemoteTask[], since: number): number {
  return tasks.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt + 1), since);
}

export function createGoogleClient(request: GoogleRequest): GoogleClient {
  async function listAll<Item>(
    api: GoogleApi,
    path: string[],
    query: Record<string, string>,
    schema: v.GenericSchema<unknown, Item | null>,
    onPage?: (count: number) => void,
  ): Promise<Listing<Item>> {
    const listing: Listing<Item> = { items: [], unreadable: [] };
    const seenTokens = new Set<string>();
    for (let paging = {}; ;) {
      const page = v.safeParse(PAGE, await request(api, path, { query: { ...query, ...paging } }));
      if (!page.success) throw malformed(api);
      for (const item of page.output.items) {
        const parsed = v.safeParse(schema, item);
        if (!parsed.success) listing.unreadable.push(v.parse(NAME, item));
        else if (parsed.output !== null) listing.items.push(parsed.output);
      }
      onPage?.(listing.items.length);
      const pageToken = page.output.nextPageToken;
      if (!pageToken) return listing;
      if (seenTokens.has(pageToken)) throw malformed(api);
      seenTokens.add(pageToken);
      paging = { pageToken };
    }
  }

  /** Skipping a list or a calendar would look like its deletion, so all must be readable. */
  async function listWhole<Item>(...query: Parameters<typeof listAll<Item>>): Promise<Item[]> {
    const { items, unreadable } = await listAll(...query);
    if (unreadable.length > 0) throw malformed(query[0]);
    return items;
  }

  // showAssigned stays off: deleting an assigned task also deletes it in Docs or Chat.
  async function listTasksWhere(
    listId: string,
    filter: Record<string, string>,
    onPage?: (count: number) => void,
  ): Promise<Listing<RemoteTask>> {
    const query = {
      maxResults: '100',
      ...filter,
      fields: `nextPageToken,items(${TASK_FIELD_MASK})`,
    };
    const listing = await listAll(TASKS_API, ['lists', listId, 'tasks'], query, TASK, onPage);
    return { ...listing, items: listing.items.map((task) => ({ ...task, listId })) };
  }

  return {
    nests: true,

    listTaskLists: () =>
      listWhole(TASKS_API, ['users', '@me', 'lists'], { maxResults: '1000' }, TASK_LIST),

    async listTasks(listId, since, onPage) {
      if (since === undefined) {
        const whole = await listTasksWhere(listId, EVERY_STATE, onPage);
        return { ...whole, until: justAfter(whole.items, 0) };
      }
      // Open tasks are always read in full, since Google does not renew `updated` for every change.
      const open = await listTasksWhere(listId, { showCompleted: 'false' }, onPage);
      const updatedMin = new Date(since).toISOString();
      const changed = await listTasksWhere(listId, { ...EVERY_STATE, updatedMin });
      const latest = new Map([...open.items, ...changed.items].map((task) => [task.id, task]));
      return {
        items: [...latest.values()],
        unreadable: [...new Set([...open.unreadable, ...changed.unreadable])],
        partial: true,
        until: justAfter(changed.items, since),
      };
    },

    getTask: (listId, id) =>
      request(TASKS_API, ['lists', listId, 'tasks', id]).then((reply) => {
        const task = toTask(listId, reply);
        return task.deleted ? null : task;
      }, nullIfNotFound),

    async createTask(listId, { title, notes, due, done }) {
      const body = toBody({
        title,
        notes: notes ?? undefined,
        due: due ?? undefined,
        done: done || undefined,
      });
      const path = ['lists', listId, 'tasks'];
      return toTask(listId, await request(TASKS_API, path, { method: 'POST', body }));
    },

    async updateTask({ listId, id }, changes) {
      const path = ['lists', listId, 'tasks', id];
      const call = { method: 'PATCH', body: toBody(changes) } as const;
      return toTask(listId, await request(TASKS_API, path, call));
    },

    async deleteTask({ listId, id }) {
      await request(TASKS_API, ['lists', listId, 'tasks', id], { method: 'DELETE' });
    },

    listCalendars: () =>
      listWhole(CALENDAR_API, ['users', 'me', 'calendarList'], { maxResults: '250' }, CALENDAR),

    listEvents(calendarId, dates, zone) {
      const { from, to } = instantsOf(dates, zone);
      const query = {
        singleEvents: 'true',
        timeMin: new Date(from).toISOString(),
        timeMax: new Date(to).toISOString(),
        maxResults: '2500',
        // Past this many, Google lists the user alone.
        maxAttendees: '1',
        fields: `nextPageToken,items(${EVENT_FIELD_MASK})`,
      };
      return listAll(CALENDAR_API, ['calendars', calendarId, 'events'], query, EVENT);
    },
  };
}
