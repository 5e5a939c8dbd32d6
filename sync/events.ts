import { randomUUID } from 'expo-crypto';

import { type CalendarSource, fetchWindow } from '@/planner/calendar/calendar';
import { calendarDate } from '@/planner/day/day';
import { readCalendars, replaceEvents, saveCalendars } from '@/storage/calendar';
import { readEventDigests, saveEventDigest } from '@/storage/sync-state';
import { readPastSwitches } from '@/storage/unlinking';

import { rematch } from './merge/rematch';
import { blameItem, type Run, sideBySide } from './run';
import { digestOf, type EventService, type RemoteEvent } from './source';

type Fetched = { calendar: CalendarSource; events?: { items: RemoteEvent[]; digest: string } };

/** Replaces the cache once every calendar has been tried. One that failed keeps its events. */
export async function refreshEvents(run: Run, service: EventService): Promise<void> {
  run.showProgress('Reading calendars');
  const { source } = run;
  const moment = run.clock();
  const dates = fetchWindow(calendarDate(moment));

  async function fetchEvents(calendar: CalendarSource): Promise<Fetched> {
    if (!calendar.enabled) return { calendar };
    try {
      const { items, unreadable } = await service.listEvents(
        calendar.externalId,
        dates,
        moment.zone,
      );
      for (const name of unreadable)
        run.report({ code: 'malformed', item: { kind: 'event', name } });
      return {
        calendar: { ...calendar, fetched: { ...dates, at: moment.now } },
        events: { items, digest: await digestOf(items) },
      };
    } catch (error) {
      const item = { kind: 'calendar', name: calendar.name } as const;
      run.report(await blameItem(run, item, error, () => service.listCalendars()));
      return { calendar };
    }
  }

  const [listed, all] = await Promise.all([service.listCalendars(), run.read(readCalendars)]);
  const stored = all.filter((calendar) => calendar.source === source);
  if (listed.length === 0 && stored.length === 0) return;
  const { pairs } = rematch(source, stored, listed);
  const switches = pairs.every(({ known }) => known)
    ? undefined
    : await run.read((reader) => readPastSwitches(reader, run));
  const fetched = await sideBySide(pairs, ({ remote, known }) =>
    fetchEvents({
      ...remote,
      id: known?.id ?? randomUUID(),
      source,
      externalId: remote.id,
      enabled: known?.enabled ?? switches?.get(remote.id) ?? remote.selected ?? true,
      fetched: known?.fetched ?? null,
    }),
  );

  await run.write(async (writer) => {
    const digests = await readEventDigests(writer);
    await saveCalendars(
      writer,
      source,
      fetched.map(({ calendar }) => calendar),
    );
    for (const { calendar, events } of fetched) {
      if (!events || events.digest === digests.get(calendar.id)) continue;
      await replaceEvents(writer, calendar.id, events.items, moment.now);
      await saveEventDigest(writer, calendar.id, events.digest);
    }
  });
}
