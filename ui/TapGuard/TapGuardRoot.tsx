import type { MouseEvent, ReactNode } from 'react';
import { type NativeTouchEvent, View, type ViewProps } from 'react-native';

import { forgetLastTap, isStrayTap } from '.';
import { FILL } from '../theme/shapes';

/** A finger that travels further than this is scrolling. */
const SLOP = 20;

let start: NativeTouchEvent | undefined;

// Touches are watched because scroll events also come when the app itself moves a list.
const TOUCHES: ViewProps = {
  onTouchStart: ({ nativeEvent }) => void (start = nativeEvent.touches[0]),
  onTouchMove({ nativeEvent }) {
    const now = nativeEvent.touches[0];
    if (!start || !now) return;
    if (Math.hypot(now.pageX - start.pageX, now.pageY - start.pageY) > SLOP) forgetLastTap();
  },
  // A device cancels the touch when a scroll view takes it.
  onTouchCancel: forgetLastTap,
};

// Only a browser reports these.
const MOUSE = {
  onWheel: forgetLastTap,
  onMouseDown(event: MouseEvent) {
    const tap = { nativeEvent: event.nativeEvent, currentTarget: event.target as Element };
    // The focus stays wherever the first tap put it.
    if (isStrayTap(tap)) event.preventDefault();
  },
};

/** Tells the guard of a scroll anywhere in the app, sheets included. It takes no touch itself. */
export function TapGuardRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <View {...TOUCHES} {...MOUSE} style={FILL}>
      {children}
    </View>
  );
}
