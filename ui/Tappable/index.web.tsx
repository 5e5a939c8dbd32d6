import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableStateCallbackType, StyleSheet } from 'react-native';

import { pressedScale, type TappableProps, useSurfaces } from './surfaces';
import { guardSpot } from '../TapGuard';

const ARROWS: Record<string, 1 | -1> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

export function Tappable(props: TappableProps): ReactNode {
  const { role = 'button', surface = 'plain', onPress, onLongPress, onArrow, ref } = props;
  const surfaces = useSurfaces();

  const browserProps = {
    href: props.href,
    'aria-current': props.current ? 'page' : undefined,
    // public/index.html gives this a springy transition, and removes it under Reduce Motion.
    dataSet: { springy: '' },
    onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Escape') props.onEscape?.();
      const arrow = onArrow && ARROWS[event.key];
      // react-native-web lets Space press buttons only.
      const space = event.key === ' ' && props.checked !== undefined && !props.disabled;
      if (arrow || space) event.preventDefault();
      if (arrow) onArrow(arrow);
      else if (space && !event.repeat) onPress();
    },
  };

  return (
    <Pressable
      {...browserProps}
      ref={ref}
      role={role}
      aria-label={props.label}
      aria-checked={props.checked}
      disabled={props.disabled}
      onPress={(event) => {
        event.preventDefault();
        if ((event.nativeEvent as unknown as MouseEvent).detail > 0) guardSpot(event.nativeEvent);
        onPress();
      }}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        styles.base,
        props.style,
        surfaces[surface],
        hovered && surfaces[`${surface}Hover`],
        pressed && surfaces[`${surface}Pressed`],
        pressed && { transform: [{ scale: pressedScale(props.wide) }] },
      ]}
    >
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ base: { userSelect: 'none' } });
