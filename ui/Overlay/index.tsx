import { type ReactNode, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { GestureRoot } from '../GestureRoot';
import { useGuardedPress } from '../TapGuard';
import { FILL } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import { ShownContext, WAITS_FOR_WINDOW } from './auto-focus';

type Props = { label?: string; labelledBy?: string; onClose(): void; children: ReactNode };

/** Covers the app, keeps the focus, and closes on Escape, Back, VoiceOver's scrub or a tap outside. */
export function Overlay({ label, labelledBy, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const [shown, setShown] = useState(!WAITS_FOR_WINDOW);
  const close = useGuardedPress({ onPress: onClose });
  // Not a `Pressable`, which a browser's Modal would give the focus to.
  const scrimProps = Platform.select<object>({
    web: { onClick: close },
    default: { onStartShouldSetResponder: () => true, onResponderRelease: close },
  });
  return (
    <Modal
      aria-label={label}
      aria-labelledby={labelledBy}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onShow={() => setShown(true)}
    >
      {/* A Modal is its own window on Android, and needs its own root for gestures. */}
      <GestureRoot style={FILL} collapsable={false} onAccessibilityEscape={onClose}>
        <View aria-hidden {...scrimProps} style={[StyleSheet.absoluteFill, styles.scrim]} />
        <ShownContext value={shown}>{children}</ShownContext>
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
}));
