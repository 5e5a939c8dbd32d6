import type { CSSProperties, ReactNode } from 'react';

import { Cell, type HandleProps } from './Cell';
import { useOrder } from './order';
import { followPointer, handleRef } from './pointer-drag.web';
import type { ReorderableProps } from './reorderable';

const HANDLE: CSSProperties = { display: 'flex', flexShrink: 0, touchAction: 'manipulation' };

function Handle({ itemKey, mover, children }: HandleProps): ReactNode {
  return (
    <div
      ref={handleRef}
      onPointerDown={({ nativeEvent, currentTarget }) =>
        followPointer(nativeEvent, currentTarget, (to) => mover.moveTo(itemKey, to))
      }
      style={HANDLE}
    >
      {children}
    </div>
  );
}

/** In a browser, react-native-sortables would make the first paint wait for Reanimated to load. */
export function Reorderable<Item>(props: ReorderableProps<Item>): ReactNode {
  const { labelOf, renderItem, renderGrip, gap, columns = 1 } = props;
  const [entries, mover] = useOrder(props);
  return (
    <div
      style={{ display: 'grid', gap, gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` }}
    >
      {entries.map(({ key, item }, index) => (
        <div key={key} data-reorderable="" style={CELL}>
          <Cell
            {...{ item, index, mover, renderItem, renderGrip, Handle }}
            itemKey={key}
            label={labelOf(item)}
          />
        </div>
      ))}
    </div>
  );
}

const CELL: CSSProperties = { display: 'flex', flexDirection: 'column', position: 'relative' };
