import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTasks } from '@/context/queries';
import { useSchedule } from '@/context/schedule';
import { useLocale, useCalendarDate } from '@/context/session';
import { eventsOf } from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';
import { displayTitle } from '@/planner/tasks/task';
import { formatCount, formatDate } from '@/planner/text/format';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CENTERED, RADIUS, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { EventBlock } from './EventBlock';
import { UpdatedNote } from './UpdatedNote';
import { useOpenTaskForm } from '../forms/open-task-form';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';

/** The rest are a tap away, in the day view. */
const TASKS_SHOWN = 4;

type DayProps = { date: CalendarDate; column: boolean; onOpen(date: CalendarDate): void };

function WeekDay({ date, column, onOpen }: DayProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const today = useCalendarDate();
  const openForm = useOpenTaskForm();
  const { narrow } = useBreakpoints();
  const schedule = useSchedule(date);
  const due = useTasks()?.filter((task) => task.due === date) ?? [];
  return (
    <View style={column ? styles.column : styles.band}>
      <Tappable
        label={formatDate(locale, date, 'long', today)}
        onPress={() => onOpen(date)}
        style={[styles.date, !column && styles.bandDate]}
      >
        <Text kind="heading" tone="accent">
          {formatDate(locale, date, 'weekday', today)} {formatDate(locale, date, 'day', today)}
        </Text>
        <View style={[styles.underline, date === today && styles.underlineToday]} />
      </Tappable>
      <View style={[styles.items, !column && styles.bandItems]}>
        {schedule.note && (
          <Text kind="caption" tone="accent" style={column && styles.centered}>
            {schedule.note}
          </Text>
        )}
        {eventsOf(schedule).map((event) => (
          <EventBlock key={event.id} event={event} date={date} slim={column || narrow} />
        ))}
        {due.slice(0, TASKS_SHOWN).map((task) => (
          <Tappable
            key={task.id}
            label={`${displayTitle(task)}, task`}
            wide
            onPress={() => openForm(task)}
            style={styles.task}
          >
            <Text kind="caption" numberOfLines={2}>
              {displayTitle(task)}
            </Text>
          </Tappable>
        ))}
        {due.length > TASKS_SHOWN && (
          <Tappable wide onPress={() => onOpen(date)} style={styles.task}>
            <Text kind="captionStrong" tone="accent">
              {formatCount(due.length - TASKS_SHOWN)} more due
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

type Props = { dates: readonly CalendarDate[]; onOpen(date: CalendarDate): void };

/** Seven columns where they fit, and seven bands where they do not. */
export function WeekView({ dates, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const columns = useBreakpoints().ample;
  return (
    <ScrollView refreshControl={usePullToSync()} contentContainerStyle={styles.page}>
      <View style={columns && styles.columns}>
        {dates.map((date) => (
          <WeekDay key={date} date={date} column={columns} onOpen={onOpen} />
        ))}
      </View>
      <UpdatedNote />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { gap: 16, paddingHorizontal: GUTTER, paddingVertical: 12 },
  columns: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: 8 },
  band: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  date: { ...CENTERED, gap: 4, minHeight: 52, borderRadius: RADIUS.chip },
  bandDate: { width: '26%', maxWidth: 140, alignSelf: 'flex-start' },
  underline: { width: 25, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  underlineToday: { width: 44, backgroundColor: colors.accent },
  items: { gap: 6 },
  bandItems: { flex: 1, justifyContent: 'center' },
  centered: { textAlign: 'center' },
  task: {
    justifyContent: 'center',
    minHeight: TARGET,
    paddingHorizontal: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
