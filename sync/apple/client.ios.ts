// From SDK 56 these functions move to expo-calendar/legacy, so no other file imports the package.
import * as Calendar from 'expo-calendar';
import { ExpoCalendarReminder } from 'expo-calendar/next';

import { readClock } from '@/device/clock';
import { instantsOf } from '@/planner/calendar/calendar';
import { calendarDate, startOfDay } from '@/planner/day/day';
import type { TaskContent } from '@/planner/tasks/task';

import type { RemoteTask } from '../merge/conflict';
import { DEFAULT_CALENDAR_COLOR, type RemoteEvent, SyncError, UNTITLED_EVENT } from '../source';
import { type AppleClient, NO_PERMISSION } from './source';

/** Expo makes each code from the name of a Swift exception, misspelling included. */
function explain(error: Error & { code?: string }): never {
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

function instant(date: string | Date | undefined): number | null {
  return date ? new Date(date).getTime() : null;
}

function toTask(reminder: Calendar.Reminder, zone: string): RemoteTask {
  const due = instant(reminder.dueDate);
  const createdAt = instant(reminder.creationDate);
  return {
    id: reminder.id ?? '',
    listId: reminder.calendarId ?? '',
    title: reminder.title ?? '',
    notes: reminder.notes || null,
    due: due === null ? null : calendarDate({ now: due, zone }),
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

function toDetails({ title, notes, due, done }: Partial<TaskContent>): Calendar.Reminder {
  return {
    ...(title !== undefined && { title }),
    ...(notes !== undefined && { notes: notes ?? '' }),
    ...(done !== undefined && { completed: done }),
    // A bare date would be ignored without a word.
    ...(due && {
      dueDate: new Date(startOfDay(due, readClock().zone)).toISOString(),
      allDay: true,
    }),
  };
}

async function updateReminder(id: string, changes: Partial<TaskContent>): Promise<string> {
  if (changes.due === null) {
    // Only the newer API can clear a date. It takes null for that, though its types do not say so.
    const details: object = { ...toDetails(changes), dueDate: null };
    await (await ExpoCalendarReminder.get(id)).update(details);
    return id;
  }
  // These three are erased unless they are sent again.
  const { title, notes, location } = await Calendar.getReminderAsync(id);
  return Calendar.updateReminderAsync(id, { title, notes, location, ...toDetails(changes) });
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
    return events
      .filter((event) => event.calendarId === calendarId && event.status !== 'canceled')
      .map((event) => toEvent(event, zone));
  },

  async listReminders(listId) {
    // A status would demand dates, and hide every reminder outside them.
    const reminders = await Calendar.getRemindersAsync([listId], null, null, null).catch(explain);
    const { zone } = readClock();
    return reminders
      .filter((reminder) => reminder.calendarId === listId)
      .map((reminder) => toTask(reminder, zone));
  },

  async getReminder(id) {
    return toTask(await Calendar.getReminderAsync(id).catch(explain), readClock().zone);
  },

  upsertReminder({ listId, id }, changes) {
    return (
      id ? updateReminder(id, changes) : Calendar.createReminderAsync(listId, toDetails(changes))
    ).catch(explain);
  },

  deleteReminder: (id) => Calendar.deleteReminderAsync(id).catch(explain),
};
