import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import type { Slot } from '@/planner/check-in/focus';
import { RADIUS } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { HoveredSlotContext, useDrag } from './drag';

type Props = { slot: Slot; accepts: boolean; look?: 'empty' | 'settled'; children: ReactNode };

/** A slot's card, which lights up under a dragged task. */
export function DropTarget({ slot, accepts, look, children }: Props): ReactNode {
  const styles = useStyles();
  const drag = useDrag();
  const hovered = useContext(HoveredSlotContext) === slot && accepts;
  return (
    <View
      ref={accepts ? (view) => drag.registerSlot(slot, view) : undefined}
      collapsable={false}
      style={[styles.card, look && styles[look], hovered && styles.hovered]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.page },
  settled: { backgroundColor: colors.page },
  hovered: { borderColor: colors.accent, backgroundColor: colors.fillHover },
}));
