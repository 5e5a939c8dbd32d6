import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Dimensions, Keyboard, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isPadWindow } from '../theme/insets';
import { FILL } from '../theme/shapes';

const CARET_MARGIN = 24;

/** The most of the window that the keyboard can cover. */
const OverlapContext = createContext(Infinity);

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  const [overlap, setOverlap] = useState(Infinity);
  useEffect(() => {
    // keyboard-controller gives the keyboard's whole height, even to a window that floats above it.
    const listener = Keyboard.addListener('keyboardWillShow', ({ endCoordinates }) => {
      const window = Dimensions.get('window');
      setOverlap(isPadWindow(window) ? window.height - endCoordinates.screenY : Infinity);
    });
    return () => listener.remove();
  }, []);
  return (
    // Preloading focuses a hidden field, which can take step 1's focus.
    <KeyboardProvider preload={false}>
      <OverlapContext value={overlap}>{children}</OverlapContext>
    </KeyboardProvider>
  );
}

export function useKeyboardShown(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}

/** How far the keyboard reaches into a view that ends `gap` above the window's bottom edge. */
function useLift(gap: number): DerivedValue<number> {
  const overlap = useContext(OverlapContext);
  // The height is negative while the keyboard is up.
  const { height } = useReanimatedKeyboardAnimation();
  return useDerivedValue(() => Math.max(0, Math.min(-height.get(), overlap) - gap));
}

export type FormPageProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> & {
  footer?: ReactNode;
};

/** A scrolling page whose caret and footer stay above the keyboard. */
export function FormPage({ footer, ...scroll }: FormPageProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const lift = useLift(useSafeAreaInsets().bottom);
  // Not a transform, since a press is checked against the button's place in the layout.
  const lifted = useAnimatedStyle(() => ({ bottom: lift.get() }));
  return (
    <>
      <KeyboardAwareScrollView
        {...scroll}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      />
      <Animated.View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={lifted}
      >
        {footer}
      </Animated.View>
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
  const lift = useLift(edgeToEdge ? 0 : bottom);
  const padding = useAnimatedStyle(() => ({ paddingBottom: lift.get() }));
  return (
    <Animated.View pointerEvents="box-none" style={[FILL, padding]}>
      {children}
    </Animated.View>
  );
}
