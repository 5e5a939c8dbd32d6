import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import type { StillList } from '@/planner/tasks/still-list';
import type { Task } from '@/planner/tasks/task';
import {
  capNote,
  type Row,
  rowsOf,
  type Section,
  type SectionKind,
} from '@/planner/tasks/task-rows';
import { formatCount } from '@/planner/text/format';
import { TextButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { Text } from '@/ui/Text';
import { FIT } from '@/ui/theme/shapes';
import { ToastSpacer } from '@/ui/Toast';

import { QueryContext } from './Marked';
import { type SectionActions, SectionHeading } from './SectionHeading';

/** `task` is as it is now, and `laidOut` as it was when it got its row. One that is `gone` only holds its place. */
export type TaskRowProps = {
  task: Task;
  laidOut: Task;
  gone: boolean;
  kind: SectionKind;
  index: number;
};

type Props = Pick<FlashListProps<Row>, 'refreshControl' | 'contentContainerStyle'> & {
  list: StillList | undefined;
  /** The list goes back to its top when this changes. */
  view?: string;
  query?: string;
  renderTask(row: TaskRowProps): ReactElement;
  actions?: SectionActions;
  header: ReactNode;
  /** Stands under the rows, and above any that arrive later, so that it never moves. */
  footer?: ReactNode;
  /** A new row then costs one render and not a screenful, but rows may be out of order in the view tree. */
  keyedByTask?: boolean;
  listRef?: RefObject<FlashListRef<Row> | null>;
};

const END: Row = { type: 'end' };

const keyOf = (row: Row, index: number): string =>
  row.type === 'task' ? row.task.id : row.type === 'end' ? 'end' : `${row.section.key} ${index}`;

/** A change reaches its row through this, so the list itself is neither drawn nor measured again. */
const ChangesContext = createContext<StillList['changes'] | undefined>(undefined);

type CurrentProps = Pick<TaskRowProps, 'laidOut' | 'kind' | 'index'> & {
  render: Props['renderTask'];
};

function CurrentTask({ laidOut, kind, index, render }: CurrentProps): ReactNode {
  const now = useContext(ChangesContext)?.get(laidOut.id);
  const task = now ?? laidOut;
  const gone = now === null;
  return useMemo(
    () => render({ task, laidOut, gone, kind, index }),
    [render, task, laidOut, gone, kind, index],
  );
}

/** Late rows that have gone again need to hold no place, unless others stand under them. */
function lateRows({ late, changes }: StillList, unfolded: readonly string[]): Row[] {
  const rows = rowsOf(late, unfolded);
  const needed = (row: Row): boolean =>
    row.type === 'more' || (row.type === 'task' && changes.get(row.task.id) !== null);
  return rows.slice(0, rows.map(needed).lastIndexOf(true) + 1);
}

/** Every list of tasks: step 3's, Swap's, Today's and the Master list. */
export function TaskRows({
  list,
  view,
  query = '',
  renderTask,
  actions,
  header,
  footer,
  listRef,
  keyedByTask,
  refreshControl,
  contentContainerStyle,
}: Props): ReactNode {
  const [unfolded, setUnfolded] = useState<readonly string[]>([]);
  const fold = ({ key }: Section): void =>
    setUnfolded((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  const sections = list?.sections;
  const withLate = list && list.late.length > 0 ? list : null;
  const rows = useMemo(
    () =>
      sections &&
      rowsOf(sections, unfolded).concat(END, withLate ? lateRows(withLate, unfolded) : []),
    [sections, withLate, unfolded],
  );
  const cap = sections && capNote(sections);

  const ownRef = useRef<FlashListRef<Row>>(null);
  const ref = listRef ?? ownRef;
  useLayoutEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) ref.current.scrollToOffset({ offset: 0 });
  }, [ref, view]);

  function renderItem({ item: row, index }: { item: Row; index: number }): ReactElement {
    if (row.type === 'end') return <>{footer}</>;
    const { section } = row;
    if (row.type === 'task') {
      return (
        <CurrentTask laidOut={row.task} kind={section.kind} index={index} render={renderTask} />
      );
    }
    if (row.type === 'heading') {
      return (
        <SectionHeading
          section={section}
          actions={actions?.[section.kind]}
          unfolded={unfolded.includes(section.key)}
          onFold={fold}
        />
      );
    }
    const text = `Show all ${formatCount(section.tasks.length)}`;
    return (
      <TextButton
        text={text}
        label={`${text} ${section.title.toLowerCase()}`}
        onPress={() => fold(section)}
        style={styles.more}
      />
    );
  }

  return (
    <QueryContext value={query}>
      <ChangesContext value={list?.changes}>
        <List
          refreshControl={refreshControl}
          contentContainerStyle={contentContainerStyle}
          ref={ref}
          keyExtractor={keyedByTask ? keyOf : undefined}
          data={rows}
          renderItem={renderItem}

          ListHeaderComponent={
            <>
              {header}
              {cap && (
                <Text kind="caption" tone="quiet" style={styles.cap}>
                  {cap}
                </Text>
              )}
            </>
          }
          ListFooterComponent={ToastSpacer}
        />
      </ChangesContext>
    </QueryContext>
  );
}

const styles = StyleSheet.create({
  cap: { paddingTop: 6, paddingRight: 10, textAlign: 'right' },
  more: { ...FIT, marginLeft: 36 },
});
