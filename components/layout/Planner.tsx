import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Background } from '@/context/Background';
import { useDay } from '@/context/day';
import { useSetting } from '@/context/settings';
import { GestureRoot } from '@/ui/GestureRoot';
import { KeyboardRoot } from '@/ui/keyboard';
import { usePainted } from '@/ui/painted';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { Toasts } from '@/ui/toast';

import { Gate } from './Gate';
import { loadLaterScreens } from './later';

function AfterFirstPaint(): ReactNode {
  const gated = useDay((state) => state.gate !== 'open');
  const painted = usePainted();
  useEffect(() => {
    if (painted) loadLaterScreens();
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

export function Planner(): ReactNode {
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
