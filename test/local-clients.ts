import { instantsOf } from '@/planner/calendar/calendar';
import { digestOf, SyncError } from '@/sync/source';

const notFound = () => new SyncError('not-found', 'Not found.');

/** Wraps each method, so that `fault(name)` can throw in its place. */
function withFaults(methods, fault) {
  const wrap = ([name, method]) => [
    name,
    async (...args) => {
      await fault(name);
      return structuredClone(method(...args));
    },
  ];
  return Object.fromEntries(Object.entries(methods).map(wrap));
}

function eventsIn(account, calendarId, dates, zone) {
  const { from, to } = instantsOf(dates, zone);
  return account.eventsBetween(calendarId, from, to);
}

/** A `GoogleClient` with no HTTP under it. */
export function localGoogleClient(account, fault) {
  const client = withFaults(
    {
      listTaskLists: () => [...account.lists.values()],
      listTasks: (listId) => [...account.tasks.values()].filter((task) => task.listId === listId),
      getTask: (listId, id) =>
        account.live().find((task) => task.id === id && task.listId === listId) ?? null,
      createTask(listId, content) {
        if (!account.lists.has(listId)) throw notFound();
        return account.addTask(listId, content);
      },
      updateTask: ({ id }, changes) => account.edit(id, changes),
      deleteTask: ({ id }) => account.remove(id),
      listCalendars: () => [...account.calendars.values()],
      listEvents: (...query) => ({ items: eventsIn(account, ...query), unreadable: [] }),
    },
    fault,
  );
  return {
    ...client,
    async listTasks(listId) {
      const items = await client.listTasks(listId);
      return { digest: await digestOf(items), parse: () => ({ items, unreadable: [] }) };
    },
  };
}

/** An `AppleClient` with no EventKit under it. */
export function fakeAppleClient(account, fault) {
  return withFaults(
    {
      requestPermissions: () => !account.denied,
      listCalendars: (entity) => [
        ...(entity === 'event' ? account.calendars : account.lists).values(),
      ],
      listEvents: (...query) => eventsIn(account, ...query),
      listReminders: (listId) => account.live().filter((task) => task.listId === listId),
      getReminder(id) {
        const task = account.live().find((candidate) => candidate.id === id);
        if (!task) throw notFound();
        return task;
      },
      upsertReminder({ listId, id }, changes) {
        if (!id && !account.lists.has(listId)) throw notFound();
        return (id ? account.edit(id, changes) : account.addTask(listId, changes)).id;
      },
      deleteReminder: (id) => account.remove(id),
    },
    fault,
  );
}
