import type { ReactNode, Ref } from 'react';
import type { Role, StyleProp, View, ViewStyle } from 'react-native';

import type { Colors } from '../theme/palette';
import { themedStyles } from '../theme/ThemeProvider';

export type Surface = 'plain' | 'filled' | 'selected' | 'primary' | 'danger';

export type TappableProps = {
  role?: Extract<Role, 'button' | 'checkbox' | 'radio' | 'switch' | 'link'>;
  /** The accessible name, where the visible text is not enough. */
  label?: string;
  checked?: boolean;
  current?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  href?: string;
  surface?: Surface;
  /** Wide things do not shrink when pressed, or their ends would leap. */
  wide?: boolean;
  /** It pages or steps, so even the quickest second tap counts. */
  pages?: boolean;
  /** What it acts on. A list's row that is reused for another task is then another control. */
  subject?: string;
  onPress(): void;
  onLongPress?(): void;
  /** Only the browser reports these keys. */
  onArrow?(direction: 1 | -1): void;
  onEscape?(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
};

export const PRESSED_SCALE = 0.95;

type Look = Pick<ViewStyle, 'backgroundColor' | 'borderColor' | 'borderWidth'>;

/** How each surface looks at rest, and what changes under a pointer and under a press. */
export function surfaceLooks(
  colors: Colors,
): Record<Surface, Record<'rest' | 'hover' | 'pressed', Look>> {
  const fills = (
    rest: string,
    hover: string,
    pressed: string,
  ): Record<'rest' | 'hover' | 'pressed', Look> => ({
    rest: { backgroundColor: rest },
    hover: { backgroundColor: hover },
    pressed: { backgroundColor: pressed },
  });
  return {
    plain: { ...fills('', colors.fill, colors.fillHover), rest: {} },
    filled: fills(colors.fill, colors.fillHover, colors.fillPressed),
    selected: fills(colors.fillHover, colors.fillHover, colors.fillPressed),
    primary: fills(colors.primary, colors.primaryHover, colors.primaryHover),
    danger: {
      rest: {
        backgroundColor: colors.dangerFill,
        borderColor: colors.dangerBorder,
        borderWidth: 1,
      },
      hover: { borderColor: colors.danger },
      pressed: { borderColor: colors.danger },
    },
  };
}

function surfaceStyles(state: 'rest' | 'pressed'): () => Record<Surface, Look> {
  return themedStyles((colors) => {
    const looks = Object.entries(surfaceLooks(colors)).map(([name, look]) => [name, look[state]]);
    return Object.fromEntries(looks) as Record<Surface, Look>;
  });
}

export const useSurfaces = surfaceStyles('rest');
export const usePressedSurfaces = surfaceStyles('pressed');
