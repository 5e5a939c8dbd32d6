import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/session';
import { eventsOf } from '@/planner/calendar/calendar';
import { formatDate } from '@/planner/text/format';
import { Dot } from '@/ui/Dot';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { useEventWords } from './event-words';
import { EventSheet } from './EventSheet';
import { NowMark } from './NowMark';
import { useTodaySchedule } from './today-schedule';
import { UpdatedNote } from './UpdatedNote';

/** Today's events in order, along a line. */
export function Timeline(): ReactNode {
  const styles = useStyles();
  const sheets = useSheets();
  const locale = useLocale();
  const { date, lateAtNight, schedule, next } = useTodaySchedule();
  const events = eventsOf(schedule);
  const { brief } = useEventWords();
  return (
    <Stack gap={4}>
      {lateAtNight && (events.length > 0 || schedule.note) && (
        <Text kind="captionStrong" tone="accent">
          {formatDate(locale, date, 'long', date)}
        </Text>
      )}
      {schedule.note && <Text tone="accent">{schedule.note}</Text>}
      <View>
        {events.map((event, index) => (
          <Fragment key={event.id}>
            {event === next && <NowMark style={styles.now} />}
            <Tappable
              label={`${event.title}, ${brief(event.time, date)}`}
              wide
              onPress={() => sheets.open(<EventSheet event={event} />)}
              style={styles.event}
            >
              <View style={styles.rail}>
                <View style={[styles.lead, index > 0 && styles.line]} />
                <Dot color={event.color} />
                <View style={[styles.tail, index < events.length - 1 && styles.line]} />
              </View>
              <View style={styles.text}>
                <Text kind="caption" tone="accent">
                  {brief(event.time, date)}
                </Text>
                <Text numberOfLines={2}>{event.title}</Text>
              </View>
            </Tappable>
          </Fragment>
        ))}
        {!next && schedule.timed.length > 0 && <NowMark style={styles.now} />}
      </View>
      <UpdatedNote />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  event: { flexDirection: 'row', gap: 22, paddingHorizontal: 8, borderRadius: RADIUS.chip },
  now: { paddingHorizontal: 8 },
  rail: { alignItems: 'center' },
  lead: { width: 2, height: 10 },
  tail: { width: 2, flex: 1 },
  line: { backgroundColor: colors.border },
  text: { flex: 1, paddingVertical: 5 },
}));
