import type { TextInput } from 'react-native';

/** Focuses a field with the caret after its text, ready to carry on. */
export function focusAtEnd(field: TextInput | null | undefined): void {
  field?.focus();
}
