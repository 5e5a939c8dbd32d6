import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useLists } from '@/context/queries';
import { useSession } from '@/context/session';
import { pickedIds } from '@/planner/check-in/check-in';
import { type FocusCard, focusIdsOf } from '@/planner/check-in/focus';
import { returnTarget, twinOf } from '@/planner/search/search';
import { type Task, titleProblem } from '@/planner/tasks/task';
import type { TaskRow } from '@/planner/tasks/task-rows';
import { cleanLine } from '@/planner/text/text';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { FieldPair } from './FieldPair';
import { ListChips } from './ListChips';
import { usePickerRows } from './picker-rows';
import { type PickerControls, PickerRow } from './PickerRow';
import { useRowFocus } from './row-focus';
import { CapNote } from '../tasks/CapNote';
import { useRowStyles } from '../tasks/row-styles';
import { SearchField } from '../tasks/SearchField';
import { QueryContext } from '../tasks/TaskText';

type Props = {
  /** The tasks on offer, or undefined while they load. */
  tasks: readonly Task[] | undefined;
  /** A finished day's slots. A search finds their tasks, so that none is added twice. */
  cards?: readonly FocusCard[];
  searchRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
  covered?: boolean;
  /** `low` clamps titles to two lines, and `lowest` also drops the chips. */
  room?: 'low' | 'lowest';
  /** A second field beside the search, and whether it needs the line. */
  beside?: ReactNode;
  besideInUse?: boolean;
  /** These three show only while there is no query. */
  header?: ReactNode;
  beforeChips?: ReactNode;
  footer?: ReactNode;
  /** Both return whether the query has done its job. If not, it stays. */
  onPick(task: Task): boolean;
  onAdd(title: string): boolean;
  onUnpick?(task: Task): void;
  onPickAll?(tasks: readonly Task[]): void;
  onOptions?(task: Task): void;
  onReturnWithoutQuery?(): void;
};

const NO_CARDS: readonly FocusCard[] = [];
/** Return looks no further down the results than this. */
const LEADING = 20;

/** Search and the ranked list, for choosing a task for a slot. */
export function TaskPicker(props: Props): ReactNode {
  const {
    tasks,
    cards = NO_CARDS,
    searchRef,
    room,
    onPick,
    onAdd,
    onUnpick,
    onPickAll,
    onOptions,
  } = props;
  const rowStyles = useRowStyles();
  const { narrow } = useBreakpoints();
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const [chosenList, setChosenList] = useState<string | null>(null);
  const [allOverdue, setAllOverdue] = useState(false);
  const list = useRef<FlashListRef<TaskRow>>(null);
  const rowFocus = useRowFocus(searchRef);
  const added = useSession((state) => state.justAdded.size);

  const inUse = new Set(tasks?.map(({ listId }) => listId));
  const lists = useLists()?.filter(({ id }) => inUse.has(id)) ?? [];
  const listId =
    chosenList !== null && lists.some(({ id }) => id === chosenList) ? chosenList : null;
  const query = cleanLine(typed);
  const slotIds = focusIdsOf(cards);
  const picker = usePickerRows({ tasks, cards, covered: props.covered ?? false }, query, {
    listId,
    allOverdue,
  });

  const leading = query ? (picker?.rows.slice(0, LEADING) ?? []) : [];
  const results = leading
    .filter(({ task, gone }) => !gone && (!task.done || slotIds.includes(task.id)))
    .map(({ task }) => task);
  const target = useSession(({ draft }) => {
    const index = returnTarget(results, query, [...pickedIds(draft), ...slotIds]);
    return index === null ? undefined : results[index];
  });

  function search(text: string): void {
    setRefusal(null);
    setTyped(text);
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0 });
  }

  function add(): void {
    const problem = titleProblem(query);
    if (problem) return setRefusal(problem);
    if (onAdd(query)) search('');
  }

  function submit(): void {
    if (!query) return props.onReturnWithoutQuery?.();
    if (!picker) return;
    if (!target) add();
    else if (onPick(target)) search('');
  }

  const controls: PickerControls = {
    ...rowFocus,
    titleLines: room ? 2 : 3,
    slotOf: ({ id }) => slotIds.indexOf(id) + 1,
    toggle: (task, picked) => (picked && onUnpick ? onUnpick(task) : onPick(task)),
    pickAll: onPickAll,
    openOptions: onOptions,
    showAllOverdue: () => setAllOverdue(true),
  };

  const addRow = picker && query !== '' && !twinOf(results, query) && (
    <Tappable wide onPress={add} style={[rowStyles.main, styles.add, !target && rowStyles.target]}>
      <Icon name="plus" size={26} />
      <Text tone="accent" numberOfLines={3} style={rowStyles.text}>
        Add “{query}” and pick it
      </Text>
    </Tappable>
  );

  return (
    <View style={styles.picker}>
      <FieldPair
        first={
          <SearchField
            ref={searchRef}
            autoFocus={props.autoFocus}
            placeholder={narrow && props.beside ? 'Search' : 'Search tasks'}
            value={typed}
            problem={refusal}
            onChange={search}
            onReturn={submit}
            onArrowDown={() => rowFocus.focusRow(0, 1)}
          />
        }
        second={props.beside}
        wider={narrow ? (typed ? 'first' : props.besideInUse ? 'second' : null) : null}
      />
      <QueryContext value={query}>
        <List
          ref={list}
          // No keyExtractor: rows go by index, so that each search rewrites them in place.
          data={picker?.rows}
          renderItem={({ item: { task, section, heading, gone }, index }) => (
            <PickerRow
              // Adding shifts every row, and a press that began on one must not end on another.
              key={added}
              task={task}
              kind={section.kind}
              opens={heading ? section : undefined}
              gone={gone}
              index={index}
              targeted={task === target}
              controls={controls}
            />
          )}
          contentContainerStyle={styles.rows}
          ListHeaderComponent={
            <>
              {/* Hidden and not removed, so that clearing a search has less to draw. */}
              <View style={query ? styles.hidden : styles.header}>
                {props.header}
                {(room !== 'lowest' || listId !== null) && (
                  <ListChips
                    lists={lists}
                    chosen={listId}
                    onChoose={setChosenList}
                    before={props.beforeChips}
                  />
                )}
              </View>
              <CapNote total={picker?.total ?? 0} />
            </>
          }
          ListFooterComponent={<>{query ? addRow : picker && props.footer}</>}
        />
      </QueryContext>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: 6 },
  rows: { paddingBottom: 16 },
  header: { gap: 6 },
  hidden: { display: 'none' },
  add: { flexGrow: 0, flexBasis: 'auto' },
});
