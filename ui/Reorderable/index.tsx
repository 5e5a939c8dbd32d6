import { type ReactNode, useRef } from 'react';
import Sortable from 'react-native-sortables';

import { Cell } from './Cell';
import { useOrder } from './order';
import type { ReorderableProps } from './reorderable';
import { HOLD_TO_LIFT } from '../dragging/hold';

/** A few items, all in view, whose order changes by a drag, a tap or the arrow keys. */
export function Reorderable<Item>(props: ReorderableProps<Item>): ReactNode {
  const { labelOf, renderItem, renderGrip, gap, columns = 1 } = props;
  const [entries, mover] = useOrder(props);
  const travelled = useRef(false);
  return (
    <Sortable.Grid
      data={entries}
      keyExtractor={({ key }) => key}
      columns={columns}
      rowGap={gap}
      columnGap={gap}
      customHandle
      dragActivationDelay={HOLD_TO_LIFT}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => void (travelled.current = false)}
      onOrderChange={() => void (travelled.current = true)}
      // A slow tap lifts the item, and must still do what a tap does.
      onDragEnd={({ key, toIndex }) =>
        travelled.current ? mover.moveTo(key, toIndex) : mover.offerPlaces(key)
      }
      renderItem={({ item: { key, item }, index }) => (
        <Cell
          {...{ item, index, mover, renderItem, renderGrip }}
          itemKey={key}
          label={labelOf(item)}
          Handle={Sortable.Handle}
        />
      )}
    />
  );
}
