import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CARET_MARGIN = 24;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

export function useKeyboardShown(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}

export type FormPageProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> & {
  footer?: ReactNode;
};

/** A scrolling page whose caret and footer stay above the keyboard. */
export function FormPage({ footer, ...scroll }: FormPageProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        {...scroll}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      />
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

type Props = {
  /** How far below the top of the window the parent starts. */
  top?: number;
  children: ReactNode;
};

/** Fills its parent, less whatever the keyboard covers. */
export function AboveKeyboard({ top = 0, children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView pointerEvents="box-none" behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
