import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

type Side = 'first' | 'second';

type Props = { first: ReactNode; second: ReactNode; wider: Side | null };

/** Two fields on one line. While one needs the width, the other is cut down to its icon. */
export function FieldPair({ first, second, wider }: Props): ReactNode {
  // A tap on the icon opens that field instead.
  const [lastFocused, setLastFocused] = useState<Side | null>(null);
  const open = wider && (lastFocused ?? wider);
  const half = (side: Side, field: ReactNode): ReactNode => {
    const folded = open !== null && open !== side;
    return (
      <View onFocus={() => setLastFocused(side)} style={folded ? styles.folded : styles.open}>
        <View style={folded && styles.behind}>{field}</View>
      </View>
    );
  };
  return (
    <View style={styles.pair}>
      {half('first', first)}
      {second && half('second', second)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  open: { flex: 1 },
  folded: { width: 46, overflow: 'hidden', borderRadius: RADIUS.field },
  behind: { width: scaled(240) },
});
