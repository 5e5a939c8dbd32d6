import type { ReactNode } from 'react';
import { toast, Toaster } from 'sonner';

import { FONTS } from './theme/fonts';
import { useColors, useScheme } from './theme/ThemeProvider';
import { type ToastAction, toastBox, toastButton, toastDuration } from './toast-style';

export function showToast(text: string, action?: ToastAction): void {
  toast.dismiss();
  toast(text, { duration: toastDuration(action), action });
}

export function Toasts(): ReactNode {
  const colors = useColors();
  return (
    <Toaster
      position="top-center"
      theme={useScheme()}
      visibleToasts={1}
      toastOptions={{
        style: {
          ...toastBox(colors),
          color: colors.text,
          fontFamily: FONTS.body,
          fontSize: '1rem',
          padding: '10px 10px 10px 18px',
        },
        actionButtonStyle: {
          ...toastButton(colors),
          color: colors.onPrimary,
          fontFamily: FONTS.strong,
          fontSize: '1rem',
        },
      }}
    />
  );
}
