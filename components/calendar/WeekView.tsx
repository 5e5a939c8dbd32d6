import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useSchedule, useTasksDue } from '@/context/schedule';
import { useLocale, useToday } from '@/context/session';
import { eventsOf } from '@/planner/calendar/calendar';
import type { CalendarDate, IsoDate } from '@/planner/day/day';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { formatCount, formatDate } from '@/planner/text/format';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CENTERED, RADIUS, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { useOpenTaskForm } from '../forms/open-task-form';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { EventBlock } from './EventBlock';
import { UpdatedNote } from './UpdatedNote';

/** The rest are a tap away, in the day view. */
const TASKS_SHOWN = 3;

type DayProps = {
  date: CalendarDate;
  due: readonly Task[];
  column: boolean;
  onOpen(date: CalendarDate): void;
  onLayout?(event: LayoutChangeEvent): void;
};

function WeekDay({ date, due, column, onOpen, onLayout }: DayProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const today: IsoDate = useToday();
  const openForm = useOpenTaskForm();
  const { narrow, tight } = useBreakpoints();
  const schedule = useSchedule(date);
  const dateBeside = !column && !tight;
  const sideBySide = !column && !narrow;
  return (
    <View
      style={[column ? styles.column : styles.band, dateBeside && styles.beside]}
      onLayout={onLayout}
    >
      <Tappable
        label={formatDate(locale, date, 'long', today)}
        onPress={() => onOpen(date)}
        style={[styles.date, dateBeside && styles.bandDate]}
      >
        <Text kind="heading" tone="accent">
          {formatDate(locale, date, 'weekday', today)} {formatDate(locale, date, 'day', today)}
        </Text>
        <View style={[styles.underline, date === today && styles.underlineToday]} />
      </Tappable>
      <View style={[styles.items, dateBeside && styles.bandItems, sideBySide && styles.halves]}>
        {/* Tasks come first, since a day's events can fill the screen. */}
        {(due.length > 0 || sideBySide) && (
          <View style={[styles.items, sideBySide && styles.half]}>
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
        )}
        <View style={[styles.items, sideBySide && styles.half]}>
          {schedule.note && (
            <Text kind="caption" tone="quiet" style={column && styles.centered}>
              {schedule.note}
            </Text>
          )}
          {eventsOf(schedule).map((event) => (
            <EventBlock key={event.id} event={event} date={date} slim={column || narrow} />
          ))}
        </View>
      </View>
    </View>
  );
}

type Props = { dates: readonly CalendarDate[]; onOpen(date: CalendarDate): void };

/** Seven columns where they fit, and seven bands where they do not. */
export function WeekView({ dates, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const columns = useBreakpoints().ample;
  const today: IsoDate = useToday();
  const due = useTasksDue(dates[0] ?? today, dates[6] ?? today);
  const page = useRef<ScrollView>(null);
  const opened = useRef(false);
  const openAtToday = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!opened.current) page.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    opened.current = true;
  };
  return (
    <ScrollView ref={page} refreshControl={usePullToSync()} contentContainerStyle={styles.page}>
      <View style={columns && styles.columns}>
        {dates.map((date) => (
          <WeekDay
            key={date}
            date={date}
            due={due?.filter((task) => task.due === date && !task.done) ?? []}
            column={columns}
            onOpen={onOpen}
            onLayout={date === today ? openAtToday : undefined}
          />
        ))}
      </View>
      <UpdatedNote />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 12 },
  columns: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: 8 },
  beside: { flexDirection: 'row' },
  band: { gap: 10, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
  date: { ...CENTERED, gap: 4, minHeight: 52, borderRadius: RADIUS.chip },
  bandDate: { width: '26%', maxWidth: 140, alignSelf: 'flex-start' },
  underline: { width: 25, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  underlineToday: { width: 44, backgroundColor: colors.accent },
  items: { gap: 6 },
  bandItems: { flex: 1, justifyContent: 'center' },
  halves: { flexDirection: 'row-reverse', gap: 10 },
  half: { flex: 1 },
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
