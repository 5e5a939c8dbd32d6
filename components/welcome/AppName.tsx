import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CENTERED, RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

/** The app's mark, as on its icon, and its name. */
export function AppName(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.mark}>
        <Icon name="sunrise" size={32} tone="onPrimary" />
      </View>
      <Text kind="heading" style={styles.name}>
        Mindful Daily Planner
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...ROW, gap: 12 },
  mark: {
    ...CENTERED,
    width: 44,
    height: 44,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.primary,
  },
  name: { flex: 1 },
}));
