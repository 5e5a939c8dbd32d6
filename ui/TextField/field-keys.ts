import type { TextInputProps } from 'react-native';

export type FieldKeys = {
  /** Return calls this, and makes no line break. */
  onReturn?(): void;
  /** Only the browser reports arrow keys. */
  onArrowDown?(): void;
};

export function fieldKeyProps({ onReturn }: FieldKeys): TextInputProps {
  return onReturn ? { submitBehavior: 'submit', onSubmitEditing: () => onReturn() } : {};
}
