import { randomUUID } from 'expo-crypto';

import { type CalendarSource, fetchWindow } from '@/planner/calendar/calendar';
import { calendarDate } from '@/planner/day/day';
import { readCalendars, replaceEvents, saveCalendars } from '@/storage/calendar';
import { readPastSwitches } from '@/storage/unlinking';

import { rematch } from './merge/rematch';
import { blameItem, type Run } from './run';
import type { EventService, RemoteEvent } from './source';

/** Replaces the cache once every calendar has been tried. One that failed keeps its events. */
export async function refreshEvents(run: Run, service: EventService): Promise<void> {
  run.showProgress('Reading calendars');
  const { source } = run;
  const moment = run.clock();
  const dates = fetchWindow(calendarDate(moment));
  const listed = await service.listCalendars();
  const stored = (await run.read(readCalendars)).filter((calendar) => calendar.source === source);
  const switches = await run.read((reader) => readPastSwitches(reader, run));

  const events = new Map<string, RemoteEvent[]>();
  const calendars: CalendarSource[] = [];
  for (const { remote, known } of rematch(source, stored, listed).pairs) {
    const { id = randomUUID(), fetched = null } = known ?? {};
    const enabled = known?.enabled ?? switches.get(remote.id) ?? remote.selected ?? true;
    try {
      if (enabled) {
        const { items, unreadable } = await service.listEvents(remote.id, dates, moment.zone);
        events.set(id, items);
        for (const name of unreadable) {
          run.report({ code: 'malformed', item: { kind: 'event', name } });
        }
      }
    } catch (error) {
      const item = { kind: 'calendar', name: remote.name } as const;
      run.report(await blameItem(run, item, error, () => service.listCalendars()));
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
