import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayAdder } from '@/context/adding';
import { useFocusIds, useLists } from '@/context/queries';
import { useDayStart, useToday } from '@/context/session';
import { useStillList } from '@/context/still-list';
import { useTasksWithDone } from '@/context/tasks';
import { searchTasks } from '@/planner/search/search';
import { byWhenDone, openSections } from '@/planner/tasks/master-order';
import { type Arrange, isEmpty } from '@/planner/tasks/still-list';
import type { Task, TaskList } from '@/planner/tasks/task';
import { section } from '@/planner/tasks/task-rows';
import { EmptyState } from '@/ui/EmptyState';
import { Stack } from '@/ui/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { HIDDEN } from '@/ui/theme/shapes';

import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { SyncNotice } from '../sources/SyncNotice';
import { AddTaskField } from './AddTaskField';
import { ListChips } from './ListChips';
import { ListTools } from './ListTools';
import { useRowLook } from './row-look';
import { TaskListRow } from './TaskListRow';
import { TaskRows } from './TaskRows';

export type Filter = 'open' | 'done';

const EMPTY = {
  open: { title: 'Nothing is waiting', text: 'Add a task here, or link a source in Profile.' },
  done: { title: 'Nothing is done yet', text: 'Tasks that you tick are kept here.' },
};

const NO_MATCH = {
  open: { title: 'No open task matches', text: 'Try other words, or look under Done.' },
  done: { title: 'No done task matches', text: 'Try other words, or look under Open.' },
};

type Shown = { filter: Filter; query: string; listId: string | undefined };

function useArrange({ filter, query, listId }: Shown): Arrange | undefined {
  const lists = useLists();
  const today = useToday();
  const dayStart = useDayStart();
  return useMemo(() => {
    if (!lists) return undefined;
    return (all: readonly Task[]) => {
      if (query) {
        const tasks = all.filter(({ done }) => done === (filter === 'done'));
        return [section('results', '', searchTasks(tasks, query))];
      }
      const tasks = listId ? all.filter((task) => task.listId === listId) : all;
      return filter === 'done'
        ? byWhenDone(tasks, today, dayStart)
        : openSections(tasks, lists, today);
    };
  }, [lists, today, dayStart, filter, query, listId]);
}

export type MasterRowsProps = {
  filter: Filter;
  query: string;
  chosen: TaskList | undefined;
  onChoose(listId: string | null): void;
  /** Scrolls with the rows. */
  above: ReactNode;
};

export function MasterRows({ filter, query, chosen, onChoose, above }: MasterRowsProps): ReactNode {
  const view = `${filter} ${chosen?.id} ${query}`;
  const list = useStillList(
    useTasksWithDone(filter === 'done'),
    useArrange({ filter, query, listId: chosen?.id }),
    view,
  );
  const focusIds = useFocusIds(useToday());
  const { narrow } = useBreakpoints();
  const look = useRowLook(!narrow);
  const adder = useDayAdder();

  return (
    <TaskRows
      list={list}
      view={view}
      query={query}
      renderTask={(row) => (
        <TaskListRow {...row} look={look} inFocus={focusIds?.includes(row.task.id)} />
      )}
      refreshControl={usePullToSync()}
      contentContainerStyle={styles.rows}
      header={
        <View style={styles.header}>
          {above}
          <SyncNotice of="tasks" />
          <Stack gap={6} style={query !== '' && HIDDEN}>
            <ListChips chosen={chosen} onChoose={onChoose} />
            {filter === 'open' && <AddTaskField adder={adder} list={chosen} roomy={!narrow} />}
            {chosen && <ListTools list={chosen} />}
          </Stack>
        </View>
      }
      footer={
        isEmpty(list) && (
          <EmptyState icon={query ? 'search' : 'list'} {...(query ? NO_MATCH : EMPTY)[filter]} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 10 },
  rows: { paddingHorizontal: GUTTER - 10, paddingBottom: 24 },
});
