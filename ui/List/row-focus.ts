import type { View } from 'react-native';

/** For a list row that is about to leave. Only a browser keeps the focus on a recycled row. */
export function passFocusToNextRow(_control: View | null): void {}
