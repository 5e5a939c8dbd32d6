import { type ReactNode, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTRANCE_TIME, type SlideProps } from './entrance';

const STARTS = { right: { x: 48, y: 0 }, left: { x: -48, y: 0 }, below: { x: 0, y: 14 } };
const IN_PLACE = { x: 0, y: 0 };

/** Slides in when it is given a side. Reanimated skips that under Reduce Motion. */
export function Slide({ from, style, children }: SlideProps): ReactNode {
  const { x, y } = from ? STARTS[from] : IN_PLACE;
  const away = useSharedValue(1);
  useLayoutEffect(() => {
    away.set(from ? withTiming(0, { duration: ENTRANCE_TIME }) : 1);
  }, [away, from]);
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: x * away.get() }, { translateY: y * away.get() }],
  }));
  return <Animated.View style={[style, place]}>{children}</Animated.View>;
}
