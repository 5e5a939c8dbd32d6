import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTasks } from '@/context/queries';
import { useSchedule, useShownCalendars } from '@/context/schedule';
import type { CalendarDate } from '@/planner/day/day';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { EventBlock } from './EventBlock';
import { HourGrid } from './HourGrid';
import { UpdatedNote } from './UpdatedNote';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { TaskListRow } from '../tasks/TaskListRow';

/** One day's schedule, beside the tasks that are due on it. */
export function DayView({ date }: { date: CalendarDate }): ReactNode {
  const { allDay, timed, note } = useSchedule(date);
  const due = useTasks()?.filter((task) => task.due === date);
  const hasCalendar = useShownCalendars().length > 0;
  const { wide } = useBreakpoints();
  const pullToSync = usePullToSync();
  const schedule = (
    <Section title="Schedule">
      {note && <Text tone="accent">{note}</Text>}
      {allDay.map((event) => (
        <EventBlock key={event.id} event={event} />
      ))}
      {timed.length > 0 && <HourGrid timed={timed} />}
      {hasCalendar ? (
        <UpdatedNote />
      ) : (
        <EmptyState
          icon="calendar"
          title="No calendar yet"
          text="Link one in Profile, and its events show here beside your tasks."
        />
      )}
    </Section>
  );
  return (
    <View style={styles.columns}>
      {wide && (
        <ScrollView
          refreshControl={pullToSync}
          style={styles.schedule}
          contentContainerStyle={styles.part}
        >
          {schedule}
        </ScrollView>
      )}
      <View style={styles.tasks}>
        <List
          data={due}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <TaskListRow task={item} />
            </View>
          )}
          refreshControl={wide ? undefined : pullToSync}
          ListHeaderComponent={
            <View style={styles.part}>
              {!wide && schedule}
              <Section title="Tasks due">
                {due?.length === 0 && <Text tone="accent">Nothing is due.</Text>}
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
  row: { paddingHorizontal: GUTTER - 10 },
});
