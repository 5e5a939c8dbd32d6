import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/context/session';
import { pickedIds } from '@/planner/check-in/check-in';
import { pickableResults, returnTarget, twinOf } from '@/planner/search/search';
import type { TaskRow } from '@/planner/tasks/task-rows';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { ListChips } from './ListChips';
import { type Offers, usePickerRows } from './picker-rows';
import { type PickerControls, PickerRow } from './PickerRow';
import { CapNote } from '../tasks/CapNote';
import { useRowStyles } from '../tasks/row-styles';
import { QueryContext } from '../tasks/TaskText';

export type PickerListProps = {
  covered?: boolean;
  /** `low` clamps titles to two lines, and `lowest` also drops the chips. */
  room?: 'low' | 'lowest';
  /** These three show only while there is no query. */
  header?: ReactNode;
  beforeChips?: ReactNode;
  footer?: ReactNode;
};

type Props = PickerListProps & {
  offers: Offers;
  query: string;
  slotIds: readonly string[];
  actions: Omit<PickerControls, 'titleLines' | 'slotOf' | 'showAllOverdue'>;
  onAdd(title: string): void;
};

/** The ranked rows or a search's results, under the chips that narrow them. */
export const PickerList = memo(function PickerList(props: Props): ReactNode {
  const { offers, query, slotIds, actions, room, covered = false, onAdd } = props;
  const rowStyles = useRowStyles();
  const { tight } = useBreakpoints();
  const [chosenList, setChosenList] = useState<string | null>(null);
  const [allOverdue, setAllOverdue] = useState(false);
  const listId = offers.lists.some(({ id }) => id === chosenList) ? chosenList : null;
  const { rows, total } = usePickerRows(offers, query, { listId, allOverdue }, covered);

  const list = useRef<FlashListRef<TaskRow>>(null);
  // Results and added tasks are at the top.
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0 });
  }, [query, offers.justAdded]);

  const listed = query ? rows.filter(({ gone }) => !gone).map(({ task }) => task) : [];
  const results = pickableResults(listed, slotIds);
  const target = useSession(({ draft }) =>
    returnTarget(results, query, [...pickedIds(draft), ...slotIds]),
  );

  const controls: PickerControls = {
    ...actions,
    titleLines: room && !tight ? 2 : 3,
    slotOf: ({ id }) => slotIds.indexOf(id) + 1,
    showAllOverdue: () => setAllOverdue(true),
  };

  const addRow = query !== '' && !twinOf(results, query) && (
    <Tappable
      wide
      onPress={() => onAdd(query)}
      style={[rowStyles.main, styles.add, !target && rowStyles.target]}
    >
      <Icon name="plus" size={26} />
      <Text tone="accent" numberOfLines={3} style={rowStyles.text}>
        Add “{query}” and pick it
      </Text>
    </Tappable>
  );

  return (
    <QueryContext value={query}>
      <List
        ref={list}
        // No keyExtractor: rows go by index, so the tree keeps the order that is on screen.
        data={rows}
        renderItem={({ item: { task, section, heading, gone }, index }) => (
          <PickerRow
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
                  lists={offers.lists}
                  chosen={listId}
                  onChoose={setChosenList}
                  before={props.beforeChips}
                />
              )}
            </View>
            <CapNote total={total} />
          </>
        }
        ListFooterComponent={<>{query ? addRow : props.footer}</>}
      />
    </QueryContext>
  );
});

const styles = StyleSheet.create({
  rows: { paddingBottom: 16 },
  header: { gap: 6 },
  hidden: { display: 'none' },
  add: { flexGrow: 0, flexBasis: 'auto' },
});
