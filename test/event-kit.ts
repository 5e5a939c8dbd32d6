import { addDays, calendarDate, startOfDay } from '@/planner/day/day';

import { device } from './device';
import { RemoteAccount } from './remote-account';

const iso = (instant) => new Date(instant).toISOString();
const coded = (code) => Object.assign(new Error(code), { code });
const FULL_ISO = /T\d\d:\d\d:\d\d\.\d{3}Z$/;

/** The state behind the stand-in for expo-calendar below. */
export const eventKit = {
  account: new RemoteAccount(),
  granted: { reminder: true, event: true },
  /** EventKit answers a fetch that failed with no reminders. */
  fetchFails: false,
  /** Stands between a call and its answer, to delay, replace or lose it. */
  intercept: (_name, answer) => answer(),
  reset() {
    Object.assign(eventKit, {
      account: new RemoteAccount(),
      granted: { reminder: true, event: true },
      fetchFails: false,
      intercept: (_name, answer) => answer(),
    });
  },
};

const call = async (name, entity, answer) =>
  eventKit.intercept(name, () => {
    if (!eventKit.granted[entity]) throw coded('ERR_MISSION_PERMISSIONS');
    return answer(eventKit.account);
  });

function find(id) {
  const task = eventKit.account.tasks.get(id);
  if (!task || task.deleted) throw coded('ERR_REMINDER_NOT_FOUND');
  return task;
}

function serialise(task) {
  return {
    id: task.id,
    calendarId: task.listId,
    title: task.title,
    notes: task.notes,
    location: task.location,
    timeZone: 'GMT',
    completed: task.done,
    creationDate: iso(task.createdAt),
    lastModifiedDate: iso(task.updatedAt),
    ...(task.due && { dueDate: iso(startOfDay(task.due, device.zone) + (task.dueTime ?? 0)) }),
    ...(task.done && { completionDate: iso(task.doneAt) }),
    ...(task.repeats && { recurrenceRule: { frequency: 'daily' } }),
  };
}

/** As the Swift does: text that is left out is erased, and a date that is not full ISO is ignored. */
function written({ title, notes, location, dueDate, completed, timeZone }) {
  if (timeZone) throw coded('ERR_INVALID_TIME_ZONE');
  return {
    title: title ?? '',
    notes: notes || null,
    location,
    ...(completed !== undefined && { done: completed }),
    ...(FULL_ISO.test(dueDate) && {
      due: calendarDate({ now: Date.parse(dueDate), zone: device.zone }),
      dueTime: 0,
    }),
  };
}

const permission = (entity) => async () => ({ granted: eventKit.granted[entity] });

export const expoCalendar = {
  getRemindersPermissionsAsync: permission('reminder'),
  requestRemindersPermissionsAsync: permission('reminder'),
  getCalendarPermissionsAsync: permission('event'),
  requestCalendarPermissionsAsync: permission('event'),

  getCalendarsAsync: (entity) =>
    call('calendars', entity, ({ lists, calendars }) =>
      [...(entity === 'event' ? calendars : lists).values()].map(({ id, name, color }) => ({
        id,
        title: name,
        color,
      })),
    ),

  getEventsAsync: ([calendarId], from, to) =>
    call('events', 'event', (account) =>
      account.eventsBetween(calendarId, +from, +to).map(({ time, ...event }) => ({
        ...event,
        allDay: time.allDay,
        startDate: iso(time.allDay ? startOfDay(time.first, device.zone) : time.start),
        endDate: iso(
          time.allDay ? startOfDay(addDays(time.last, 1), device.zone) - 1000 : time.end,
        ),
      })),
    ),

  getRemindersAsync: (listIds, status) =>
    call('list', 'reminder', (account) => {
      if (status) throw new Error('A status needs dates.');
      const listed = account.live().filter(({ listId }) => listIds.includes(listId));
      return eventKit.fetchFails ? [] : listed.map(serialise);
    }),

  getReminderAsync: (id) => call('get', 'reminder', () => serialise(find(id))),

  createReminderAsync: (listId, details) =>
    call('create', 'reminder', (account) => {
      if (!account.lists.has(listId)) throw coded('ERR_CALENDAR_ID_NOT_FOUND');
      return account.addTask(listId, written(details)).id;
    }),

  updateReminderAsync: (id, details) =>
    call('update', 'reminder', (account) => account.edit(find(id).id, written(details)).id),

  deleteReminderAsync: (id) => call('delete', 'reminder', (account) => account.remove(find(id).id)),
};

export const expoCalendarNext = {
  ExpoCalendarReminder: {
    get: (id) =>
      call('get', 'reminder', () => ({
        update: ({ dueDate, ...details }) =>
          call('update', 'reminder', (account) => {
            const { title, notes, location } = find(id);
            const kept = written({ title, notes, location, ...details });
            account.edit(id, { ...kept, ...(dueDate === null && { due: null }) });
          }),
      })),
  },
};
