import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { attempt } from '@/context/failure';
import { useTaskActions } from '@/context/task-actions';
import { lightTap } from '@/device/haptics';
import type { LocalDate } from '@/planner/day';
import type { Slot } from '@/planner/focus';
import { displayTitle, type Task } from '@/planner/task';
import { announce } from '@/ui/announce';
import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { DragContext, HoveredSlotContext } from './drag';
import { createDragTracker } from './drag-tracker';

const GHOST_WIDTH = 240;

type Props = {
  date: LocalDate;
  /** Shown during a drag, where the cards themselves may have scrolled away. */
  tray: ReactNode;
  children: ReactNode;
};

/** Lets a task be dragged from the list onto a slot. */
export function DragLayer({ date, tray, children }: Props): ReactNode {
  const styles = useStyles();
  const actions = useTaskActions();
  const [dragged, setDragged] = useState<Task | null>(null);
  const [hovered, setHovered] = useState<Slot | null>(null);
  const pointer = useSharedValue({ x: -GHOST_WIDTH, y: 0 });
  const [drag] = useState(() =>
    createDragTracker({
      onDragged: setDragged,
      onHover: setHovered,
      onMove: (x, y) => pointer.set({ x, y }),
      async onDrop(task, slot) {
        lightTap();
        if (await attempt(() => actions.change(task.id, {}, { date, slot }))) {
          announce(`Slot ${slot}: ${displayTitle(task)}`);
        }
      },
    }),
  );
  const following = useAnimatedStyle(() => ({
    // Above the finger, which would hide it.
    transform: [
      { translateX: pointer.get().x - GHOST_WIDTH / 2 },
      { translateY: pointer.get().y - 56 },
    ],
  }));

  return (
    <DragContext value={drag}>
      <HoveredSlotContext value={hovered}>
        <View ref={(view) => drag.registerArea(view)} collapsable={false} style={styles.area}>
          {children}
          {dragged && tray && <View style={styles.tray}>{tray}</View>}
          {dragged && (
            <Animated.View aria-hidden style={[styles.ghost, following]}>
              <Text kind="strong" tone="onPrimary" numberOfLines={1}>
                {displayTitle(dragged)}
              </Text>
            </Animated.View>
          )}
        </View>
      </HoveredSlotContext>
    </DragContext>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { flex: 1 },
  tray: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: 12,
    borderBottomWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
  ghost: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: GHOST_WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
