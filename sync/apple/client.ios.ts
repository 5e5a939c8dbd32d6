// The package's root has the `…Async` functions too, but there they throw.
import { ExpoCalendarReminder, getCalendars } from 'expo-calendar';
import * as Calendar from 'expo-calendar/legacy';

import { readClock } from '@/device/clock';
import { hasGregorianCalendar } from '@/device/system-calendar';
import { instantsOf } from '@/planner/calendar/calendar';
import { calendarDate, type CalendarDate } from '@/planner/day/day';
import { NO_PERMISSION } from '@/planner/sources/problem';
import type { TaskContent } from '@/planner/tasks/fields';

import type { RemoteTask } from '../merge/conflict';
import {
  DEFAULT_CALENDAR_COLOR,
  failedWith,
  type RemoteEvent,
  SyncError,
  UNTITLED_EVENT,
} from '../source';
import { datesFor, instant } from './reminder-dates';
import type { AppleClient } from './source';

/** Expo makes each code from the name of a Swift exception, misspelling included. */
function explain(error: Error & { code?: string }): never {
  if (error instanceof SyncError) throw error;
  switch (error.code) {
    case 'ERR_MISSION_PERMISSIONS':
      throw new SyncError('no-permission', NO_PERMISSION);
    case 'ERR_REMINDER_NOT_FOUND':
    case 'ERR_CALENDAR_ID_NOT_FOUND':
      throw new SyncError('not-found', 'Apple no longer has it.');
    default:
      throw new SyncError(
        'rejected',
        `Apple refused: ${error.message.split('Caused by: ').at(-1)}`,
      );
  }
}

/** The zone that due dates are read in, or null where the system's calendar would falsify them. */
function dueZone(): string | null {
  return hasGregorianCalendar() ? readClock().zone : null;
}

function toTask(reminder: Calendar.Reminder, zone: string | null): RemoteTask {
  const due = instant(reminder.dueDate);
  const createdAt = instant(reminder.creationDate);
  return {
    id: reminder.id ?? '',
    listId: reminder.calendarId ?? '',
    title: reminder.title ?? '',
    notes: reminder.notes || null,
    due: due === null || zone === null ? null : calendarDate({ now: due, zone }),
    done: reminder.completed ?? false,
    doneAt: instant(reminder.completionDate),
    createdAt,
    updatedAt: instant(reminder.lastModifiedDate) ?? createdAt ?? 0,
    repeats: Boolean(reminder.recurrenceRule),
    deleted: false,
  };
}

function toEvent(event: Calendar.Event, zone: string): RemoteEvent {
  const start = new Date(event.startDate).getTime();
  const end = Math.max(start, new Date(event.endDate).getTime());
  return {
    // Every occurrence of a series has the same id.
    id: `${event.id} ${start}`,
    title: event.title || UNTITLED_EVENT,
    location: event.location || null,
    time: event.allDay
      ? {
          allDay: true,
          first: calendarDate({ now: start, zone }),
          last: calendarDate({ now: Math.max(start, end - 1), zone }),
        }
      : { allDay: false, start, end },
  };
}

/** The Swift says `cancelled`, and its types `canceled`. */
const CANCELLED = /^cancell?ed$/;

/** The ids of the invitations that the user declined. A series is asked about once. */
async function declinedAmong(events: Calendar.Event[]): Promise<Set<string>> {
  const invitations = events.filter(({ organizer }) => organizer && !organizer.isCurrentUser);
  const declined = new Set<string>();
  for (const id of new Set(invitations.map((event) => event.id))) {
    const attendees = await Calendar.getAttendeesForEventAsync(id).catch(explain);
    if (attendees.some((one) => one.isCurrentUser && one.status === 'declined')) declined.add(id);
  }
  return declined;
}

function toDetails({ title, notes, done }: Partial<TaskContent>): Calendar.Reminder {
  return {
    ...(title !== undefined && { title }),
    ...(notes !== undefined && { notes: notes ?? '' }),
    ...(done !== undefined && { completed: done }),
  };
}

