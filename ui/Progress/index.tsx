import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

export function Progress({ step, steps }: { step: number; steps: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${steps}`}
      aria-valuemin={0}
      aria-valuemax={steps}
      aria-valuenow={step}
      style={styles.bar}
    >
      {Array.from({ length: steps }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 10 },
  segment: { flex: 1, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
