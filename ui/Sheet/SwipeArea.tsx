import { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SLOP = 8;

type Props = {
  enabled: boolean;
  /** Only this much of its top takes a swipe. */
  height?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * A swipe down from here moves the sheet as its handle does. bottom-sheet's own content gesture
 * would keep the lists inside a sheet from scrolling.
 */
export function SwipeArea({ enabled, height, style, children }: Props): ReactNode {
  const handlers = useBottomSheetGestureHandlers().handlePanGestureHandler;
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .hitSlop(height ? { top: 0, height } : 0)
    .activeOffsetY(SLOP)
    .failOffsetY(-SLOP)
    .failOffsetX([-2 * SLOP, 2 * SLOP])
    .onStart(handlers.handleOnStart)
    .onChange(handlers.handleOnChange)
    .onEnd(handlers.handleOnEnd)
    .onFinalize(handlers.handleOnFinalize);
  return (
    <GestureDetector gesture={swipe} touchAction="pan-down">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
