import type { View } from 'react-native';

import type { Slot } from '@/planner/check-in/focus';
import type { Task } from '@/planner/tasks/task';

import type { Drag, Point } from './drag';

const CLICK_AFTER_DRAG = 150;

type Rectangle = { x: number; y: number; width: number; height: number };

/** Not `measureInWindow`, which on Android leaves out the status bar that gestures count in. */
function measure(view: View | null, onMeasured: (box: Rectangle) => void): void {
  view?.measure((_x, _y, width, height, x, y) => onMeasured({ x, y, width, height }));
}

type Listeners = {
  onDragged(task: Task | null): void;
  onHover(slot: Slot | null): void;
  onDrop(task: Task, slot: Slot): void;
};

/** Takes the pointer's place, from the top left of the area. */
type Follower = (x: number, y: number) => void;

export type DragTracker = Drag & {
  registerArea(view: View | null): void;
  follow(follower: Follower): void;
};

/** Follows a drag, and works out which slot it is over. */
export function createDragTracker(listeners: Listeners): DragTracker {
  let onMove: Follower | undefined;
  const slotViews = new Map<Slot, View>();
  const rectangles = new Map<Slot, Rectangle>();
  let area: View | null = null;
  let origin = { x: 0, y: 0 };
  let dragged: Task | null = null;
  let clickPending = false;

  function slotAt({ absoluteX: x, absoluteY: y }: Point): Slot | null {
    for (const [slot, box] of rectangles) {
      if (x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height)
        return slot;
    }
    return null;
  }

  function move(at: Point): void {
    // Measured afresh, since the slots may only appear once the drag has begun.
    for (const [slot, view] of slotViews) {
      measure(view, (box) => rectangles.set(slot, box));
    }
    onMove?.(at.absoluteX - origin.x, at.absoluteY - origin.y);
    listeners.onHover(slotAt(at));
  }

  return {
    follow: (follower) => void (onMove = follower),
    registerArea: (view) => void (area = view),
    registerSlot: (slot, view) => void (view ? slotViews.set(slot, view) : slotViews.delete(slot)),
    wasDragged: () => dragged !== null || clickPending,
    move,
    start(task, at) {
      dragged = task;
      rectangles.clear();
      measure(area, (box) => {
        origin = box;
        if (dragged) move(at);
      });
      listeners.onDragged(task);
    },
    end(at) {
      const slot = at && slotAt(at);
      if (dragged && slot) listeners.onDrop(dragged, slot);
      dragged = null;
      clickPending = true;
      setTimeout(() => (clickPending = false), CLICK_AFTER_DRAG);
      listeners.onDragged(null);
      listeners.onHover(null);
    },
  };
}
