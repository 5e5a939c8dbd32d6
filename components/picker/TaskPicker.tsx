import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useSession } from '@/context/session';
import { pickedIds } from '@/planner/check-in/check-in';
import { SLOTS } from '@/planner/check-in/focus';
import { isExactTitle, returnTarget } from '@/planner/search/search';
import { titlesProblem } from '@/planner/tasks/pasted-list';
import type { Task } from '@/planner/tasks/task';
import type { TaskRow } from '@/planner/tasks/task-rows';
import { cleanLine, pasteRefusal, TEXT_LIMITS } from '@/planner/text/text';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { usePickerRows } from './picker-rows';
import { type PickerControls, PickerRow } from './PickerRow';
import { CapNote } from '../tasks/CapNote';
import { useRowStyles } from '../tasks/row-styles';
import { QueryContext } from '../tasks/TaskText';

type Props = {
  /** The tasks on offer, or undefined while they load. */
  tasks: readonly Task[] | undefined;
  searchRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
  /** Both show only while there is no query. */
  header?: ReactNode;
  empty: ReactElement;
  /** Returns whether the task is now picked. If not, the query stays. */
  onPick(task: Task): boolean;
  onAdd(title: string): void;
  onUnpick?(task: Task): void;
  onReturnWithoutQuery?(): void;
};

/** Search and the ranked list, for choosing a task for a slot. */
export function TaskPicker(props: Props): ReactNode {
  const { tasks, searchRef, header, empty, onPick, onAdd, onUnpick, onReturnWithoutQuery } = props;
  const rowStyles = useRowStyles();
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const query = cleanLine(typed);
  const picker = usePickerRows(tasks, query);
  const added = useSession((state) => state.justAdded.size);
  const list = useRef<FlashListRef<TaskRow>>(null);
  const [{ rowViews, doneHere }] = useState(() => ({
    rowViews: new Map<number, View>(),
    doneHere: new Set<string>(),
  }));

  function search(text: string): void {
    const refused = pasteRefusal(text, TEXT_LIMITS.title);
    setRefusal(refused);
    if (refused) return;
    setTyped(text);
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0 });
  }

  function add(): void {
    const problem = titlesProblem([query]);
    if (problem) return setRefusal(problem);
    onAdd(query);
    search('');
  }

  // One more than can be picked, so the first free result is among them.
  const leading = query ? (picker?.rows.slice(0, SLOTS.length + 1) ?? []) : [];
  const results = leading.map(({ task }) => task);
  const target = useSession(({ draft }) => returnTarget(results, query, pickedIds(draft)));

  function submit(): void {
    if (!query) return onReturnWithoutQuery?.();
    if (!picker) return;
    const task = target === null ? undefined : results[target];
    if (!task) add();
    else if (onPick(task)) search('');
  }

  const controls: PickerControls = {
    doneHere,
    toggle: (task, picked) => (picked ? onUnpick?.(task) : onPick(task)),
    registerRow: (index, view) => void (view ? rowViews.set(index, view) : rowViews.delete(index)),
    focusRow(from, direction) {
      // Rows that only hold their place have nothing to focus.
      const ahead = [...rowViews.keys()].filter((index) => (index - from) * direction >= 0);
      const nearest = direction === 1 ? Math.min(...ahead) : Math.max(...ahead);
      (rowViews.get(nearest) ?? (direction === -1 ? searchRef.current : null))?.focus();
    },
  };

  const offersAdd =
    query !== '' && picker !== null && !(results[0] && isExactTitle(results[0], query));
  return (
    <View style={styles.picker}>
      <TextField
        ref={searchRef}
        autoFocus={props.autoFocus}
        label="Search tasks"
        placeholder="Search tasks"
        verbatim
        enterKeyHint="go"
        value={typed}
        problem={refusal}
        onChangeText={search}
        onReturn={submit}
        onArrowDown={() => controls.focusRow(0, 1)}
        before={<Icon name="search" />}
        after={
          typed !== '' && (
            <IconButton icon="close" label="Clear search" onPress={() => search('')} />
          )
        }
      />
      <QueryContext value={query}>
        <List
          ref={list}
          // No keyExtractor: rows go by index, so that each search rewrites them in place.
          data={picker?.rows}
          renderItem={({ item, index }) => (
            <PickerRow
              // Adding shifts every row, and a press that began on one must not end on another.
              key={added}
              {...item}
              index={index}
              targeted={index === target}
              controls={controls}
            />
          )}
          contentContainerStyle={styles.rows}
          ListHeaderComponent={
            <>
              {!query && <View style={styles.header}>{header}</View>}
              <CapNote total={picker?.total ?? 0} />
            </>
          }
          ListEmptyComponent={picker && !query ? empty : null}
          ListFooterComponent={
            offersAdd ? (
              <Tappable
                wide
                onPress={add}
                style={[rowStyles.main, styles.add, target === null && rowStyles.target]}
              >
                <Icon name="plus" size={25} />
                <Text tone="accent" numberOfLines={3} style={rowStyles.text}>
                  Add “{query}” and pick it
                </Text>
              </Tappable>
            ) : null
          }
        />
      </QueryContext>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: 8 },
  rows: { paddingBottom: 16 },
  header: { gap: 8 },
  add: { flexGrow: 0, flexBasis: 'auto' },
});
