import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { Toaster as SonnerToaster, toast } from 'sonner';

const IN_PARENT: CSSProperties = {
  position: 'absolute',
  left: 0,
  width: '100%',
  transform: 'none',
  zIndex: 0,
};
const OPTIONS = { style: { width: '100%', height: 'auto' } };

export function present(body: ReactElement, duration: number): void {
  toast.custom(() => body, { duration });
}

export function dismiss(): void {
  toast.dismiss();
}

export function Toaster(): ReactNode {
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
