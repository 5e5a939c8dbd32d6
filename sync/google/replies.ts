import * as v from 'valibot';

import type { EventTime } from '@/planner/calendar/calendar';
import { addDays } from '@/planner/day/day';

import type { RemoteTask } from '../merge/conflict';
import {
  DEFAULT_CALENDAR_COLOR,
  type RemoteCalendar,
  type RemoteEvent,
  type RemoteList,
  UNTITLED_EVENT,
} from '../source';

const ID = v.pipe(v.string(), v.nonEmpty());
const TEXT = v.nullish(v.string(), '');
const INSTANT = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite());
const DATE = v.pipe(
  v.string(),
  // A due date comes as midnight UTC, and means that date in every zone.
  v.transform((text) => text.slice(0, 10)),
  v.isoDate(),
  v.check((date) => addDays(date, 0) === date),
);

export const PAGE = v.pipe(
  v.unknown(),
  v.check((page) => !Array.isArray(page)),
  v.object({
    items: v.optional(v.array(v.unknown()), []),
    nextPageToken: v.nullish(v.string()),
    error: v.optional(v.never()),
  }),
);

/** Whatever name can be found for an item that failed its own schema. */
export const NAME = v.pipe(
  v.fallback(v.object({ title: v.fallback(TEXT, ''), summary: v.fallback(TEXT, '') }), {
    title: '',
    summary: '',
  }),
  v.transform(({ title, summary }) => title || summary),
);

export const TASK_LIST = v.pipe(
  v.object({ id: ID, title: TEXT }),
  v.transform(({ id, title }): RemoteList => ({ id, name: title || 'Untitled list' })),
);

export const TASK_FIELD_MASK =
  'id,title,notes,due,status,completed,updated,deleted,parent,position';

export const TASK = v.pipe(
  v.object({
    id: ID,
    title: TEXT,
    notes: TEXT,
    due: v.nullish(DATE, null),
    status: v.picklist(['needsAction', 'completed']),
    completed: v.nullish(INSTANT, null),
    updated: INSTANT,
    deleted: v.optional(v.boolean(), false),
    parent: v.optional(v.string()),
    position: v.optional(v.string()),
  }),
  v.transform((task): Omit<RemoteTask, 'listId'> => ({
    id: task.id,
    title: task.title,
    notes: task.notes || null,
    due: task.due,
    done: task.status === 'completed',
    doneAt: task.completed,
    createdAt: null,
    updatedAt: task.updated,
    repeats: false,
    deleted: task.deleted,
    parentId: task.parent,
    position: task.position,
  })),
);

export const OPEN_TASK = v.object({
  status: v.literal('needsAction'),
  deleted: v.optional(v.literal(false)),
});

export const CALENDAR = v.pipe(
  v.object({
    id: ID,
    summary: TEXT,
    summaryOverride: TEXT,
    backgroundColor: v.fallback(v.pipe(v.string(), v.hexColor()), DEFAULT_CALENDAR_COLOR),
    selected: v.optional(v.boolean(), false),
  }),
  v.transform(({ id, summary, summaryOverride, backgroundColor, selected }): RemoteCalendar => ({
    id,
    name: summaryOverride || summary || 'Untitled calendar',
    color: backgroundColor,
    selected,
  })),
);

const EVENT_TEXT = { id: ID, summary: TEXT, location: TEXT };
const AT_TIME = v.object({ dateTime: INSTANT });
const ON_DATE = v.object({ date: DATE });

function toEvent(
  { id, summary, location }: Record<keyof typeof EVENT_TEXT, string>,
  time: EventTime,
): RemoteEvent {
  return { id, title: summary || UNTITLED_EVENT, location: location || null, time };
}

export const EVENT_FIELD_MASK =
  'id,status,summary,location,start,end,eventType,attendees(self,responseStatus)';

const DECLINED = v.object({ self: v.literal(true), responseStatus: v.literal('declined') });

const NOT_ATTENDED = v.union([
  v.object({ status: v.literal('cancelled') }),
  v.object({ eventType: v.literal('workingLocation') }),
  v.object({
    attendees: v.pipe(
      v.array(v.unknown()),
      v.someItem((attendee) => v.is(DECLINED, attendee)),
    ),
  }),
]);

/** Null for an event that is left out. A cancelled one may have nothing but its id. */
export const EVENT = v.union([
  v.pipe(
    NOT_ATTENDED,
    v.transform(() => null),
  ),
  v.pipe(
    v.object({ ...EVENT_TEXT, start: AT_TIME, end: AT_TIME }),
    v.transform(({ start: { dateTime: start }, end, ...text }) =>
      toEvent(text, { allDay: false, start, end: Math.max(start, end.dateTime) }),
    ),
  ),
  v.pipe(
    v.object({ ...EVENT_TEXT, start: ON_DATE, end: ON_DATE }),
    v.transform(({ start: { date: first }, end, ...text }) =>
      // Google's end date is the day after the last one.
      toEvent(text, {
        allDay: true,
        first,
        last: end.date > first ? addDays(end.date, -1) : first,
      }),
    ),
  ),
]);
