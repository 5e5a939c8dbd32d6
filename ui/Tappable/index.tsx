import { type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useGuardedPress } from '../TapGuard';
import { PRESSED_SCALE, type TappableProps, usePressedSurfaces, useSurfaces } from './surfaces';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function SpringPressable(props: PressableProps & { style: StyleProp<ViewStyle> }): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number): void =>
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  return (
    <AnimatedPressable
      {...props}
      onPressIn={(event) => {
        props.onPressIn?.(event);
        springTo(PRESSED_SCALE);
      }}
      onPressOut={(event) => {
        props.onPressOut?.(event);
        springTo(1);
      }}
      style={[props.style, { transform: [{ scale }] }]}
    />
  );
}

/** Everything that can be pressed is one of these. */
export function Tappable(props: TappableProps): ReactNode {
  const { role = 'button', surface = 'plain', onLongPress, ref } = props;
  const surfaces = useSurfaces();
  const pressedSurfaces = usePressedSurfaces();
  const [pressed, setPressed] = useState(false);
  const press = useGuardedPress(props);
  // A list mounts its controls by the dozen, so they only change colour.
  const still = useReducedMotion() || props.wide || props.subject !== undefined;
  const Control = still ? Pressable : SpringPressable;

  return (
    <Control
      ref={ref}
      role={role}
      aria-label={props.label}
      aria-checked={props.checked}
      accessibilityState={{ selected: props.current }}
      aria-expanded={props.expanded}
      disabled={props.disabled}
      onPress={press}
      onLongPress={onLongPress && (() => onLongPress())}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[props.style, surfaces[surface], pressed && pressedSurfaces[surface]]}
    >
      {props.children}
    </Control>
  );
}
