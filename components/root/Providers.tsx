import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Background } from '@/context/Background';
import { useSession } from '@/context/session';
import { useSetting } from '@/context/settings';
import { GestureRoot } from '@/ui/GestureRoot';
import { KeyboardRoot } from '@/ui/Keyboard';
import { SheetHost } from '@/ui/Sheet/SheetHost';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { usePainted } from '@/ui/timing/painted';
import { Toasts } from '@/ui/Toast';

import { Gate } from './Gate';
import { preloadScreens } from './lazy-screen';

function AfterFirstPaint(): ReactNode {
  const gated = useSession((state) => state.gate !== 'open');
  const painted = usePainted();
  useEffect(() => {
    if (painted) preloadScreens();
  }, [painted]);
  return (
    painted && (
      <>
        <Background />
        <Toasts high={gated} />
      </>
    )
  );
}

export function Providers(): ReactNode {
  return (
    <ThemeProvider preference={useSetting('theme')}>
      <GestureRoot style={styles.fill}>
        <KeyboardRoot>
          <SheetHost>
            <Gate />
          </SheetHost>
          <AfterFirstPaint />
        </KeyboardRoot>
      </GestureRoot>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
