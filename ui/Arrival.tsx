import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRANCE_TIME, type SlideProps } from './entrance';
import { Slide } from './Slide';

// In a browser, a click on the shield would otherwise take the focus from the new screen's field.
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** A screen that replaces another under the finger. The second half of a double tap misses it. */
export function Arrival({ from, children }: Omit<SlideProps, 'style'>): ReactNode {
  const [shielded, setShielded] = useState(from !== null);
  useEffect(() => {
    const timer = setTimeout(setShielded, ENTRANCE_TIME, false);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.fill}>
      <Slide from={from} style={styles.fill}>
        {children}
      </Slide>
      {shielded && <View {...KEEP_FOCUS} collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
