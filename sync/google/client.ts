import * as v from 'valibot';

import { instantsOf } from '@/planner/calendar/calendar';
import { utcMidnight } from '@/planner/day/day';
import type { TaskContent } from '@/planner/tasks/fields';

import type { RemoteTask } from '../merge/conflict';
import {
  digestOf,
  type EventService,
  type Listing,
  nullIfNotFound,
  type TaskListing,
  type TaskService,
} from '../source';
import { CALENDAR_API, type GoogleApi, TASKS_API } from './endpoints';
import { type Bookmark, type Listed, malformed, readPages } from './pages';
import {
  CALENDAR,
  EVENT,
  EVENT_FIELD_MASK,
  NAME,
  OPEN_TASK,
  TASK,
  TASK_FIELD_MASK,
  TASK_LIST,
} from './replies';
import type { GoogleRequest } from './request';

export type GoogleClient = TaskService & EventService;

/** Each list's bookmark, by its id. They outlast a client, which serves one sync. */
export type Bookmarks = Map<string, Bookmark>;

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

function parseEach<Item>(
  replies: readonly unknown[],
  schema: v.GenericSchema<unknown, Item | null>,
): Listing<Item> {
  const listing: Listing<Item> = { items: [], unreadable: [] };
  for (const reply of replies) {
    const parsed = v.safeParse(schema, reply);
    if (!parsed.success) listing.unreadable.push(v.parse(NAME, reply));
    else if (parsed.output !== null) listing.items.push(parsed.output);
  }
  return listing;
}

function parseTasks(listId: string, replies: readonly unknown[]): Listing<RemoteTask> {
  const listing = parseEach(replies, TASK);
  return { ...listing, items: listing.items.map((task) => ({ ...task, listId })) };
}

/** The two were read side by side, so either may have the later copy of a task. */
function withChanges(
  open: Listing<RemoteTask>,
  changed: Listing<RemoteTask>,
  since: number,
): TaskListing {
  const latest = new Map(open.items.map((task) => [task.id, task]));
  for (const task of changed.items) {
    if (task.updatedAt >= (latest.get(task.id)?.updatedAt ?? 0)) latest.set(task.id, task);
  }
  return {
    items: [...latest.values()],
    unreadable: [...new Set([...open.unreadable, ...changed.unreadable])],
    partial: true,
    until: justAfter(changed.items, since),
  };
}

// showAssigned stays off: deleting an assigned task also deletes it in Docs or Chat.
function tasksWhere(listId: string, filter: Record<string, string>): Listed {
  const query = { maxResults: '100', ...filter, fields: `nextPageToken,items(${TASK_FIELD_MASK})` };
  return { api: TASKS_API, path: ['lists', listId, 'tasks'], query };
}

export function createGoogleClient(
  request: GoogleRequest,
  bookmarks: Bookmarks = new Map(),
): GoogleClient {
  async function listAll<Item>(
    api: GoogleApi,
    path: string[],
    query: Record<string, string>,
    schema: v.GenericSchema<unknown, Item | null>,
  ): Promise<Listing<Item>> {
    return parseEach(await readPages(request, { api, path, query }), schema);
  }

  /** Skipping a list or a calendar would look like its deletion, so all must be readable. */
  async function listWhole<Item>(...query: Parameters<typeof listAll<Item>>): Promise<Item[]> {
    const { items, unreadable } = await listAll(...query);
    if (unreadable.length > 0) throw malformed(query[0]);
    return items;
  }

  return {
    nests: true,

    listTaskLists: () =>
      listWhole(TASKS_API, ['users', '@me', 'lists'], { maxResults: '1000' }, TASK_LIST),

    async listTasks(listId, since, onPage) {
      if (since === undefined) {
        const bookmark: Bookmark = {};
        const all = await readPages(request, tasksWhere(listId, EVERY_STATE), bookmark, onPage);
        const whole = parseTasks(listId, all);
        const open = all.filter((task) => v.is(OPEN_TASK, task));
        // With others among them, the open tasks alone will fall into different pages.
        bookmarks.set(listId, open.length === all.length ? bookmark : {});
        return {
          digest: await digestOf(open),
          changed: true,
          parse: () => ({ ...whole, until: justAfter(whole.items, 0) }),
        };
      }
      const bookmark = bookmarks.get(listId) ?? {};
      bookmarks.set(listId, bookmark);
      const updatedMin = new Date(since).toISOString();
      const [open, changed] = await Promise.all([
        // Always in full, since Google does not renew `updated` for every change.
        readPages(request, tasksWhere(listId, { showCompleted: 'false' }), bookmark),
        readPages(request, tasksWhere(listId, { ...EVERY_STATE, updatedMin })),
      ]);
      return {
        digest: await digestOf(open),
        changed: changed.length > 0,
        parse: () => withChanges(parseTasks(listId, open), parseTasks(listId, changed), since),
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
