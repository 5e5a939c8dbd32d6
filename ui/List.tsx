import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { LIST_PROPS } from './list-props';

const STAY_PUT = { disabled: true };

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      drawDistance={150}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      {...LIST_PROPS}
      {...props}
    />
  );
}
