import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { dayCommands, useCommands } from '@/context/commands';
import { lightTap } from '@/device/haptics';
import type { Slot } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { DragContext, HoveredSlotContext } from './drag';
import { createDragTracker } from './drag-tracker';
import { Ghost } from './Ghost';

type Props = {
  date: PlannerDay;
  /** Shown during a drag, where the cards themselves may have scrolled away. */
  tray: ReactNode;
  children: ReactNode;
};

/** Lets a task be dragged from the list onto a slot. */
export function DragLayer({ date, tray, children }: Props): ReactNode {
  const styles = useStyles();
  const { perform } = useCommands();
  const [dragged, setDragged] = useState<Task | null>(null);
  const [hovered, setHovered] = useState<Slot | null>(null);
  const [drag] = useState(() =>
    createDragTracker({
      onDragged: setDragged,
      onHover: setHovered,
      onDrop(task, slot) {
        lightTap();
        void perform(dayCommands.swap({ date, slot }, task.id));
      },
    }),
  );
  return (
    <DragContext value={drag}>
      <HoveredSlotContext value={hovered}>
        <View ref={(view) => drag.registerArea(view)} collapsable={false} style={styles.area}>
          {children}
          {dragged && tray && <View style={styles.tray}>{tray}</View>}
          {dragged && <Ghost title={displayTitle(dragged)} follow={drag.follow} />}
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
}));
