import type { RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

export type PasteTarget = { value: string; pasteLimit: number; change(text: string): void };

/** Room for the system to cut between two characters, and still be past the limit. */
const MARGIN = 1000;

/** A device has no event before a paste. It cuts a huge one short, and what is left is refused. */
export function usePasteCheck(
  _box: RefObject<View | null>,
  { value, pasteLimit }: PasteTarget,
): TextInputProps {
  return { maxLength: Math.max(value.length, pasteLimit) + MARGIN };
}
