import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { PALETTES, type Scheme, type ThemePreference } from './palette';

/** Themes what the system draws: the window, the keyboard and the date pickers. */
export function themeWindow(preference: ThemePreference, scheme: Scheme): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  void setBackgroundColorAsync(PALETTES[scheme].backdrop);
}

/** The theme to use before the settings have loaded. The splash screen covers that time. */
export function launchTheme(): ThemePreference {
  return 'system';
}
