import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Slot, SLOTS } from '@/planner/check-in/focus';
import { Reorderable } from '@/ui/Reorderable';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { FILL, RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

export const ARRANGE = 'Arrange your Focus 4';

type Slotted = { id: string; title: string } | null;

type Props = { slots: readonly Slotted[]; onMove(from: Slot, to: Slot): unknown };

/** The one place for reordering, on step 3 and on Today. It stays open between moves. */
export function ArrangeSheet({ slots, onMove }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Sheet title="Your Focus 4" holdsDrag>
      <Reorderable
        items={slots}
        keyOf={(slotted, index) => slotted?.id ?? `empty ${index}`}
        labelOf={(slotted) => slotted?.title ?? 'Empty'}
        gap={8}
        renderItem={(slotted, index, handle) => (
          <View style={[styles.slot, !slotted && styles.empty]}>
            <Text kind="strong" tone="accent">
              {index + 1}
            </Text>
            <Text numberOfLines={3} style={FILL}>
              {slotted?.title}
            </Text>
            {slotted && handle}
          </View>
        )}
        onMove={(from, to) => onMove(SLOTS[from] ?? 1, SLOTS[to] ?? 1)}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    ...ROW,
    gap: 14,
    minHeight: 58,
    paddingLeft: 18,
    paddingRight: 6,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.page },
}));
