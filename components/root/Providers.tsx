import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting } from '@/context/settings';
import { keepOfflineCopy } from '@/device/offline-copy';
import { GestureRoot } from '@/ui/GestureRoot';
import { KeyboardRoot } from '@/ui/Keyboard';
import { SheetHost } from '@/ui/Sheet/SheetHost';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { usePainted } from '@/ui/timing/painted';

import { Gate } from './Gate';
import { preloadScreens, useLoadedScreens } from './lazy-screen';

function AfterFirstPaint(): ReactNode {
  const screens = useLoadedScreens();
  const painted = usePainted();
  useEffect(() => {
    // In this order, because a newer build's copy replaces the files of this one.
    if (painted) void preloadScreens().then(keepOfflineCopy);
  }, [painted]);
  return painted && screens && <screens.UnsavedForm />;
}

export function Providers(): ReactNode {
  return (
    <ThemeProvider preference={useSetting('theme')}>
      <GestureRoot style={styles.fill}>
        <KeyboardRoot>
          <SheetHost>
            <Gate />
            <AfterFirstPaint />
          </SheetHost>
        </KeyboardRoot>
      </GestureRoot>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
