import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMasterTasks } from '@/context/master-tasks';
import { useLists } from '@/context/queries';
import { useCalendarDate } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { dueTodayFirst } from '@/planner/tasks/master-order';
import { rowKey, rowsOf, type TaskRow } from '@/planner/tasks/task-rows';
import { IconButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useSecondRender } from '@/ui/timing/second-render';

import { DraggableRow } from './DraggableRow';
import { Timeline } from '../calendar/Timeline';
import { useOpenTaskForm } from '../forms/open-task-form';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { CapNote } from '../tasks/CapNote';
import { RowHeading } from '../tasks/TaskText';

function renderRow({ item: { task, heading, section } }: { item: TaskRow }): ReactElement {
  return (
    <View style={styles.row}>
      <RowHeading text={heading} />
      <DraggableRow task={task} under={section.kind} />
    </View>
  );
}

function Headings({ total }: { total: number | undefined }): ReactNode {
  const openForm = useOpenTaskForm();
  return (
    <>
      <Section title="Schedule">
        <Timeline />
      </Section>
      <Section
        title="Master list"
        action={<IconButton icon="plus" label="New task" onPress={() => openForm()} />}
      >
        <CapNote total={total ?? 0} />
        {total === 0 && <Text tone="accent">Nothing else is waiting.</Text>}
      </Section>
    </>
  );
}

type Props = { date: PlannerDay; above?: ReactNode; rowsDue: boolean };

/** The day's events, then the master list. `above` scrolls with them in a narrow window. */
export function SideList({ date, above, rowsDue }: Props): ReactNode {
  const tasks = useMasterTasks(date);
  const lists = useLists();
  const today = useCalendarDate();
  const headingsDue = useSecondRender();
  const rows = useMemo(
    () => (rowsDue && tasks && lists ? rowsOf(dueTodayFirst(tasks, lists, today)) : null),
    [rowsDue, tasks, lists, today],
  );
  return (
    <List
      data={rows}
      keyExtractor={rowKey}
      renderItem={renderRow}
      refreshControl={usePullToSync()}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={
        <View style={styles.header}>
          {above}
          {headingsDue && <Headings total={tasks?.length} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 28, paddingHorizontal: GUTTER, paddingTop: 8 },
  rows: { paddingBottom: 24 },
  row: { paddingLeft: GUTTER - 10, paddingRight: GUTTER },
});
