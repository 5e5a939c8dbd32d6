import { createContext, type ReactNode, type RefObject, useContext } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export const RowCountContext = createContext<RefObject<number>>({ current: 0 });

export function Cell({
  index,
  style,
  onLayout,
  ...rest
}: ViewProps & { index: number }): ReactNode {
  const rowCount = useContext(RowCountContext);
  // Recycling shuffles a browser's rows. This, with the `reading-flow` that public/index.html
  // gives their parent, keeps Tab and screen readers in the order shown.
  const order = { readingOrder: String(index) } as ViewStyle;
  return (
    <View
      {...rest}
      {...{ dataSet: { cell: index } }}
      // FlashList throws if a row reports its layout after the list has shrunk past it.
      onLayout={(event) => index < rowCount.current && onLayout?.(event)}
      style={[style, order]}
    />
  );
}
