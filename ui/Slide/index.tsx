import type { ReactNode } from 'react';
import Animated, { FadeInDown, FadeInLeft, FadeInRight } from 'react-native-reanimated';

import { ENTRANCE_TIME, type SlideProps } from './entrance';

const ENTRANCES = { right: FadeInRight, left: FadeInLeft, below: FadeInDown };

/** Slides in when it mounts. Reanimated skips that under Reduce Motion. */
export function Slide({ from, style, children }: SlideProps): ReactNode {
  const entering = from ? ENTRANCES[from].duration(ENTRANCE_TIME) : undefined;
  return (
    <Animated.View entering={entering} style={style}>
      {children}
    </Animated.View>
  );
}
