import { randomUUID } from 'expo-crypto';

import { type CalendarSource, fetchWindow } from '@/planner/calendar/calendar';
import { calendarDate } from '@/planner/day/day';
import { displayTitle, type RemoteSource } from '@/planner/tasks/task';
import { readCalendars, replaceEvents, saveCalendars } from '@/storage/calendar';

import { rematch } from './merge/rematch';
import type { Run } from './run';
import { type EventService, failedWith, type RemoteEvent } from './source';

/** Replaces the cache only once every calendar has been read. */
export async function refreshEvents(
  run: Run,
  source: RemoteSource,
  service: EventService,
): Promise<void> {
  run.showProgress('Reading calendars');
  const moment = run.clock();
  const dates = fetchWindow(calendarDate(moment));
  const listed = await service.listCalendars();
  const stored = (await run.read(readCalendars)).filter((calendar) => calendar.source === source);

  const events = new Map<string, RemoteEvent[]>();
  const calendars: CalendarSource[] = [];
  for (const { remote, known } of rematch(stored, listed).pairs) {
    const { id = randomUUID(), enabled = true, fetched = null } = known ?? {};
    try {
      if (enabled) {
        const { items, unreadable } = await service.listEvents(remote.id, dates, moment.zone);
        events.set(id, items);
        for (const title of unreadable) {
          run.report(`The event “${displayTitle({ title })}” could not be read, and was skipped.`);
        }
      }
    } catch (error) {
      if (!failedWith(error, 'rejected', 'not-found')) throw error;
      run.report(`The calendar “${remote.name}” could not be read. ${error.message}`);
    }
    calendars.push({
      ...remote,
      id,
      source,
      externalId: remote.id,
      enabled,
      fetched: events.has(id) ? { ...dates, at: moment.now } : fetched,
    });
  }

  await run.write(async (writer) => {
    await saveCalendars(writer, source, calendars);
    for (const [id, items] of events) await replaceEvents(writer, id, items, moment.now);
  });
}
