import { type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useLastCheckIn } from '@/context/queries';
import { useSession } from '@/context/session';
import type { NamedList } from '@/planner/check-in/addition-types';
import { pickedIds } from '@/planner/check-in/check-in';
import { carriedSince } from '@/planner/check-in/offers';
import { returnTarget, twinOf } from '@/planner/search/search';
import { MY_LIST } from '@/planner/tasks/lists';
import { displayTitle, quoted, type Task, type TaskList, titleProblem } from '@/planner/tasks/task';
import { cleanLine } from '@/planner/text/text';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { FILL, HIDDEN, ROW } from '@/ui/theme/shapes';

import { useRowLook } from '../tasks/row-look';
import { useRowStyles } from '../tasks/row-styles';
import { SearchField } from '../tasks/SearchField';
import type { SectionActions } from '../tasks/SectionHeading';
import { TaskRows } from '../tasks/TaskRows';
import { useOffers } from './offers';
import { type PickerControls, PickerRow } from './PickerRow';
import { PickMark } from './PickMark';
import { useRowFocus } from './row-focus';

type Props = {
  /** The tasks on offer, or undefined while they load. */
  tasks: readonly Task[] | undefined;
  /** The tasks in a finished day's slots, in order. */
  slotIds?: readonly string[];
  /** The list whose chip is chosen. */
  chosen: TaskList | undefined;
  /** Counts the additions that belong at the top. */
  revision?: number;
  /** Nobody is aiming at a row, so rows are free to move. */
  covered?: boolean;
  oneLine: boolean;
  packed?: boolean;
  searchRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
  /** These three show only while there is no query. */
  besideSearch?: ReactNode;
  header: ReactNode;
  footer: ReactNode;
  actions?: SectionActions;
  /** Both return whether the query has done its job. If not, it stays. */
  onPick(task: Task, fromSearch: boolean): boolean;
  onAdd(title: string, list: NamedList, notes: string | null): boolean;
  onUnpick?(task: Task): void;
  onOptions?(task: Task): void;
  onReturnWithoutQuery?(): void;
};

const NO_SLOTS: readonly string[] = [];

/** Search and the ranked list, for choosing a task for a slot. */
export function TaskPicker(props: Props): ReactNode {
  const { tasks, chosen, searchRef, onPick, onAdd, onUnpick, onOptions } = props;
  const slotIds = props.slotIds ?? NO_SLOTS;
  const rowStyles = useRowStyles();
  const rowFocus = useRowFocus(searchRef);
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const query = cleanLine(typed);
  const searching = query !== '';
  const listId = chosen?.id ?? null;
  const view = `${listId} ${query}`;
  const { list, leading } = useOffers({
    tasks,
    query,
    listId,
    slotIds,
    revision: props.revision ?? 0,
    view: `${props.covered} ${view}`,
  });
  const target = useSession(({ draft }) =>
    returnTarget(leading, query, [...pickedIds(draft), ...slotIds]),
  );
  const look = useRowLook(props.oneLine, props.packed);
  const last = useLastCheckIn();

  function search(text: string): void {
    setRefusal(null);
    setTyped(text);
  }

  function add(title: string, to: NamedList, notes: string | null): void {
    const problem = titleProblem(title);
    if (problem) setRefusal(problem);
    else if (onAdd(title, to, notes)) search('');
  }

  const addQuery = (): void => add(query, chosen ?? MY_LIST, null);

  function submit(): void {
    if (!query) props.onReturnWithoutQuery?.();
    else if (target) void (onPick(target, true) && search(''));
    else if (list) addQuery();
  }

  const controls: PickerControls = {
    ...rowFocus,
    toggle: (task, picked) => (picked && onUnpick ? onUnpick(task) : onPick(task, searching)),
    doAgain: (task) =>
      add(
        displayTitle(task),
        { id: task.listId, source: task.source, name: task.listName },
        task.notes,
      ),
    openOptions: onOptions,
  };

  const beside = typed === '' && props.besideSearch;
  const addRow = searching && !twinOf(leading, query) && (
    <Tappable
      wide
      onPress={addQuery}
      style={[rowStyles.main, styles.add, !target && rowStyles.target]}
    >
      <PickMark slot={0} />
      <Text
        tone="accent"
        numberOfLines={3}
        style={rowStyles.text}
      >{`Add ${quoted({ title: query })} and pick it`}</Text>
    </Tappable>
  );

  return (
    <View style={styles.picker}>
      <View style={styles.line}>
        <View style={FILL}>
          <SearchField
            ref={searchRef}
            autoFocus={props.autoFocus}
            value={typed}
            placeholder={beside ? 'Search' : 'Search tasks'}
            problem={refusal}
            onChange={search}
            onReturn={submit}
            onArrowDown={() => rowFocus.focusRow(0, 1)}
          />
        </View>
        {beside && <View style={styles.beside}>{beside}</View>}
      </View>
      <TaskRows
        list={list}
        view={view}
        query={query}
        actions={props.actions}
        renderTask={(row) => (
          <PickerRow
            {...row}
            look={look}
            remark={carriedSince(row.task, last, look)}
            slot={slotIds.indexOf(row.task.id) + 1}
            targeted={row.task === target}
            controls={controls}
          />
        )}
        contentContainerStyle={styles.rows}
        // Hidden and not removed, so that clearing a search has less to draw.
        header={<View style={searching ? HIDDEN : styles.header}>{props.header}</View>}
        footer={searching ? addRow : props.footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: 4 },
  line: { ...ROW, gap: 6 },
  beside: { width: '58%' },
  rows: { paddingBottom: 16 },
  header: { gap: 4 },
  add: { flexGrow: 0, flexBasis: 'auto' },
});
