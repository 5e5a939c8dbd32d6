import type { ReactNode } from 'react';

export type ReorderableProps<Item> = {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  /** Names the item's grip, and its place among those on offer. */
  labelOf(item: Item): string;
  /** `handle` is the item's grip. Leave it out, and the item only makes way for others. */
  renderItem(item: Item, index: number, handle: ReactNode): ReactNode;
  /** Where this returns a promise, the new order shows until that settles. */
  onMove(from: number, to: number): unknown;
  gap: number;
};

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const next = [...items];
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
}
