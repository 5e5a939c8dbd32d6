import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTasks, useFocus, useLists } from '@/context/queries';
import { useToday } from '@/context/session';
import { focusIdsOf } from '@/planner/check-in/focus';
import { rowKey, rowsOf, sectionsByList } from '@/planner/tasks/task-rows';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN } from '@/ui/theme/shapes';

import { CapNote } from './CapNote';
import { TaskListRow } from './TaskListRow';
import { RowHeading } from './TaskText';
import { useOpenTaskForm } from '../forms/open-task-form';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER, Screen } from '../layout/Screen';

const FILTERS = [
  { value: 'open', text: 'Open' },
  { value: 'done', text: 'Done' },
] as const;

const EMPTY = {
  open: { title: 'Nothing is waiting', text: 'Add a task here, or link a source in Profile.' },
  done: { title: 'Nothing is done yet', text: 'Tasks that you tick are kept here.' },
};

function TaskRows({ filter }: { filter: 'open' | 'done' }): ReactNode {
  const tasks = useTasks(filter === 'done');
  const lists = useLists();
  const focusIds = focusIdsOf(useFocus(useToday()) ?? []);
  const pullToSync = usePullToSync();
  if (!tasks || !lists) return null;
  return (
    <List
      data={rowsOf(sectionsByList(tasks, lists))}
      keyExtractor={rowKey}
      renderItem={({ item: { task, heading } }) => (
        <View style={styles.row}>
          <RowHeading text={heading} />
          <TaskListRow task={task} inFocus={focusIds.includes(task.id)} />
        </View>
      )}
      refreshControl={pullToSync}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={<CapNote total={tasks.length} />}
      ListEmptyComponent={<EmptyState icon="list" {...EMPTY[filter]} />}
    />
  );
}

export function MasterList(): ReactNode {
  const [filter, setFilter] = useState<'open' | 'done'>('open');
  const openForm = useOpenTaskForm();
  const add = { icon: 'plus', surface: 'primary', onPress: () => openForm() } as const;
  const { wide } = useBreakpoints();
  return (
    <Screen
      title="Master list"
      column
      action={wide ? <Button {...add} text="New task" /> : <IconButton {...add} label="New task" />}
    >
      <View style={styles.filter}>
        <Choice label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <TaskRows key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 6 },
  rows: { paddingBottom: 24 },
  row: { ...COLUMN, paddingHorizontal: GUTTER - 10 },
});
