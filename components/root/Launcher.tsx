import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useLaunch } from '@/context/launch';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { Interruption } from '../layout/Interruption';
import { ErrorBoundary } from './ErrorBoundary';
import { useFontsSettled } from './fonts';
import { LaunchFailure } from './LaunchFailure';
import { Providers } from './Providers';

// The splash screen stays until the theme and the gate are known, so that neither flashes.
void preventAutoHideAsync();

export function Launcher({ children }: { children: ReactNode }): ReactNode {
  const launch = useLaunch();
  const ready = useFontsSettled() && launch.phase !== 'loading';
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  if (launch.phase === 'ready') {
    return (
      <ErrorBoundary key={launch.serial}>
        <RuntimeProvider runtime={launch.runtime}>
          <Providers>{children}</Providers>
        </RuntimeProvider>
      </ErrorBoundary>
    );
  }
  return (
    <ThemeProvider>
      {launch.phase === 'failed' ? (
        <LaunchFailure launch={launch} />
      ) : (
        <Interruption
          title="Your planner is open in another tab"
          text="It works in one tab at a time, so that nothing you write is lost. Close the other tab, and this one carries on by itself."
        />
      )}
    </ThemeProvider>
  );
}
