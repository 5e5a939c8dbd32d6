import { loadAsync } from 'expo-font';

import { FONT_FILES } from './fonts';

export function loadFonts(): Promise<unknown> {
  return loadAsync(FONT_FILES);
}
