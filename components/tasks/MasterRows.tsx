import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListedTasks } from '@/context/master-tasks';
import { useFocus, useLists } from '@/context/queries';
import { useCalendarDate, useToday, useZone } from '@/context/session';
import { focusIdsOf } from '@/planner/check-in/focus';
import { searchTasks } from '@/planner/search/search';
import { byWhenDone } from '@/planner/tasks/master-order';
import { rowKey, rowsOf, sectionsByList, type TaskRow } from '@/planner/tasks/task-rows';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { COLUMN } from '@/ui/theme/shapes';

import { CapNote } from './CapNote';
import { TaskListRow } from './TaskListRow';
import { QueryContext, RowHeading } from './TaskText';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { SyncNotice } from '../sources/SyncNotice';

export type Filter = 'open' | 'done';

const EMPTY = {
  open: { title: 'Nothing is waiting', text: 'Add a task here, or link a source in Profile.' },
  done: { title: 'Nothing is done yet', text: 'Tasks that you tick are kept here.' },
};

const NO_MATCH = {
  open: { title: 'No open task matches', text: 'Try other words, or look under Done.' },
  done: { title: 'No done task matches', text: 'Try other words, or look under Open.' },
};

type Props = { filter: Filter; query: string };

function useRows({ filter, query }: Props): { rows: TaskRow[]; total: number } | undefined {
  const tasks = useListedTasks(filter === 'done');
  const lists = useLists();
  const today = useCalendarDate();
  const zone = useZone();
  const sections = useMemo(() => {
    if (!tasks || !lists) return undefined;
    return filter === 'done' ? byWhenDone(tasks, today, zone) : sectionsByList(tasks, lists);
  }, [tasks, lists, filter, today, zone]);
  return useMemo(() => {
    if (!sections) return undefined;
    const all = sections.flatMap((section) => section.tasks);
    if (!query) return { rows: rowsOf(sections), total: all.length };
    const found = searchTasks(all, query);
    return { rows: rowsOf([{ title: '', tasks: found }]), total: found.length };
  }, [sections, query]);
}

/** `above` scrolls with the rows. */
export function MasterRows({ filter, query, above }: Props & { above: ReactNode }): ReactNode {
  const shown = useRows({ filter, query });
  const focusIds = focusIdsOf(useFocus(useToday()) ?? []);
  const pullToSync = usePullToSync();
  const list = useRef<FlashListRef<TaskRow>>(null);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0 });
  }, [filter, query]);
  return (
    <QueryContext value={query}>
      <List
        ref={list}
        data={shown?.rows}
        keyExtractor={rowKey}
        renderItem={({ item: { task, heading, section } }) => (
          <View style={styles.row}>
            <RowHeading text={heading} />
            <TaskListRow task={task} under={section.kind} inFocus={focusIds.includes(task.id)} />
          </View>
        )}
        refreshControl={pullToSync}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <View style={styles.notes}>
            {above}
            <SyncNotice of="tasks" />
            <CapNote total={shown?.total ?? 0} />
          </View>
        }
        ListEmptyComponent={
          shown && (
            <EmptyState icon={query ? 'search' : 'list'} {...(query ? NO_MATCH : EMPTY)[filter]} />
          )
        }
      />
    </QueryContext>
  );
}

const styles = StyleSheet.create({
  notes: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER },
  rows: { paddingBottom: 24 },
  row: { ...COLUMN, paddingHorizontal: GUTTER - 10 },
});
