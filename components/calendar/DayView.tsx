import { type ReactNode, useRef } from 'react';
import { type FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNoCalendar, useSchedule, useTasksDue } from '@/context/schedule';
import type { CalendarDate } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';
import { counted } from '@/planner/text/format';
import { TextButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { PlainList } from '@/ui/PlainList';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FIT } from '@/ui/theme/shapes';

import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { useRowLook } from '../tasks/row-look';
import { TaskListRow } from '../tasks/TaskListRow';
import { EventBlock } from './EventBlock';
import { HourGrid } from './HourGrid';
import { NO_CALENDAR, UpdatedNote } from './UpdatedNote';

/** The share of the window that shows what came before now, when the day opens. */
const LEAD_IN = 0.4;
const ROW_HEIGHT = 72;
/** The share of a wide window that the sidebar and the tasks leave to the schedule. */
const SCHEDULE_SHARE = 0.47;

/** One day's schedule, beside the tasks that are due on it. */
export function DayView({ date }: { date: CalendarDate }): ReactNode {
  const { allDay, timed, note } = useSchedule(date);
  const due = useTasksDue(date, date);
  const look = useRowLook(false);
  const missing = useNoCalendar();
  const { wide, textScale, textWidth } = useBreakpoints();
  const { height } = useWindowDimensions();
  const pullToSync = usePullToSync();
  const column = useRef<ScrollView>(null);
  const list = useRef<FlatList<Task>>(null);
  const top = useRef<View>(null);

  const scrollTo = (mark: View): void => {
    if (!top.current) return;
    mark.measureLayout(top.current, (_, y) => {
      const offset = Math.max(0, y - (LEAD_IN * height) / textScale);
      if (wide) column.current?.scrollTo({ y: offset, animated: false });
      else list.current?.scrollToOffset({ offset, animated: false });
    });
  };

  const scrollToTasks = (): void =>
    top.current?.measure((_x, _y, _width, above) =>
      list.current?.scrollToOffset({ offset: above - ROW_HEIGHT, animated: false }),
    );

  const gridWidth = (wide ? textWidth * SCHEDULE_SHARE : textWidth) - 2 * GUTTER;
  const schedule = (
    <Section title="Schedule">
      {note && <Text tone="quiet">{note}</Text>}
      {allDay.map((event) => (
        <EventBlock key={event.id} event={event} date={date} />
      ))}
      {timed.length > 0 && (
        <HourGrid timed={timed} date={date} width={gridWidth} onNowPlaced={scrollTo} />
      )}
      {missing ? <EmptyState icon="calendar" {...NO_CALENDAR[missing]} /> : <UpdatedNote />}
    </Section>
  );
  return (
    <View style={styles.columns}>
      {wide && (
        <ScrollView ref={column} refreshControl={pullToSync} style={styles.schedule}>
          <View ref={top} style={styles.part}>
            {schedule}
          </View>
        </ScrollView>
      )}
      <View style={styles.tasks}>
        {!wide && timed.length > 0 && due && due.length > 0 && (
          <TextButton
            icon="down"
            text={`${counted(due.length, 'task')} due`}
            onPress={scrollToTasks}
            style={styles.toTasks}
          />
        )}
        <PlainList
          rowHeight={ROW_HEIGHT}
          ref={list}
          data={due}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <TaskListRow task={item} look={look} />
            </View>
          )}
          refreshControl={wide ? undefined : pullToSync}
          ListHeaderComponent={
            <View ref={wide ? undefined : top} style={styles.part}>
              {!wide && schedule}
              <Section title="Tasks due">
                {due?.length === 0 && <Text tone="quiet">Nothing is due.</Text>}
              </Section>
            </View>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  schedule: { flexGrow: 4, flexBasis: 0 },
  tasks: { flex: 3 },
  part: { gap: 28, paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8 },
  toTasks: { ...FIT, marginHorizontal: GUTTER - 10 },
  row: { paddingHorizontal: GUTTER - 10 },
});
