import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useOpenLists } from '@/context/queries';
import { listLabel, type TaskList } from '@/planner/tasks/task';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

import { SOURCE_ICONS } from './row-look';

type Props = {
  chosen: TaskList | undefined;
  onChoose(listId: string | null): void;
  /** Shares the line, where height is scarce. */
  before?: ReactNode;
};

/** The list whose chip is chosen, for as long as that list is there. */
export function useChosenList(): [TaskList | undefined, Props['onChoose']] {
  const [id, choose] = useState<string | null>(null);
  return [useOpenLists().find((list) => list.id === id), choose];
}

/** Narrows the tasks to one list. A tap on the chosen one shows them all again. */
export function ListChips({ chosen, onChoose, before }: Props): ReactNode {
  const styles = useStyles();
  const lists = useOpenLists();
  if (lists.length < 2) return before;
  const chip = (list: TaskList | undefined): ReactNode => {
    const checked = list?.id === chosen?.id;
    return (
      <Tappable
        key={list?.id ?? ''}
        role="radio"
        label={list ? listLabel(list) : 'All lists'}
        checked={checked}
        surface={checked ? 'selected' : 'plain'}
        onPress={() => onChoose(checked || !list ? null : list.id)}
        style={[styles.chip, checked && styles.chosen]}
      >
        {list && list.source !== 'local' && <Icon name={SOURCE_ICONS[list.source]} size={15} />}
        <Text
          kind="caption"
          tone={checked ? 'text' : 'accent'}
          numberOfLines={1}
          style={styles.name}
        >
          {list?.name ?? 'All'}
        </Text>
      </Tappable>
    );
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {before && <View style={styles.before}>{before}</View>}
      <View role="radiogroup" aria-label="Lists" style={styles.line}>
        {[undefined, ...lists].map(chip)}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  line: { flexDirection: 'row', gap: 2 },
  before: { maxWidth: scaled(205), marginRight: 4 },
  chip: {
    ...ROW,
    gap: 5,
    minHeight: TARGET,
    maxWidth: scaled(200),
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.borderStrong },
  name: { flexShrink: 1 },
}));
