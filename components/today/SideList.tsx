import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMasterTasks } from '@/context/master-tasks';
import { useLists } from '@/context/queries';
import type { PlannerDay } from '@/planner/day/day';
import { rowKey, rowsOf, sectionsByList } from '@/planner/tasks/task-rows';
import { IconButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { usePainted } from '@/ui/timing/painted';

import { DraggableRow } from './DraggableRow';
import { Timeline } from '../calendar/Timeline';
import { useOpenTaskForm } from '../forms/open-task-form';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { CapNote } from '../tasks/CapNote';
import { RowHeading } from '../tasks/TaskText';

/** The day's events, then the master list. `above` scrolls with them in a narrow window. */
export function SideList({ date, above }: { date: PlannerDay; above?: ReactNode }): ReactNode {
  const tasks = useMasterTasks(date);
  const lists = useLists() ?? [];
  const openForm = useOpenTaskForm();
  // The rows bring the gesture libraries with them, and the Focus 4 should not wait for those.
  const rowsDue = usePainted();
  return (
    <List
      data={rowsDue && tasks ? rowsOf(sectionsByList(tasks, lists)) : null}
      keyExtractor={rowKey}
      renderItem={({ item: { task, heading } }) => (
        <View style={styles.row}>
          {lists.length > 1 && <RowHeading text={heading} />}
          <DraggableRow task={task} />
        </View>
      )}
      refreshControl={usePullToSync()}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={
        <View style={styles.header}>
          {above}
          <Section title="Schedule">
            <Timeline />
          </Section>
          <Section
            title="Master list"
            action={<IconButton icon="plus" label="New task" onPress={() => openForm()} />}
          >
            <CapNote total={tasks?.length ?? 0} />
            {tasks?.length === 0 && <Text tone="accent">Nothing else is waiting.</Text>}
          </Section>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 28, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 8 },
  rows: { paddingBottom: 24 },
  row: { paddingLeft: GUTTER - 10, paddingRight: GUTTER },
});
