import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useDayAdder } from '@/context/adding';
import { useFocusIds, useLists } from '@/context/queries';
import { useRuntime } from '@/context/runtime';
import { useStillList } from '@/context/still-list';
import { useTasks } from '@/context/tasks';
import type { PlannerDay } from '@/planner/day/day';
import { todaySections } from '@/planner/tasks/master-order';
import { isEmpty } from '@/planner/tasks/still-list';
import type { Task } from '@/planner/tasks/task';
import type { Row } from '@/planner/tasks/task-rows';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { scaled } from '@/ui/theme/type-size';

import { Schedule } from '../calendar/Schedule';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER } from '../layout/Screen';
import { AddTaskField } from '../tasks/AddTaskField';
import { useRowLook } from '../tasks/row-look';
import { TaskRows } from '../tasks/TaskRows';
import { DraggableRow } from './DraggableRow';

export type SideListHandle = { startAdding(): void };

/** With its heading, and a little air. */
const ADD_FIELD_HEIGHT = 110;

type Props = { date: PlannerDay; above?: ReactNode; ref: Ref<SideListHandle> };

/** The day's events, then the master list. `above` scrolls with them in a narrow window. */
export function SideList({ date, above, ref }: Props): ReactNode {
  const lists = useLists();
  const focusIds = useFocusIds(date);
  const [{ now: opened }] = useState(useRuntime().clock);
  const arrange = useMemo(
    () =>
      lists &&
      focusIds &&
      ((tasks: readonly Task[]) => todaySections(tasks, lists, date, focusIds, opened)),
    [lists, date, focusIds, opened],
  );
  const list = useStillList(useTasks(), arrange, useIsFocused() ? 'today' : null);
  const look = useRowLook(false);

  const rows = useRef<FlashListRef<Row>>(null);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    startAdding() {
      field.current?.focus();
      rows.current?.scrollToOffset({
        offset: Math.max(0, rows.current.getFirstItemOffset() - scaled(ADD_FIELD_HEIGHT)),
      });
    },
  }));

  return (
    <TaskRows
      listRef={rows}
      keyedByTask
      list={list}
      renderTask={({ index: _index, ...row }) => <DraggableRow {...row} look={look} />}
      refreshControl={usePullToSync()}
      contentContainerStyle={styles.rows}
      header={
        <View style={styles.header}>
          {above}
          <Schedule />

          <Section title="Master list">
            <AddTaskField adder={useDayAdder()} fieldRef={field} />
          </Section>
        </View>
      }
      footer={
        isEmpty(list) && (
          <Text tone="quiet" style={styles.header}>
            Nothing else is waiting.
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 28, paddingHorizontal: 10, paddingTop: 14 },
  rows: { paddingHorizontal: GUTTER - 10, paddingBottom: 24 },
});
