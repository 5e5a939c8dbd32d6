import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { ShownContext, WAITS_FOR_WINDOW } from './auto-focus';
import { GestureRoot } from '../GestureRoot';
import { acceptTap } from '../TapGuard';
import { themedStyles } from '../theme/ThemeProvider';

type Props = { label: string; onClose(): void; children: ReactNode };

/** Covers the app, keeps the focus, and closes on Escape, Back, VoiceOver's scrub or a tap outside. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const [shown, setShown] = useState(!WAITS_FOR_WINDOW);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onShow={() => setShown(true)}
    >
      {/* A Modal is its own window on Android, and needs its own root for gestures. */}
      <GestureRoot style={styles.window} collapsable={false} onAccessibilityEscape={onClose}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => acceptTap(nativeEvent) && onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <ShownContext value={shown}>{children}</ShownContext>
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
