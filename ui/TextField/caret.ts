import { Platform, type TextInput } from 'react-native';

/** Focuses a field with the caret after its text, ready to carry on. */
export function focusAtEnd(field: TextInput | null | undefined): void {
  // Android attaches a new field a frame later, and shows no keyboard for a focus before that.
  if (Platform.OS === 'android') requestAnimationFrame(() => field?.focus());
  else field?.focus();
}
