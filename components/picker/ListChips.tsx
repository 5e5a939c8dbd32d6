import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { listLabel, type TaskList } from '@/planner/tasks/task';
import { Chip } from '@/ui/Button';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

import { SOURCE_ICONS } from '../tasks/TaskText';

type Props = {
  lists: readonly TaskList[];
  chosen: string | null;
  onChoose(listId: string | null): void;
  /** Shares the line, where height is scarce. */
  before?: ReactNode;
};

/** Narrows the picker to one list. A tap on the chosen one shows them all again. */
export function ListChips({ lists, chosen, onChoose, before }: Props): ReactNode {
  const styles = useStyles();
  if (lists.length < 2) return before;
  const chip = (list: TaskList | null): ReactNode => {
    const id = list?.id ?? null;
    return (
      <Chip
        key={id}
        role="radio"
        text={list?.name ?? 'All'}
        label={list ? listLabel(list) : 'All lists'}
        icon={list ? SOURCE_ICONS[list.source] : undefined}
        checked={id === chosen}
        surface={id === chosen ? 'selected' : 'plain'}
        onPress={() => onChoose(id === chosen ? null : id)}
        style={[styles.chip, id === chosen && styles.chosen]}
      />
    );
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {before && <View style={styles.before}>{before}</View>}
      <View role="radiogroup" aria-label="Lists" style={styles.line}>
        {[null, ...lists].map(chip)}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', gap: 6 },
  before: { maxWidth: 210 },
  chip: {
    gap: 6,
    maxWidth: scaled(240),
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.accent },
}));
