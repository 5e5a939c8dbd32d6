import { type ReactNode, useEffect } from 'react';
import { toast, Toaster as SonnerToaster } from 'sonner-native';

import { endToast } from './toast-state';
import { ToastBody } from './ToastBody';

/** Draws the toast at the foot of its parent, for as long as it is mounted. A swipe ends it. */
export function Toaster(): ReactNode {
  useEffect(() => {
    let mounted = true;
    const id = toast.custom(<ToastBody />, {
      duration: Infinity,
      onDismiss: () => mounted && endToast(),
    });
    return () => {
      mounted = false;
      toast.dismiss(id);
    };
  }, []);
  return (
    <SonnerToaster
      position="bottom-center"
      // It takes 0 to mean its default.
      offset={1}
      // On iOS that overlay would keep VoiceOver inside the toast.
      fullWindowOverlay={false}
      visibleToasts={1}
    />
  );
}
