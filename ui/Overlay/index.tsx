import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { GestureRoot } from '../GestureRoot';
import { guardSpot } from '../TapGuard';
import { themedStyles } from '../theme/ThemeProvider';

type Props = { label: string; onClose(): void; children: ReactNode };

/** Covers the app, keeps the focus, and closes on Escape, Android's Back or a tap outside. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A Modal is its own window on Android, and needs its own root for gestures. */}
      <GestureRoot style={styles.window}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => {
            guardSpot(nativeEvent);
            onClose();
          }}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        {children}
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
