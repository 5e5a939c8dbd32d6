import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { retryLaunch } from '@/device/storage-access';
import { Button } from '@/ui/Button';

import { Interruption } from '../layout/Interruption';

type Screens = typeof import('./screens-behind-gate');

const useScreens = create<Screens | 'loading' | 'failed'>(() => 'loading');

/** These screens are half of the browser build, and the check-in should not wait for them. */
export function preloadScreens(): void {
  import('./screens-behind-gate').then(
    (screens) => useScreens.setState(screens, true),
    () => useScreens.setState('failed', true),
  );
}

/** Not `React.lazy`, whose Suspense holds back a screen for 300 ms once it has had to wait. */
export function lazyScreen(name: keyof Screens): ComponentType {
  return function LazyScreen(): ReactNode {
    const screens = useScreens();
    useEffect(preloadScreens, []);
    if (screens === 'loading') return null;
    if (screens === 'failed') {
      return (
        <Interruption
          title="This screen could not load"
          text="Is the planner’s server still running?"
        >
          <Button text="Retry" surface="primary" onPress={() => retryLaunch(preloadScreens)} />
        </Interruption>
      );
    }
    const Screen = screens[name];
    return <Screen />;
  };
}
