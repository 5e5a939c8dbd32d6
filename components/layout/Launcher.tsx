import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useLaunch } from '@/context/launch';
import { ServicesProvider } from '@/context/ServicesProvider';
import { Button } from '@/ui/Button';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { Interruption } from './Interruption';
import { Planner } from './Planner';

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
      <ServicesProvider key={launch.serial} services={launch.services}>
        <Planner />
      </ServicesProvider>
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
