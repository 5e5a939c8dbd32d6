import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { CENTERED, RADIUS } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import { scaled } from '../theme/type-size';

type Props = {
  checked: boolean;
  /** Shown in place of the tick. */
  number?: number;
  large?: boolean;
};

/** The round mark alone: the row or button around it is the checkbox. */
export function CheckMark({ checked, number, large }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, large && styles.large, checked && styles.checked]}>
      {number ? (
        <Text kind="captionStrong" tone={checked ? 'onPrimary' : 'accent'}>
          {number}
        </Text>
      ) : (
        checked && <Icon name="check" size={scaled(17)} tone="onPrimary" weight={2.6} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    ...CENTERED,
    width: scaled(25),
    height: scaled(25),
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  large: { minWidth: 32, minHeight: 32 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