/** Refuses before anything is written, since a save that fails leaves EventKit's copy changed. */
function toDates(current: Calendar.Reminder, due: CalendarDate | null): object {
  if (!hasGregorianCalendar()) {
    throw new SyncError(
      'rejected',
      'Due dates reach Reminders only while this device uses the Gregorian calendar.',
    );
  }
  if (due === null && current.recurrenceRule) {
    throw new SyncError(
      'rejected',
      'A repeating reminder needs a due date. Give it one, or end its repeat in Reminders.',
    );
  }
  return datesFor(current, due, readClock().zone);
}

async function createReminder(listId: string, content: Partial<TaskContent>): Promise<string> {
  const dates = content.due && toDates({}, content.due);
  return Calendar.createReminderAsync(listId, { ...toDetails(content), ...dates });
}

async function updateReminder(id: string, { due, ...rest }: Partial<TaskContent>): Promise<string> {
  const current = await Calendar.getReminderAsync(id);
  // These three are erased unless they are sent again.
  const { title, notes, location } = current;
  const write = (details: object): Promise<string> =>
    Calendar.updateReminderAsync(id, { title, notes, location, ...details });
  const writeDate = async (date: CalendarDate | null): Promise<unknown> => {
    const dates = toDates(current, date);
    if (date) return write(dates);
    // Only the newer API can clear a date. Its first check of the permission resets the event
    // store, which spoils any reminder that it has fetched, so that check has to come first.
    await getCalendars(Calendar.EntityTypes.REMINDER);
    return (await ExpoCalendarReminder.get(id)).update(dates);
  };

  // The date goes by itself, so that its refusal holds nothing else back.
  let refusal: SyncError | undefined;
  try {
    if (due !== undefined) await writeDate(due).catch(explain);
  } catch (error) {
    if (!failedWith(error, 'rejected')) throw error;
    refusal = error;
  }
  if (Object.keys(rest).length > 0) await write(toDetails(rest));
  // A tick has just given a repeating reminder its next date, and must not be sent again.
  if (refusal && !(rest.done && current.recurrenceRule)) throw refusal;
  return id;
}

export const appleClient: AppleClient | null = {
  async requestPermissions(entity, ask) {
    const [get, request] =
      entity === 'reminder'
        ? [Calendar.getRemindersPermissionsAsync, Calendar.requestRemindersPermissionsAsync]
        : [Calendar.getCalendarPermissionsAsync, Calendar.requestCalendarPermissionsAsync];
    return (await (ask ? request : get)()).granted;
  },

  async listCalendars(entity) {
    const calendars = await Calendar.getCalendarsAsync(entity).catch(explain);
    return calendars.map(({ id, title, color }) => ({
      id,
      name: title,
      color: color || DEFAULT_CALENDAR_COLOR,
    }));
  },

  async listEvents(calendarId, dates, zone) {
    const { from, to } = instantsOf(dates, zone);
    const events = await Calendar.getEventsAsync([calendarId], new Date(from), new Date(to)).catch(
      explain,
    );
    // An id that has gone stale leaves an empty filter, which can match every calendar.
    const held = events.filter(
      (event) => event.calendarId === calendarId && !CANCELLED.test(event.status),
    );
    const declined = await declinedAmong(held);
    return held.filter(({ id }) => !declined.has(id)).map((event) => toEvent(event, zone));
  },

  async listReminders(listId) {
    // A status would demand dates, and hide every reminder outside them.
    const reminders = await Calendar.getRemindersAsync([listId], null, null, null).catch(explain);
    const zone = dueZone();
    return reminders
      .filter((reminder) => reminder.calendarId === listId)
      .map((reminder) => toTask(reminder, zone));
  },

  async getReminder(id) {
    return toTask(await Calendar.getReminderAsync(id).catch(explain), dueZone());
  },

  upsertReminder({ listId, id }, changes) {
    return (id ? updateReminder(id, changes) : createReminder(listId, changes)).catch(explain);
  },

  deleteReminder: (id) => Calendar.deleteReminderAsync(id).catch(explain),
};
