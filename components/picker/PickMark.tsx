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
  const filled = slot > 0 && !empty;

  return (
    <View aria-hidden style={[styles.mark, filled && styles.filled]}>
      {slot > 0 ? (
        <Text kind="captionStrong" tone={filled ? 'onPrimary' : 'accent'}>
          {slot}
        </Text>
      ) : (
        <Icon name="plus" size={scaled(20)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { ...CENTERED, width: scaled(26), height: scaled(26), borderRadius: 9 },
  filled: { backgroundColor: colors.primary },
}));
