import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

// Takes a browser's covered screen out of Tab's way, without restyling all that is in it as
// `visibility` would. A device ignores it, and needs none.
const COVERED = { flex: 1, contentVisibility: 'hidden' } as ViewStyle;
const ON_TOP = { flex: 1 };

/**
 * A screen under the top one must keep its layout. Left to itself the stack gives it
 * `display: none`, and FlashList, finding every row 0 high, then draws all 2,000.
 */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? ON_TOP : COVERED}>{children}</View>;
}
