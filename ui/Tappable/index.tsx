import { type ReactNode, useState } from 'react';
import { Animated, Pressable, useAnimatedValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE, type TappableProps, usePressedSurfaces, useSurfaces } from './surfaces';
import { acceptTap } from '../TapGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Everything that can be pressed is one of these. */
export function Tappable(props: TappableProps): ReactNode {
  const { role = 'button', surface = 'plain', onPress, onLongPress, ref } = props;
  const surfaces = useSurfaces();
  const pressedSurfaces = usePressedSurfaces();
  const stillness = useReducedMotion();
  const scale = useAnimatedValue(1);
  const [pressed, setPressed] = useState(false);

  const press = (down: boolean): void => {
    setPressed(down);
    if (stillness) return;
    const toValue = down ? PRESSED_SCALE[props.wide ? 'wide' : 'normal'] : 1;
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  };

  return (
    <AnimatedPressable
      ref={ref}
      role={role}
      aria-label={props.label}
      aria-checked={props.checked}
      aria-selected={props.current}
      disabled={props.disabled}
      onPress={(event) => {
        // A screen reader's or a keyboard's press has no place.
        if (event?.nativeEvent?.pageX === undefined || acceptTap(event.nativeEvent)) onPress();
      }}
      onLongPress={onLongPress && (() => onLongPress())}
      onPressIn={() => press(true)}
      onPressOut={() => press(false)}
      style={[
        props.style,
        surfaces[surface],
        pressed && pressedSurfaces[surface],
        { transform: [{ scale }] },
      ]}
    >
      {props.children}
    </AnimatedPressable>
  );
}
