import type { ReactNode } from 'react';
import { View } from 'react-native';

import { slotOutcome, type SlotRecord } from '@/planner/day/history';
import { RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

/** A dot for a task that was done, a ring for an open one and a dash for one that was removed. */
export function SlotMarks({ slots }: { slots: readonly SlotRecord[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.marks}>
      {slots.map(slotOutcome).map((outcome, index) => (
        <View key={index} testID={`mark-${outcome}`} style={[styles.mark, styles[outcome]]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  marks: { ...ROW, gap: 4, minHeight: scaled(10) },
  mark: { width: scaled(10), height: scaled(10), borderRadius: RADIUS.pill },
  done: { backgroundColor: colors.accent },
  open: { borderWidth: 1.5, borderColor: colors.accent },
  removed: { height: 2, backgroundColor: colors.accent },
}));
