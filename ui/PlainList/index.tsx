import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, Keyboard, useWindowDimensions } from 'react-native';

import { scaled } from '../theme/type-size';

type Props<Item> = FlatListProps<Item> & {
  /** A usual row's height, at the usual text size. */
  rowHeight: number;
  ref?: Ref<FlatList<Item>>;
};

/**
 * For a list that is opened more often than it is scrolled far. It draws its first screenful in one
 * pass, where `List` measures first in order to reuse its rows.
 */
export function PlainList<Item>({ rowHeight, ...props }: Props<Item>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      initialNumToRender={Math.ceil(height / scaled(rowHeight))}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}
