import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useSetting } from '@/context/settings';
import { keepOfflineCopy } from '@/device/offline-copy';
import { GestureRoot } from '@/ui/GestureRoot';
import { KeyboardRoot } from '@/ui/Keyboard';
import { SheetHost } from '@/ui/Sheet/SheetHost';
import { TapGuardRoot } from '@/ui/TapGuard/TapGuardRoot';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { preloadScreens, useLoadedScreens } from './lazy-screen';

// A browser reports its insets only after the first render, which would otherwise draw nothing.
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function AfterFirstScreen(): ReactNode {
  const screens = useLoadedScreens();
  const drawn = useDeferredValue(true, false);
  useEffect(() => {
    // In this order, so that the screens do not wait behind the download of a whole build.
    if (drawn) void preloadScreens().then(keepOfflineCopy);
  }, [drawn]);
  return drawn && screens && <screens.UnsavedForm />;
}

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider preference={useSetting('theme')}>
      <GestureRoot style={styles.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
          <KeyboardRoot>
            <TapGuardRoot>
              <SheetHost>
                {children}
                <AfterFirstScreen />
              </SheetHost>
            </TapGuardRoot>
          </KeyboardRoot>
        </SafeAreaProvider>
      </GestureRoot>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
