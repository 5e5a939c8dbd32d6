import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFocus } from '@/context/queries';
import { cardTitle } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import { Text } from '@/ui/Text';
import { FILL, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import type { Edge } from './drag-tracker';
import { DropTarget } from './DropTarget';

/** The four slots in little room, to drop a task on while the cards are scrolled away. */
export function SlotTray({ date, edge }: { date: PlannerDay; edge: Edge }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="tray" style={[styles.tray, styles[edge]]}>
      {useFocus(date)?.map((card) => (
        <DropTarget key={card.slot} slot={card.slot} accepts>
          <View style={styles.slot}>
            <Text kind="strong" tone="accent">
              {card.slot}
            </Text>
            <Text numberOfLines={1} style={FILL}>
              {cardTitle(card)}
            </Text>
          </View>
        </DropTarget>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: 6,
    padding: 12,
    borderColor: colors.borderStrong,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
  top: { top: 0, borderBottomWidth: 1 },
  bottom: { bottom: 0, borderTopWidth: 1 },
  slot: { ...ROW, gap: 12, minHeight: TARGET, paddingHorizontal: 16 },
}));
