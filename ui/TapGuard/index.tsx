import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRANCE_TIME } from '../Slide/entrance';

// In a browser, a click on the shield would otherwise take the focus from the new field.
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** Covers its parent for a moment, so that the second half of a double tap hits nothing new. */
export function TapGuard(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setUp, ENTRANCE_TIME, false);
    return () => clearTimeout(timer);
  }, []);
  return up && <View {...KEEP_FOCUS} collapsable={false} style={StyleSheet.absoluteFill} />;
}
