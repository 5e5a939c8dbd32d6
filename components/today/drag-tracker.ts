import type { View } from 'react-native';

import type { Slot } from '@/planner/check-in/focus';
import type { Task } from '@/planner/tasks/task';

import type { Drag, Point } from './drag';

const CLICK_AFTER_DRAG = 150;
/** A slot takes a drop only this far from where the drag began. */
const LEAST_TRAVEL = 40;
/** A finger that stays this near to one spot for this long has arrived. A flick never does. */
const REST = { reach: 24, milliseconds: 100 };

type Box = { x: number; y: number; width: number; height: number };
type Measurable = Pick<View, 'measure'>;

/** Not `measureInWindow`, which on Android leaves out the status bar that gestures count in. */
function measure(view: Measurable | null, onMeasured: (box: Box) => void): void {
  view?.measure((_x, _y, width, height, x, y) => onMeasured({ x, y, width, height }));
}

function contains(box: Box, { absoluteX: x, absoluteY: y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.absoluteX - b.absoluteX, a.absoluteY - b.absoluteY);
}

export type Edge = 'top' | 'bottom';

/** `farEdge` is the end of the area that the finger is further from. */
export type Lifted = { task: Task; farEdge: Edge };

type Listeners = {
  onLifted(lifted: Lifted | null): void;
  onHover(slot: Slot | null): void;
  onDrop(task: Task, slot: Slot): void;
};

/** Takes the pointer's place, from the top left of the area. */
type Follower = (x: number, y: number) => void;

export type DragTracker = Drag & {
  registerArea(view: Measurable | null): void;
  follow(follower: Follower): void;
  /** Puts the task down where it was. The pointer's release then does nothing. */
  cancel(): void;
};

type ActiveDrag = {
  task: Task;
  from: Point;
  at: Point;
  mayBeFlick: boolean;
  restingAt: Point;
  restingSince: number;
  /** What is in view. A card that has scrolled out of it still has a box. */
  area?: Box;
  boxes: Map<Slot, Box>;
  /** Slots that the pointer has been outside of, and so can travel to. */
  approached: Set<Slot>;
};

function slotUnder({ from, at, area, boxes, approached }: ActiveDrag): Slot | null {
  if (!area || !contains(area, at) || distance(from, at) < LEAST_TRAVEL) return null;
  return [...boxes].find(([slot, box]) => approached.has(slot) && contains(box, at))?.[0] ?? null;
}

/** Follows a drag, and works out which slot it is over. */
export function createDragTracker(listeners: Listeners): DragTracker {
  const slotViews = new Map<Measurable, Slot>();
  let areaView: Measurable | null = null;
  let onMove: Follower | undefined;
  let active: ActiveDrag | null = null;
  let swallowsClick = false;

  function show(): void {
    if (!active?.area) return;
    onMove?.(active.at.absoluteX - active.area.x, active.at.absoluteY - active.area.y);
    listeners.onHover(slotUnder(active));
  }

  function move(at: Point): void {
    if (!active) return;
    const { from, boxes, approached } = active;
    active.at = at;
    if (distance(active.restingAt, at) > REST.reach) {
      active.restingAt = at;
      active.restingSince = performance.now();
    }
    // Measured afresh, since the slots may only appear once the drag has begun.
    for (const [view, slot] of slotViews) {
      measure(view, (box) => {
        boxes.set(slot, box);
        if (!contains(box, from) || !contains(box, at)) approached.add(slot);
        show();
      });
    }
    show();
  }

  function cancel(): void {
    active = null;
    listeners.onLifted(null);
    listeners.onHover(null);
  }

  return {
    registerArea: (view) => void (areaView = view),
    registerSlot(slot, view) {
      if (view) slotViews.set(view, slot);
      return () => void (view && slotViews.delete(view));
    },
    follow(follower) {
      onMove = follower;
      show();
    },
    wasDragged: () => swallowsClick,
    move,
    cancel,
    start(task, at, mayBeFlick) {
      const resting = { restingAt: at, restingSince: performance.now() };
      const slots = { boxes: new Map<Slot, Box>(), approached: new Set<Slot>() };
      const begun: ActiveDrag = { task, from: at, at, mayBeFlick, ...resting, ...slots };
      active = begun;
      swallowsClick = true;
      measure(areaView, (area) => {
        if (active !== begun) return;
        begun.area = area;
        const farEdge = at.absoluteY < area.y + area.height / 2 ? 'bottom' : 'top';
        listeners.onLifted({ task, farEdge });
        move(begun.at);
      });
    },
    end(at) {
      if (active && at) {
        move(at);
        const slot = slotUnder(active);
        const rested = performance.now() - active.restingSince >= REST.milliseconds;
        if (slot && (rested || !active.mayBeFlick)) listeners.onDrop(active.task, slot);
      }
      cancel();
      setTimeout(() => (swallowsClick = active !== null), CLICK_AFTER_DRAG);
    },
  };
}
