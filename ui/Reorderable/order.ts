import { useState } from 'react';

import { announce } from '../announce';
import { moved, type ReorderableProps } from './reorderable';

type Entry<Item> = { key: string; label: string; item: Item };

/** The items in the order to show, and the way to move one. */
export function useOrder<Item>(
  props: ReorderableProps<Item>,
): [Entry<Item>[], (key: string, to: number) => void] {
  const { items, keyOf, labelOf, onMove } = props;
  const [awaited, setAwaited] = useState<readonly string[] | null>(null);
  const given = items.map((item, index) => ({
    key: keyOf(item, index),
    label: labelOf(item),
    item,
  }));
  const entries = awaited
    ? [...given].sort((a, b) => awaited.indexOf(a.key) - awaited.indexOf(b.key))
    : given;

  function move(key: string, to: number): void {
    const from = entries.findIndex((entry) => entry.key === key);
    const entry = entries[from];
    if (!entry || !entries[to] || from === to) return;
    const result = onMove(from, to);
    announce(`${entry.label} is now ${to + 1} of ${entries.length}.`);
    if (!(result instanceof Promise)) return;
    const keys = moved(entries, from, to).map((each) => each.key);
    setAwaited(keys);
    void result.finally(() => setAwaited((shown) => (shown === keys ? null : shown)));
  }

  return [entries, move];
}
