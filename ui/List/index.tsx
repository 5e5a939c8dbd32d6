import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { Cell, RowCountContext } from './Cell';

// By default the first screenful is drawn two rows at a time, with a layout after each pair.
const AT_ONCE = { initialDrawBatchSize: 20 };
const STAY_PUT = { disabled: true };

// A browser would take a field's focus at any scroll, even one that a search causes.
const PLATFORM_PROPS = Platform.select<object>({
  web: { dataSet: { list: '' } },
  default: { keyboardDismissMode: 'on-drag', nestedScrollEnabled: true },
});

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const count = props.data?.length ?? 0;
  const rowCount = useRef(count);
  useLayoutEffect(() => void (rowCount.current = count), [count]);
  return (
    <RowCountContext value={rowCount}>
      <FlashList
        drawDistance={120}
        overrideProps={AT_ONCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_PUT}
        CellRendererComponent={Cell}
        {...PLATFORM_PROPS}
        {...props}
      />
    </RowCountContext>
  );
}
