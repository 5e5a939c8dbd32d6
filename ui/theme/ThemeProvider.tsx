import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, useContext, useLayoutEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, PALETTES, type Scheme, type ThemePreference } from './palette';
import { launchTheme, themeWindow } from './window-theme';

const SchemeContext = createContext<Scheme>('light');

type Props = { preference?: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference = launchTheme(), children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? system : preference;
  useLayoutEffect(() => themeWindow(preference, scheme), [preference, scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Makes a hook for styles that name colours. Each theme's are built once, when first needed. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme): Styles =>
    (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return stylesFor(useScheme());
  };
}
