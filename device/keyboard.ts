import { Platform } from 'react-native';

/** Android's Tab key also goes to controls that cannot be seen. */
export const TAB_KEY_SKIPS_HIDDEN_VIEWS: boolean = Platform.OS !== 'android';

/** Whether a field can take the focus without an on-screen keyboard covering half the screen. */
export function hasKeysAtHand(): boolean {
  return false;
}
