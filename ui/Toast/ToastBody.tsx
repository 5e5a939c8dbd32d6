import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { announceAlert } from '../announce';
import { Button } from '../Button';
import { Text } from '../Text';
import { useBreakpoints } from '../theme/breakpoints';
import { RADIUS, ROW, SHEET_WIDTH } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import { makeRoom, useToastState, USUAL_HEIGHT } from './toast-state';

export function ToastBody(): ReactNode {
  const styles = useStyles();
  const { tight, short } = useBreakpoints();
  const toast = useToastState((state) => state.toast);
  useEffect(() => void (toast && announceAlert(toast.text)), [toast]);
  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View
      testID="toast"
      onLayout={({ nativeEvent }) => makeRoom(nativeEvent.layout.height)}
      style={styles.place}
    >
      <View style={styles.box}>
        <Text
          kind={tight || short ? 'caption' : 'body'}
          numberOfLines={tight ? 3 : 4}
          style={styles.text}
        >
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
    minHeight: USUAL_HEIGHT - 12,
    padding: 4,
    paddingLeft: 16,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
