import { type ComponentType, createElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { retryLaunch } from '@/device/storage-access';
import { Button } from '@/ui/Button';

import { Interruption } from '../layout/Interruption';

type Screens = typeof import('./screens-behind-gate');

const useScreens = create<Screens | 'loading' | 'failed'>(() => 'loading');

/** These screens are half of the browser build, and the check-in should not wait for them. */
export function preloadScreens(): Promise<Screens | undefined> {
  return import('./screens-behind-gate').then(
    (screens) => (useScreens.setState(screens, true), screens),
    () => void useScreens.setState('failed', true),
  );
}

/** Null until they have loaded. It does not load them. */
export function useLoadedScreens(): Screens | null {
  return useScreens((screens) => (typeof screens === 'string' ? null : screens));
}

type LazyComponent<Props> = ComponentType<Props> & {
  /** Fetches the component's code and runs it, so that its first drawing waits for neither. */
  preload(): Promise<unknown>;
};

/**
 * An export of `screens-behind-gate.ts`, as in `lazyComponent((screens) => screens.Today)`.
 * Not `React.lazy`, whose Suspense holds back a screen for 300 ms once it has had to wait.
 */
export function lazyComponent<Props extends object>(
  choose: (screens: Screens) => ComponentType<Props>,
): LazyComponent<Props> {
  function Lazy(props: Props): ReactNode {
    const screens = useScreens();
    useEffect(() => void preloadScreens(), []);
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
    return createElement(choose(screens), props);
  }
  const preload = (): Promise<unknown> =>
    preloadScreens().then((screens) => screens && choose(screens));
  return Object.assign(Lazy, { preload });
}
