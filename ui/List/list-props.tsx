import type { FlashListProps } from '@shopify/flash-list';

export const LIST_PROPS: Pick<
  FlashListProps<unknown>,
  'keyboardDismissMode' | 'nestedScrollEnabled' | 'CellRendererComponent'
> = {
  keyboardDismissMode: 'on-drag',
  nestedScrollEnabled: true,
};
