// What a drag needs from a browser. On a device the gesture system sees to both.
import type { View } from 'react-native';

export function holdScroll(_grip: View | null, _isLifted: () => boolean): (() => void) | void {}

export function onEscape(_cancel: () => boolean | void): () => void {
  return () => {};
}
