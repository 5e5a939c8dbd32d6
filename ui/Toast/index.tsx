import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useToastState } from './toast-state';
import { Toaster } from './Toaster';

export { endToast, isToastShown, showToast } from './toast-state';

/** The place in a screen's layout for its toast. It makes room, so a toast covers nothing. Only one may be mounted. */
export function ToastDock(): ReactNode {
  const height = useToastState((state) => state.height);
  useEffect(() => () => useToastState.setState({ tallest: 0 }), []);
  return (
    height > 0 && (
      <View style={{ height, overflow: 'hidden' }}>
        <Toaster />
      </View>
    )
  );
}

/** For a list's foot. It fills the room that a toast gives back, or a list at its end would slip down. */
export function ToastSpacer(): ReactNode {
  return <View style={{ height: useToastState(({ height, tallest }) => tallest - height) }} />;
}
