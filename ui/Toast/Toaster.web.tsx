import { type CSSProperties, type ReactNode, useEffect } from 'react';
import { toast, Toaster as SonnerToaster } from 'sonner';

import { endToast } from './toast-state';
import { ToastBody } from './ToastBody';

const IN_PARENT: CSSProperties = {
  position: 'absolute',
  left: 0,
  width: '100%',
  transform: 'none',
  zIndex: 0,
};
const OPTIONS = { style: { width: '100%', height: 'auto' } };

export function Toaster(): ReactNode {
  useEffect(() => {
    let mounted = true;
    const id = toast.custom(() => <ToastBody />, {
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
      offset={0}
      mobileOffset={0}
      visibleToasts={1}
      style={IN_PARENT}
      toastOptions={OPTIONS}
    />
  );
}
