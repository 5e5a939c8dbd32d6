import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

type Props = { first: ReactNode; second: ReactNode; wider: 'first' | 'second' | null };

/** Two fields on one line. While one needs the width, the other is cut down to its icon. */
export function FieldPair({ first, second, wider }: Props): ReactNode {
  const half = (field: ReactNode, folded: boolean): ReactNode => (
    <View style={folded ? styles.folded : styles.open}>
      <View style={folded && styles.behind}>{field}</View>
    </View>
  );
  return (
    <View style={styles.pair}>
      {half(first, wider === 'second')}
      {second && half(second, wider === 'first')}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  open: { flex: 1 },
  folded: { width: 46, overflow: 'hidden', borderRadius: RADIUS.field },
  behind: { width: scaled(240) },
});
