import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useLaunch } from '@/context/launch';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import { Button } from '@/ui/Button';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { Providers } from './Providers';
import { Interruption } from '../layout/Interruption';

// The splash screen stays until the theme and the gate are known, so that neither flashes.
void preventAutoHideAsync();

export function Launcher(): ReactNode {
  const launch = useLaunch();
  const ready = launch.phase !== 'loading';
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  if (launch.phase === 'ready') {
    return (
      <RuntimeProvider key={launch.serial} runtime={launch.runtime}>
        <Providers />
      </RuntimeProvider>
    );
  }
  return (
    <ThemeProvider>
      {launch.phase === 'failed' ? (
        <Interruption
          title="Your planner could not be opened"
          text={`${launch.cause.replace(/\.?$/, '.')} Nothing has been changed or deleted.`}
        >
          <Button text="Retry" surface="primary" onPress={launch.retry} />
        </Interruption>
      ) : (
        <Interruption
          title="Your planner is open in another tab"
          text="It works in one tab at a time, so that nothing you write is lost. Close the other tab, and this one carries on by itself."
        />
      )}
    </ThemeProvider>
  );
}
