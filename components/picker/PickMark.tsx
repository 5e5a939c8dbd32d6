import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CENTERED } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

/** It grows with the text only as far as its number needs. */
export const MARK_SIZE = Math.max(26, scaled(18));

/** A plus that becomes its slot's number. It is square, since a circle always means "complete". */
export function PickMark({ slot, empty }: { slot: number; empty?: boolean }): ReactNode {
  const styles = useStyles();
  if (slot === 0) return <Icon name="plus" size={MARK_SIZE} weight={1.3} />;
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
  mark: { ...CENTERED, width: MARK_SIZE, height: MARK_SIZE, borderRadius: 9 },
  filled: { backgroundColor: colors.primary },
}));
