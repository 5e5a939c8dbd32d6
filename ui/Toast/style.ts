import type { Colors } from '../theme/palette';
import { RADIUS, TARGET } from '../theme/shapes';

export type ToastAction = { label: string; onClick(): void };

/** Properties that mean the same in CSS and in React Native. */
type SharedStyle = Record<string, string | number>;

/** `high` is just under a guided screen's bar, and leaves its button clear. Otherwise, the foot. */
export type ToastsProps = { high: boolean };

export const BAR_HEIGHT = 70;

/** Long enough to reach an Undo. */
export function toastDuration(action: ToastAction | undefined): number {
  return action ? 10_000 : 5000;
}

export function toastBox(colors: Colors): SharedStyle {
  return {
    backgroundColor: colors.fill,
    borderColor: colors.borderStrong,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  };
}

export function toastButton(colors: Colors): SharedStyle {
  return {
    backgroundColor: colors.primary,
    borderWidth: 0,
    borderRadius: RADIUS.pill,
    minHeight: TARGET,
    paddingLeft: 18,
    paddingRight: 18,
  };
}
