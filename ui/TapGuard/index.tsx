import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { DOUBLE_TAP, type Spot } from './double-tap';

let guarded: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Called with each tap that acts. Whatever is at that spot next misses a second one. */
export function guardSpot({ pageX, pageY }: Spot): void {
  guarded = { pageX, pageY };
  clearTimeout(timer);
  timer = setTimeout(() => (guarded = null), DOUBLE_TAP.milliseconds);
}

function isSecondTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  return (
    guarded !== null && Math.hypot(pageX - guarded.pageX, pageY - guarded.pageY) <= DOUBLE_TAP.reach
  );
}

/** Takes second taps before any control can, those in a modal included. Scrolling still starts. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={isSecondTap} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
