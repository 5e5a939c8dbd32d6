import { useLayoutEffect, useRef, useState } from 'react';

import { announce } from '../announce';
import { Places } from './Places';
import { moved, type ReorderableProps } from './reorderable';
import { useSheets } from '../Sheet/SheetHost';

export type Entry<Item> = { key: string; item: Item };

/** By key, since an item may have moved by the time that a drag or a sheet ends. */
export type Mover = {
  moveTo(key: string, to: number): void;
  moveBy(key: string, step: number): void;
  offerPlaces(key: string): void;
};

/** The items in the order to show, and the ways to change it. `mover` keeps its identity. */
export function useOrder<Item>(props: ReorderableProps<Item>): [Entry<Item>[], Mover] {
  const { items, keyOf } = props;
  const sheets = useSheets();
  const [awaited, setAwaited] = useState<readonly string[] | null>(null);
  const given = items.map((item, index) => ({ key: keyOf(item, index), item }));
  const entries = awaited
    ? [...given].sort((a, b) => awaited.indexOf(a.key) - awaited.indexOf(b.key))
    : given;

  const latest = useRef({ props, entries });
  useLayoutEffect(() => void (latest.current = { props, entries }));

  const [mover] = useState((): Mover => {
    const indexOf = (key: string): number =>
      latest.current.entries.findIndex((entry) => entry.key === key);

    function moveTo(key: string, to: number): void {
      const now = latest.current;
      const from = indexOf(key);
      const entry = now.entries[from];
      if (!entry || !now.entries[to] || from === to) return;
      const result = now.props.onMove(from, to);
      announce(`${now.props.labelOf(entry.item)} is now ${to + 1} of ${now.entries.length}.`);
      if (!(result instanceof Promise)) return;
      const keys = moved(now.entries, from, to).map((each) => each.key);
      setAwaited(keys);
      void result.finally(() => setAwaited((shown) => (shown === keys ? null : shown)));
    }

    return {
      moveTo,
      moveBy: (key, step) => moveTo(key, indexOf(key) + step),
      offerPlaces(key) {
        const now = latest.current;
        const labels = now.entries.map(({ item }) => now.props.labelOf(item));
        sheets.open(
          <Places labels={labels} from={indexOf(key)} onPick={(to) => moveTo(key, to)} />,
        );
      },
    };
  });
  return [entries, mover];
}
