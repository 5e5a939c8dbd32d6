import { useEffect, useRef, useState } from 'react';

import { onEscape } from '../dragging';

type Drop = { key: string; fromIndex: number; toIndex: number };

type Drag = {
  /** The grid's key. sortables cannot take a drag back, so a cancelled one starts a new grid. */
  cancels: number;
  onFingerDown(): void;
  onFingerUp(): void;
  onDragMove(): void;
  onDragEnd(drop: Drop): void;
  onSettled(): void;
};

/**
 * sortables ends a drag alike whether the finger lifted or the system took the touch. Only one
 * with a lifted finger is a drop, and the two reports can come in either order.
 */
export function useDrag(onDrop: (key: string, to: number) => void): Drag {
  const [cancels, setCancels] = useState(0);
  const touch = useRef<{ moving?: boolean; released?: boolean; drop?: Drop }>({});

  useEffect(
    () =>
      onEscape(() => {
        if (!touch.current.moving) return false;
        touch.current = {};
        setCancels((count) => count + 1);
        return true;
      }),
    [],
  );

  function dropIfReleased(): void {
    const { released, drop } = touch.current;
    if (!released || !drop) return;
    touch.current = {};
    onDrop(drop.key, drop.toIndex);
  }

  return {
    cancels,
    onFingerDown: () => void (touch.current.released = false),
    onFingerUp() {
      touch.current.released = true;
      dropIfReleased();
    },
    onDragMove: () => void (touch.current.moving = true),
    onDragEnd(drop) {
      touch.current.moving = false;
      if (drop.fromIndex !== drop.toIndex) touch.current.drop = drop;
      dropIfReleased();
    },
    onSettled() {
      if (!touch.current.drop) return;
      touch.current = {};
      setCancels((count) => count + 1);
    },
  };
}
