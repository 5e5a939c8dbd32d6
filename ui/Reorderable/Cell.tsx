import { type ComponentType, memo, type ReactNode } from 'react';

import { Grip } from './Grip';
import type { Mover } from './order';
import type { ReorderableProps } from './reorderable';

export type HandleProps = { itemKey: string; mover: Mover; children: ReactNode };

type Props<Item> = Pick<ReorderableProps<Item>, 'renderItem' | 'renderGrip'> & {
  item: Item;
  itemKey: string;
  index: number;
  label: string;
  mover: Mover;
  /** Makes the grip inside it start a drag. */
  Handle: ComponentType<HandleProps>;
};

function UnmemoizedCell<Item>(props: Props<Item>): ReactNode {
  const { item, itemKey, index, label, mover, Handle, renderItem, renderGrip } = props;
  const handle = (
    <Handle itemKey={itemKey} mover={mover}>
      <Grip itemKey={itemKey} label={label} mover={mover}>
        {renderGrip?.(index)}
      </Grip>
    </Handle>
  );
  return renderItem(item, index, handle);
}

/** One item with its grip. A change to another item does not draw it again. */
export const Cell = memo(UnmemoizedCell) as typeof UnmemoizedCell;
