import { createContext, useContext } from 'react';
import type { View } from 'react-native';

import type { Slot } from '@/planner/check-in/focus';
import type { Task } from '@/planner/tasks/task';

export type Point = { absoluteX: number; absoluteY: number };

/** What rows and slots tell the `DragLayer` above them. */
export type Drag = {
  /** A drag that `mayBeFlick` has to come to rest on its slot. */
  start(task: Task, at: Point, mayBeFlick: boolean): void;
  move(at: Point): void;
  /** `at` is null when the drag was cancelled. */
  end(at: Point | null): void;
  /** True during a drag and just after it, when a browser still sends the row a click. */
  wasDragged(): boolean;
  /** For a `ref`. */
  registerSlot(slot: Slot, view: Pick<View, 'measure'> | null): () => void;
};

export const DragContext = createContext<Drag | null>(null);
export const HoveredSlotContext = createContext<Slot | null>(null);

export function useDrag(): Drag {
  const drag = useContext(DragContext);
  if (!drag) throw new Error('useDrag needs a DragLayer above it.');
  return drag;
}
