import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { themedStyles } from './theme/ThemeProvider';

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
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({ scrim: { backgroundColor: colors.scrim } }));
