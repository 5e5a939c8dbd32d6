import type { ReactNode, Ref } from 'react';
import type { Role, StyleProp, View, ViewStyle } from 'react-native';

import { themedStyles } from '../theme/ThemeProvider';

export type Surface = 'plain' | 'filled' | 'selected' | 'primary' | 'danger';

export type TappableProps = {
  role?: Extract<Role, 'button' | 'checkbox' | 'radio' | 'switch' | 'link'>;
  /** The accessible name, where the visible text is not enough. */
  label?: string;
  checked?: boolean;
  current?: boolean;
  disabled?: boolean;
  href?: string;
  surface?: Surface;
  /** Wide things shrink less when pressed, or their ends would leap. */
  wide?: boolean;
  onPress(): void;
  onLongPress?(): void;
  /** Only the browser reports these keys. */
  onArrow?(direction: 1 | -1): void;
  onEscape?(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
};

export function pressedScale(wide: boolean | undefined): number {
  return wide ? 0.985 : 0.95;
}

export const useSurfaces = themedStyles((colors) => ({
  plain: {},
  plainHover: { backgroundColor: colors.fill },
  plainPressed: { backgroundColor: colors.fillHover },
  filled: { backgroundColor: colors.fill },
  filledHover: { backgroundColor: colors.fillHover },
  filledPressed: { backgroundColor: colors.fillPressed },
  selected: { backgroundColor: colors.fillHover },
  selectedHover: { backgroundColor: colors.fillHover },
  selectedPressed: { backgroundColor: colors.fillPressed },
  primary: { backgroundColor: colors.primary },
  primaryHover: { backgroundColor: colors.primaryHover },
  primaryPressed: { backgroundColor: colors.primaryHover },
  danger: { backgroundColor: colors.dangerFill, borderColor: colors.dangerBorder, borderWidth: 1 },
  dangerHover: { borderColor: colors.danger },
  dangerPressed: { borderColor: colors.danger },
}));
