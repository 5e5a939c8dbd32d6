import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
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
  /** For a parent that reaches the window's bottom edge, and not just the safe area's. */
  edgeToEdge?: boolean;
  children: ReactNode;
};

/** Fills its parent, less whatever the keyboard covers. */
export function AboveKeyboard({ edgeToEdge, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const gap = edgeToEdge ? 0 : bottom;
  // The height is negative while the keyboard is up.
  const { height } = useReanimatedKeyboardAnimation();
  const padding = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -height.get() - gap) }));
  return (
    <Animated.View pointerEvents="box-none" style={[styles.fill, padding]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
