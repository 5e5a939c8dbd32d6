import { type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useRuntime } from '@/context/runtime';
import { pickedIds } from '@/planner/check-in/check-in';
import { type FocusCard, focusIdsOf } from '@/planner/check-in/focus';
import { pickableResults, returnTarget, searchTasks } from '@/planner/search/search';
import { type Task, titleProblem } from '@/planner/tasks/task';
import type { Section } from '@/planner/tasks/task-rows';
import { cleanLine } from '@/planner/text/text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { useFrameBehind } from '@/ui/timing/after-frame';

import { FieldPair } from './FieldPair';
import { useOffers } from './picker-rows';
import { PickerList, type PickerListProps } from './PickerList';
import { useRowFocus } from './row-focus';
import { SearchField } from '../tasks/SearchField';

type Props = PickerListProps & {
  /** The tasks on offer, or undefined while they load. */
  tasks: readonly Task[] | undefined;
  /** A finished day's slots. A search finds their tasks, so that none is added twice. */
  cards?: readonly FocusCard[];
  searchRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
  /** A second field beside the search, and whether it needs the line. */
  beside?: ReactNode;
  besideInUse?: boolean;
  /** Both return whether the query has done its job. If not, it stays. */
  onPick(task: Task): boolean;
  onAdd(title: string): boolean;
  onUnpick?(task: Task): void;
  onPickAll?(section: Section): void;
  onOptions?(task: Task): void;
  onReturnWithoutQuery?(): void;
};

const NO_CARDS: readonly FocusCard[] = [];

/** Search and the ranked list, for choosing a task for a slot. */
export function TaskPicker(props: Props): ReactNode {
  const { searchRef, beside, onPick, onAdd, onUnpick, onPickAll, onOptions } = props;
  const cards = props.cards ?? NO_CARDS;
  const { session } = useRuntime();
  const { narrow, tight } = useBreakpoints();
  const offers = useOffers(props.tasks, cards);
  const rowFocus = useRowFocus(searchRef);
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const query = cleanLine(typed);
  // A letter shows at once and its results follow, so typing never waits for rows.
  const shownQuery = useFrameBehind(query);
  const slotIds = focusIdsOf(cards);

  function search(text: string): void {
    setRefusal(null);
    setTyped(text);
  }

  function add(title: string): void {
    const problem = titleProblem(title);
    if (problem) setRefusal(problem);
    else if (onAdd(title)) search('');
  }

  /** Searches afresh, since the rows may still be a letter behind. */
  function submit(): void {
    if (!query) return props.onReturnWithoutQuery?.();
    if (!offers) return;
    const results = pickableResults(searchTasks(offers.searchable, query), slotIds);
    const target = returnTarget(results, query, [
      ...pickedIds(session.state.getState().draft),
      ...slotIds,
    ]);
    if (!target) add(query);
    else if (onPick(target)) search('');
  }

  return (
    <View style={styles.picker}>
      <FieldPair
        first={
          <SearchField
            ref={searchRef}
            autoFocus={props.autoFocus}
            placeholder={narrow && beside ? (tight ? 'Find' : 'Search') : 'Search tasks'}
            value={typed}
            problem={refusal}
            onChange={search}
            onReturn={submit}
            onArrowDown={() => rowFocus.focusRow(0, 1)}
          />
        }
        second={beside}
        wider={narrow ? (typed ? 'first' : props.besideInUse ? 'second' : null) : null}
      />
      {offers && (
        <PickerList
          offers={offers}
          query={shownQuery}
          slotIds={slotIds}
          covered={props.covered}
          room={props.room}
          header={props.header}
          beforeChips={props.beforeChips}
          footer={props.footer}
          onAdd={add}
          actions={{
            ...rowFocus,
            toggle: (task, picked) => (picked && onUnpick ? onUnpick(task) : onPick(task)),
            pickAll: onPickAll,
            openOptions: onOptions,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1, gap: 6 } });
