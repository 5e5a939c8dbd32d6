import type { KeyboardEvent, MouseEvent, PointerEvent, ReactNode } from 'react';
import { View } from 'react-native';

import { useGuardedPress } from '../TapGuard';
import { useScheme } from '../theme/ThemeProvider';
import { awaitLongPress } from './long-press';
import { POINTER_STYLES } from './pointer-styles';
import { type TappableProps, useSurfaces } from './surfaces';

const ARROWS: Record<string, 1 | -1> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

document.head.append(
  Object.assign(document.createElement('style'), { textContent: POINTER_STYLES }),
);

/** Not a `Pressable`, which draws again for each hover, focus, press and release. */
export function Tappable(props: TappableProps): ReactNode {
  const {
    role = 'button',
    surface = 'plain',
    disabled,
    onPress,
    onLongPress,
    onArrow,
    ref,
  } = props;
  const surfaces = useSurfaces();
  const scheme = useScheme();
  const press = useGuardedPress(props);

  const browserProps = {
    href: props.href,
    'aria-current': props.current ? 'page' : undefined,
    dataSet: {
      surface: `${scheme} ${surface}`,
      press: props.wide || props.subject ? 'wide' : 'normal',
    },
    onClick(event: MouseEvent) {
      event.preventDefault();
      if (!disabled) press(event);
    },
    onPointerDown:
      onLongPress &&
      ((event: PointerEvent) => event.button === 0 && awaitLongPress(event, onLongPress)),
    onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Escape') props.onEscape?.();
      const arrow = onArrow && ARROWS[event.key];
      const presses = event.key === 'Enter' || event.key === ' ';
      // A button or a link makes its own click, and a held key must not make more.
      const ownPress = presses && props.checked !== undefined && !disabled;
      if (arrow || ownPress || (presses && event.repeat)) event.preventDefault();
      if (arrow) onArrow(arrow);
      else if (ownPress && !event.repeat) onPress();
    },
  } as object;

  return (
    <View
      {...browserProps}
      ref={ref}
      role={role}
      aria-label={props.label}
      aria-checked={props.checked}
      aria-expanded={props.expanded}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[props.style, surfaces[surface]]}
    >
      {props.children}
    </View>
  );
}
