// What the tablet's twins take from React Native, and react-native-web does not have.
import { useState } from 'react';
import { Animated } from 'react-native';

export function useAnimatedValue(initial) {
  const [value] = useState(() => new Animated.Value(initial));
  return value;
}
