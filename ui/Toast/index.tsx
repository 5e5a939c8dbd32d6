import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';

import { useToastState } from './toast-state';
import { ToastBody } from './ToastBody';

export { endToast, isToastShown, showToast } from './toast-state';

// A device announces the toast by itself, and Android would say it twice.
const LIVE = Platform.select({ web: { 'aria-live': 'polite' } as const });

/** The place in a screen's layout for its toast. It makes room, so a toast covers nothing. Only one may be mounted. */
export function ToastDock(): ReactNode {
  const height = useToastState((state) => state.height);
  useEffect(() => () => useToastState.setState({ tallest: 0 }), []);
  return (
    <View {...LIVE} style={{ height, overflow: 'hidden' }}>
      {height > 0 && <ToastBody />}
    </View>
  );
}

/** For a list's foot. It fills the room that a toast gives back, or a list at its end would slip down. */
export function ToastSpacer(): ReactNode {
  return <View style={{ height: useToastState(({ height, tallest }) => tallest - height) }} />;
}
