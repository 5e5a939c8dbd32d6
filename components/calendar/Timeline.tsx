import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/session';
import { type CalendarEvent, eventsOf } from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';
import { formatDate } from '@/planner/text/format';
import { Dot } from '@/ui/Dot';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { useEventWords } from './event-words';
import { EventSheet } from './EventSheet';
import { NowMark, TIME_COLUMN } from './NowMark';
import { useTodaySchedule } from './today-schedule';
import { UpdatedNote } from './UpdatedNote';

function EventLine({ event, date }: { event: CalendarEvent; date: CalendarDate }): ReactNode {
  const sheets = useSheets();
  const { brief, briefest } = useEventWords();
  const { tight } = useBreakpoints();
  return (
    <Tappable
      label={`${event.title}, ${brief(event.time, date)}`}
      wide
      onPress={() => sheets.open(<EventSheet event={event} />)}
      style={[styles.event, tight && styles.wrapped]}
    >
      <Text kind="caption" tone="quiet" style={!tight && styles.time}>
        {briefest(event.time, date)}
      </Text>
      <Dot color={event.color} />
      <Text numberOfLines={1} style={tight ? styles.ownLine : FILL}>
        {event.title}
      </Text>
    </Tappable>
  );
}

/** Today's events in order, one line each. `folded` leaves out those that have ended. */
export function Timeline({ folded }: { folded?: boolean }): ReactNode {
  const locale = useLocale();
  const { date, lateAtNight, schedule, shown, next, ended } = useTodaySchedule();
  const events = eventsOf(schedule).filter((event) => !folded || !ended.includes(event));
  if (!shown) return null;
  return (
    <Stack gap={4}>
      {lateAtNight && (
        <Text kind="captionStrong" tone="quiet">
          {formatDate(locale, date, 'long', date)}
        </Text>
      )}
      {events.length === 0 ? (
        <Text tone="quiet">{schedule.note ?? 'No more events'}</Text>
      ) : (
        <View>
          {events.map((event) => (
            <Fragment key={event.id}>
              {event === next && <NowMark />}
              <EventLine event={event} date={date} />
            </Fragment>
          ))}
          {!next && schedule.timed.length > 0 && <NowMark />}
        </View>
      )}
      <UpdatedNote />
    </Stack>
  );
}

const styles = StyleSheet.create({
  event: {
    ...ROW,
    columnGap: 10,
    minHeight: TARGET,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.chip,
  },
  wrapped: { flexWrap: 'wrap', paddingVertical: 6 },
  time: TIME_COLUMN,
  ownLine: { width: '100%' },
});
