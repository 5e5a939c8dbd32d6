import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CENTERED, RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

export type Point = { icon: IconName; text: string };

export function PanelPoints({ points }: { points: readonly Point[] }): ReactNode {
  const styles = useStyles();
  const { wide } = useBreakpoints();
  return (
    <Card>
      {points.map(({ icon, text }) => (
        <View key={icon} style={styles.point}>
          <View style={styles.badge}>
            <Icon name={icon} size={24} />
          </View>
          <Text kind={wide ? 'lead' : 'body'} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  point: { ...ROW, gap: 16 },
  badge: {
    ...CENTERED,
    width: 48,
    height: 48,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fillHover,
  },
  text: { flex: 1 },
}));
