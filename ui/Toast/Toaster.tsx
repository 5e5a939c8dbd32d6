import type { ReactElement, ReactNode } from 'react';
import { Toaster as SonnerToaster, toast } from 'sonner-native';

export function present(body: ReactElement, duration: number): void {
  toast.custom(body, { duration });
}

export function dismiss(): void {
  toast.dismiss();
}

/** Draws toasts at the foot of its parent. */
export function Toaster(): ReactNode {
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
