import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { announceAlert } from '../announce';
import { Button } from '../Button';
import { Text } from '../Text';
import { RADIUS, ROW } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

type Props = { text: string; tone?: 'accent' | 'danger'; centered?: boolean };

/** A line that has just appeared, and that a screen reader should say. */
export function Notice({ text, tone = 'accent', centered }: Props): ReactNode {
  const styles = useStyles();
  useEffect(() => announceAlert(text), [text]);
  return (
    <Text role="alert" kind="caption" tone={tone} style={centered && styles.centered}>
      {text}
    </Text>
  );
}

export function Failure({ text, onRetry }: { text: string; onRetry?(): void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.failure}>
      <View style={styles.message}>
        <Notice text={text} tone="danger" />
      </View>
      {onRetry && <Button text="Retry" surface="danger" onPress={onRetry} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  centered: { textAlign: 'center' },
  failure: {
    ...ROW,
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerFill,
  },
  message: { flex: 1, minWidth: 140 },
}));
