import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';

import { hasKeysAtHand } from '@/device/keyboard';
import { holdScroll } from '@/ui/dragging';
import { HOLD_TO_LIFT } from '@/ui/dragging/hold';
import { Icon } from '@/ui/Icon';
import { CENTERED, TARGET } from '@/ui/theme/shapes';

import { TaskListRow, type TaskListRowProps } from '../tasks/TaskListRow';
import { useDrag } from './drag';

/** How far a touch goes sideways before it is a drag, or up or down before it is a scroll. */
const SLOP = 12;

/** Drags sideways from anywhere, and in any direction once its grip is held. The rest scrolls. */
export const DraggableRow = memo(function DraggableRow(row: TaskListRowProps): ReactNode {
  const { task } = row;
  const drag = useDrag();
  const pan = (held: boolean): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .enabled(!row.gone)
      .onStart((event) => drag.start(task, event, !held && event.pointerType !== PointerType.MOUSE))
      .onUpdate((event) => drag.move(event))
      .onEnd((event, completed) => drag.end(completed ? event : null));

  // Nobody scrolls by dragging with a mouse.
  const byGrip = hasKeysAtHand()
    ? pan(false).minDistance(SLOP)
    : pan(true).activateAfterLongPress(HOLD_TO_LIFT);

  const gesture = Gesture.Race(
    byGrip.hitSlop({ right: 0, width: TARGET }),
    pan(false).activeOffsetX([-SLOP, SLOP]),
  );
  // "Move to Focus 4" in the task's form does the same without a pointer.
  const grip = (
    <View
      aria-hidden
      testID="grip"
      ref={(view) => holdScroll(view, drag.wasDragged)}
      style={styles.grip}
    >
      <Icon name="grip" size={18} weight={2.4} tone="quiet" />
    </View>
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <TaskListRow {...row} wasDragged={drag.wasDragged} after={grip} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ grip: { ...CENTERED, width: TARGET, height: TARGET } });
