import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A colour that belongs to the user's data, such as a calendar's. */
export function Dot({ color }: { color: string }): ReactNode {
  return <View style={{ width: 10, height: 10, borderRadius: 5, backgroundColor: color }} />;
}
