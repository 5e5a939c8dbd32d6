import type { RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

export function useShownText(
  _box: RefObject<View | null>,
  value: string,
  _drawsLate?: boolean,
): TextInputProps {
  return { value };
}

/** A device's field goes back to its `value` unless that follows a keystroke at once. */
export function afterKeystroke(_text: string, draw: () => void): void {
  draw();
}
