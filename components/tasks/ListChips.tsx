import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useOpenLists } from '@/context/queries';
import { listLabel } from '@/planner/tasks/lists';
import type { TaskList } from '@/planner/tasks/task';
import { Choice } from '@/ui/Choice';
import type { IconName } from '@/ui/Icon/paths';
import { scaled } from '@/ui/theme/type-size';

import { SOURCE_ICONS } from './row-look';

type Props = {
  chosen: TaskList | undefined;
  onChoose(listId: string | null): void;
  /** These share the line, where height is scarce. */
  before?: ReactNode;
  after?: ReactNode;
};

/** The list whose chip is chosen, for as long as that list is there. */
export function useChosenList(): [TaskList | undefined, Props['onChoose']] {
  const [id, choose] = useState<string | null>(null);
  return [useOpenLists().find((list) => list.id === id), choose];
}

export function listOption(list: TaskList): {
  value: string;
  text: string;
  label: string;
  icon?: IconName;
} {
  const icon = list.source === 'local' ? undefined : SOURCE_ICONS[list.source];
  return { value: list.id, text: list.name, label: listLabel(list), icon };
}

const ALL = { value: '', text: 'All', label: 'All lists' };

/** Narrows the tasks to one list. A tap on the chosen one shows them all again. */
export function ListChips({ chosen, onChoose, before, after }: Props): ReactNode {
  const lists = useOpenLists();
  if (lists.length < 2) return before ?? after;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {before && <View style={styles.guest}>{before}</View>}
      <Choice
        label="Lists"
        chips="line"
        options={[ALL, ...lists.map(listOption)]}
        value={chosen?.id ?? ALL.value}
        onChange={(id) => onChoose(id === chosen?.id ? null : id)}
      />
      {after && <View style={styles.guest}>{after}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  guest: { maxWidth: scaled(205), marginRight: 6 },
});
