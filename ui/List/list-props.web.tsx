import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/**
 * Recycling shuffles rows in the DOM. `reading-order`, with the `reading-flow` that
 * public/index.html gives their parent, keeps Tab and screen readers in the order shown.
 */
function OrderedCell({ index, style, ...rest }: ViewProps & { index: number }): ReactNode {
  const order = { readingOrder: String(index) } as ViewStyle;
  return <View {...rest} {...{ dataSet: { cell: index } }} style={[style, order]} />;
}

export const LIST_PROPS = { CellRendererComponent: OrderedCell, dataSet: { list: '' } };
