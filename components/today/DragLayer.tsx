import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { dayCommands, useCommands } from '@/context/commands';
import { lightTap } from '@/device/haptics';
import type { Slot } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import { displayTitle } from '@/planner/tasks/task';
import { onEscape } from '@/ui/dragging';
import { FILL } from '@/ui/theme/shapes';

import { DragContext, HoveredSlotContext } from './drag';
import { createDragTracker, type Lifted } from './drag-tracker';
import { Ghost } from './Ghost';
import { SlotTray } from './SlotTray';

type Props = { date: PlannerDay; withTray: boolean; children: ReactNode };

/** Lets a task be dragged from the list onto a slot. */
export function DragLayer({ date, withTray, children }: Props): ReactNode {
  const { perform } = useCommands();
  const [lifted, setLifted] = useState<Lifted | null>(null);
  const [hovered, setHovered] = useState<Slot | null>(null);
  const [drag] = useState(() =>
    createDragTracker({
      onLifted: setLifted,
      onHover: setHovered,
      onDrop(task, slot) {
        lightTap();
        void perform(dayCommands.swap({ date, slot }, task.id));
      },
    }),
  );
  useEffect(() => onEscape(drag.cancel), [drag]);
  return (
    <DragContext value={drag}>
      <HoveredSlotContext value={hovered}>
        <View ref={(view) => drag.registerArea(view)} collapsable={false} style={FILL}>
          {children}
          {lifted && withTray && <SlotTray date={date} edge={lifted.farEdge} />}
          {lifted && <Ghost title={displayTitle(lifted.task)} follow={drag.follow} />}
        </View>
      </HoveredSlotContext>
    </DragContext>
  );
}
