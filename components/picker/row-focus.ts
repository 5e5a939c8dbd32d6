import { type RefObject, useState } from 'react';
import type { TextInput, View } from 'react-native';

export type RowFocus = {
  focusRow(index: number, direction: 1 | -1): void;
  registerRow(index: number, view: View | null): void;
};

/** Lets the arrow keys move between the rows, and back up to the search field. */
export function useRowFocus(search: RefObject<TextInput | null>): RowFocus {
  const [views] = useState(() => new Map<number, View>());
  return {
    registerRow: (index, view) => void (view ? views.set(index, view) : views.delete(index)),
    focusRow(from, direction) {
      // Rows that only hold their place have nothing to focus.
      const ahead = [...views.keys()].filter((index) => (index - from) * direction >= 0);
      const nearest = direction === 1 ? Math.min(...ahead) : Math.max(...ahead);
      (views.get(nearest) ?? (direction === -1 ? search.current : null))?.focus();
    },
  };
}
