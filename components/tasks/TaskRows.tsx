import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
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
  listRef?: RefObject<FlashListRef<Row> | null>;
};

const END: Row = { type: 'end' };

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
  ...scroll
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

  const changes = list?.changes;
  function renderItem({ item: row, index }: { item: Row; index: number }): ReactElement {
    if (row.type === 'end') return <>{footer}</>;
    const { section } = row;
    if (row.type === 'task') {
      const now = changes?.get(row.task.id);
      return renderTask({
        task: now ?? row.task,
        laidOut: row.task,
        gone: now === null,
        kind: section.kind,
        index,
      });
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
      <List
        {...scroll}
        ref={ref}
        // No keyExtractor: rows go by index, so the tree keeps the order that is on screen.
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
    </QueryContext>
  );
}

const styles = StyleSheet.create({
  cap: { paddingTop: 6, paddingRight: 10, textAlign: 'right' },
  more: { ...FIT, marginLeft: 36 },
});
