import {
  type CalendarEvent,
  type CalendarSource,
  type EventDetails,
  mergeCopies,
} from '@/planner/calendar/calendar';
import type { RemoteSource } from '@/planner/tasks/task';

import type { Reader, Writer } from './database';
import { columns, EACH, flag } from './sql';

export function readCalendars(reader: Reader): Promise<CalendarSource[]> {
  return reader.items(
    `SELECT json_object(${columns('c', 'id source externalId name color')},
       ${flag('enabled', 'enabled')}, 'fetched', json(fetched)) AS item
     FROM calendar_sources c ORDER BY rowid`,
  );
}

/** The cached events of the calendars that are switched on. */
export async function readEvents(reader: Reader): Promise<CalendarEvent[]> {
  const events = await reader.items<CalendarEvent>(
    `SELECT json_object('id', c.id || ' ' || e.id, ${columns('e', 'title location')},
       'calendarName', c.name, 'color', c.color,
       'time', json(iif(allDay,
         json_object('allDay', json('true'), 'first', firstDate, 'last', lastDate),
         json_object('allDay', json('false'), 'start', startsAt, 'end', endsAt)))) AS item
     FROM event_cache e JOIN calendar_sources c ON c.id = e.calendarSourceId
     WHERE c.enabled ORDER BY e.title, c.rowid`,
  );
  return mergeCopies(events);
}

/** Makes these the source's calendars. A known one's switch stays as the user left it. */
export async function saveCalendars(
  writer: Writer,
  source: RemoteSource,
  calendars: readonly CalendarSource[],
): Promise<void> {
  await writer.run(
    'calendar',
    `DELETE FROM calendar_sources WHERE source = ? AND id NOT IN ${EACH}`,
    [source, JSON.stringify(calendars.map(({ id }) => id))],
  );
  await writer.run(
    'calendar',
    `INSERT INTO calendar_sources (id, source, externalId, name, color, enabled, fetched)
     SELECT value ->> 'id', ?, value ->> 'externalId', value ->> 'name', value ->> 'color',
       value ->> 'enabled', value ->> 'fetched'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET (externalId, name, color, fetched) =
       (excluded.externalId, excluded.name, excluded.color, excluded.fetched)`,
    [source, JSON.stringify(calendars)],
  );
}

export async function replaceEvents(
  writer: Writer,
  calendarId: string,
  events: readonly (EventDetails & { id: string })[],
  now: number,
): Promise<void> {
  await writer.run('calendar', 'DELETE FROM event_cache WHERE calendarSourceId = ?', [calendarId]);
  await writer.run(
    'calendar',
    `INSERT INTO event_cache (calendarSourceId, fetchedAt, id, title, location, allDay,
       startsAt, endsAt, firstDate, lastDate)
     SELECT ?, ?, value ->> 'id', value ->> 'title', value ->> 'location',
       value ->> '$.time.allDay', value ->> '$.time.start', value ->> '$.time.end',
       value ->> '$.time.first', value ->> '$.time.last'
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [calendarId, now, JSON.stringify(events)],
  );
}

export function enableCalendar(writer: Writer, id: string, enabled: boolean): Promise<void> {
  return writer.run('calendar', 'UPDATE calendar_sources SET enabled = ? WHERE id = ?', [
    enabled,
    id,
  ]);
}

/** Events must not outstay the permission to read them. The choice of calendars is kept. */
export async function forgetEvents(writer: Writer, source: RemoteSource): Promise<void> {
  await writer.run(
    'calendar',
    `DELETE FROM event_cache
     WHERE calendarSourceId IN (SELECT id FROM calendar_sources WHERE source = ?)`,
    [source],
  );
  await writer.run('calendar', 'UPDATE calendar_sources SET fetched = NULL WHERE source = ?', [
    source,
  ]);
}
