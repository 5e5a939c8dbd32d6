import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CENTERED } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

/** A plus that becomes its slot's number. It is square, since a circle always means "complete". */
export function PickMark({ slot, empty }: { slot: number; empty?: boolean }): ReactNode {
  const styles = useStyles();
  if (slot === 0) return <Icon name="plus" size={scaled(26)} weight={1.3} />;
  const filled = !empty;

  return (
    <View aria-hidden style={[styles.mark, filled && styles.filled]}>
      <Text kind="captionStrong" tone={filled ? 'onPrimary' : 'accent'}>
        {slot}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { ...CENTERED, width: scaled(26), height: scaled(26), borderRadius: 9 },
  filled: { backgroundColor: colors.primary },
}));
