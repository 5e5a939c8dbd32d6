import { addDays, MINUTE, startOfDay, wallClock } from '@/planner/day/day';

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
  refusesDates: false,
  storeWasReset: false,
  /** Stands between a call and its answer, to delay, replace or lose it. */
  intercept: (_name, answer) => answer(),
  reset() {
    Object.assign(eventKit, {
      account: new RemoteAccount(),
      granted: { reminder: true, event: true },
      fetchFails: false,
      refusesDates: false,
      storeWasReset: false,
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

/** The Swift reads and writes a reminder's dates in the device's own calendar. */
const inEra = (date, direction) =>
  device.calendar === 'buddhist'
    ? `${Number(date.slice(0, 4)) + direction * 543}${date.slice(4)}`
    : date;

/** `time` is milliseconds on the wall clock, and is missing from a reminder for the whole day. */
function readDate(date, time) {
  const midnight = startOfDay(inEra(date, -1), device.zone);
  if (!time) return iso(midnight);
  const { minutes } = wallClock({ now: midnight + time, zone: device.zone });
  return iso(midnight + time + (time - minutes * MINUTE));
}

/** A date that is not full ISO is ignored. */
function writtenDate(name, text, allDay) {
  if (!FULL_ISO.test(text)) return {};
  const { date, minutes } = wallClock({ now: Date.parse(text), zone: device.zone });
  return { [name]: inEra(date, 1), [`${name}Time`]: allDay ? undefined : minutes * MINUTE };
}

/** An alarm is `{ at }`, `{ before }` in minutes, or `{ place, latitude }`. */
function readAlarm({ at, before = 0, place, latitude }) {
  const coord = { latitude, longitude: latitude };
  return {
    relativeOffset: -before,
    ...(at && { absoluteDate: at }),
    ...(place && { structuredLocation: { title: place, proximity: 'enter', radius: 100, coord } }),
  };
}

function writtenAlarm({ absoluteDate, relativeOffset, structuredLocation: spot }) {
  if (spot?.coords) return { place: spot.title, latitude: spot.coords.latitude };
  return FULL_ISO.test(absoluteDate) ? { at: absoluteDate } : { before: -relativeOffset };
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
    ...(task.due && { dueDate: readDate(task.due, task.dueTime) }),
    ...(task.start && { startDate: readDate(task.start, task.startTime) }),
    ...(task.alarms && { alarms: task.alarms.map(readAlarm) }),
    ...(task.done && { completionDate: iso(task.doneAt) }),
    ...(task.repeats && { recurrenceRule: { frequency: 'daily' } }),
  };
}

/** As the Swift does: text that is left out is erased. Dates are checked as EventKit's save does. */
function written(details, task = {}, cleared = {}) {
  const { title, notes, location, dueDate, startDate, allDay, alarms, completed } = details;
  if (details.timeZone) throw coded('ERR_INVALID_TIME_ZONE');
  const dates = {
    ...writtenDate('due', dueDate, allDay),
    ...writtenDate('start', startDate, allDay),
    ...cleared,
  };
  if ('due' in dates) {
    const { due, start, repeats } = { ...task, ...dates };
    if (eventKit.refusesDates) throw new Error('That date cannot be set.');
    if (due && !start) throw new Error('No start date has been set.');
    if (due && start > due) throw new Error('The start date must be before the due date.');
    if (!due && repeats) throw new Error('A repeating reminder must have a due date.');
  }
  return {
    title: title ?? '',
    notes: notes || null,
    location,
    ...(completed !== undefined && { done: completed }),
    ...(alarms && { alarms: alarms.map(writtenAlarm) }),
    ...dates,
  };
}

const permission = (entity) => async () => ({ granted: eventKit.granted[entity] });

export const expoCalendar = {
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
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
      // A stale id is dropped, and the empty filter then matches every calendar.
      (account.calendars.has(calendarId) ? [calendarId] : [...account.calendars.keys()])
        .flatMap((id) => account.eventsBetween(id, +from, +to))
        .map(({ time, cancelled, answer, ...event }) => ({
          ...event,
          status: cancelled ? 'cancelled' : 'none',
          ...(answer && { organizer: { isCurrentUser: false } }),
          allDay: time.allDay,
          startDate: iso(time.allDay ? startOfDay(time.first, device.zone) : time.start),
          endDate: iso(
            time.allDay ? startOfDay(addDays(time.last, 1), device.zone) - 1000 : time.end,
          ),
        })),
    ),

  /** An event's `answer` is the user's reply to its invitation. Another guest always declines. */
  getAttendeesForEventAsync: (id) =>
    call('attendees', 'event', ({ events }) => [
      { isCurrentUser: false, status: 'declined' },
      { isCurrentUser: true, status: events.find((event) => event.id === id).answer },
    ]),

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
    call('update', 'reminder', (account) => account.edit(id, written(details, find(id))).id),

  deleteReminderAsync: (id) => call('delete', 'reminder', (account) => account.remove(find(id).id)),
};

/** The newer API resets its store at its first check of the permission, which `get` does not make. */
export const expoCalendarNext = {
  async getCalendars() {
    eventKit.storeWasReset = true;
    return [];
  },
  ExpoCalendarReminder: {
    get: (id) =>
      call('get', 'reminder', () => ({
        update: (details) =>
          call('update', 'reminder', (account) => {
            if (!eventKit.storeWasReset) throw new Error('That reminder belongs to another store.');
            const { title, notes, location } = find(id);
            const cleared = {
              ...(details.dueDate === null && { due: null }),
              ...(details.startDate === null && { start: null }),
            };
            account.edit(id, written({ title, notes, location, ...details }, find(id), cleared));
          }),
      })),
  },
};
