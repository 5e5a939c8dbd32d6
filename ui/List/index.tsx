import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { LIST_PROPS } from './list-props';

// By default the first screenful is drawn two rows at a time, with a layout after each pair.
const AT_ONCE = { initialDrawBatchSize: 20 };
const STAY_PUT = { disabled: true };

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      drawDistance={120}
      overrideProps={AT_ONCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      {...LIST_PROPS}
      {...props}
    />
  );
}
