import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { announceAlert } from '../announce';
import { Button } from '../Button';
import { Text } from '../Text';
import { RADIUS, ROW, SHEET_WIDTH, TARGET } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

export type ToastAction = { label: string; onPress(): void };

type Props = { text: string; action?: ToastAction; onHeight(height: number): void };

export function ToastBody({ text, action, onHeight }: Props): ReactNode {
  const styles = useStyles();
  useEffect(() => announceAlert(text), [text]);
  useEffect(() => () => onHeight(0), [onHeight]);
  return (
    <View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)} style={styles.place}>
      <View style={styles.box}>
        <Text numberOfLines={4} style={styles.text}>
          {text}
        </Text>
        {action && <Button text={action.label} surface="primary" onPress={action.onPress} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { width: '100%', maxWidth: SHEET_WIDTH, marginHorizontal: 'auto', padding: 6 },
  box: {
    ...ROW,
    gap: 10,
    minHeight: TARGET + 10,
    padding: 4,
    paddingLeft: 16,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
