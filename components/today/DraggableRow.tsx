import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Task } from '@/planner/tasks/task';
import { Icon } from '@/ui/Icon';

import { useDrag } from './drag';
import { useRowStyles } from '../tasks/row-styles';
import { TaskListRow } from '../tasks/TaskListRow';

/** How far a touch goes sideways before it is a drag, or up or down before it is a scroll. */
const SLOP = 12;

/** Drags by its grip in any direction, and from anywhere sideways, so the list still scrolls. */
export const DraggableRow = memo(function DraggableRow({ task }: { task: Task }): ReactNode {
  const styles = useRowStyles();
  const drag = useDrag();
  const pan = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart((event) => drag.start(task, event))
      .onUpdate((event) => drag.move(event))
      .onEnd((event, completed) => drag.end(completed ? event : null));

  const grip = (
    <GestureDetector gesture={pan().minDistance(2)}>
      {/* "Move to Focus 4" in the task's form does the same without a pointer. */}
      <View aria-hidden testID="grip" collapsable={false} style={styles.side}>
        <Icon name="grip" weight={2.4} />
      </View>
    </GestureDetector>
  );
  return (
    <GestureDetector gesture={pan().activeOffsetX([-SLOP, SLOP])} touchAction="pan-y">
      <View collapsable={false}>
        <TaskListRow task={task} wasDragged={drag.wasDragged} after={grip} />
      </View>
    </GestureDetector>
  );
});
