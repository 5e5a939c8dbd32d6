import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/session';
import { eventsOf } from '@/planner/calendar/calendar';
import { counted, formatDate } from '@/planner/text/format';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { FILL, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { useEventWords } from './event-words';
import { Timeline } from './Timeline';
import { useTodaySchedule } from './today-schedule';

/** Today's schedule in one line, which opens the timeline. Nothing, with no calendar. */
export function ScheduleLine(): ReactNode {
  const sheets = useSheets();
  const locale = useLocale();
  const { date, lateAtNight, schedule, shown, next, bookedWords } = useTodaySchedule();
  const { briefest } = useEventWords();
  if (!shown) return null;

  const summary = [
    lateAtNight && formatDate(locale, date, 'short', date),
    schedule.note ?? bookedWords ?? counted(eventsOf(schedule).length, 'event'),
    next && `next ${briefest(next.time, date)} ${next.title}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const open = (): void =>
    sheets.open(
      <Sheet title="Schedule">
        <Timeline />
      </Sheet>,
    );
  return (
    <Tappable label={`Schedule: ${summary}`} wide onPress={open} style={styles.line}>
      <Icon name="calendar" size={20} />
      <Text kind="caption" tone="accent" numberOfLines={1} style={FILL}>
        {summary}
      </Text>
      <Icon name="forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { ...ROW, gap: 8, height: TARGET, paddingHorizontal: 8, borderRadius: RADIUS.chip },
});
