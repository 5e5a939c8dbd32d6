import { type ReactNode, useEffect } from 'react';
import { toast, Toaster } from 'sonner';

import {
  BAR_HEIGHT,
  type ToastsProps,
  type ToastAction,
  toastBox,
  toastButton,
  toastDuration,
} from './style';
import { FONTS } from '../theme/fonts';
import { useColors, useScheme } from '../theme/ThemeProvider';

export function showToast(text: string, action?: ToastAction): void {
  toast.dismiss();
  toast(text, { duration: toastDuration(action), action });
}

export function Toasts({ high }: ToastsProps): ReactNode {
  const colors = useColors();
  // sonner keeps its toasts outside React, and one must not outlive "Delete all data".
  useEffect(() => () => void toast.dismiss(), []);
  return (
    <Toaster
      position={high ? 'top-center' : 'bottom-center'}
      offset={{ top: BAR_HEIGHT, bottom: 36 }}
      mobileOffset={{ top: BAR_HEIGHT, bottom: 36 }}
      theme={useScheme()}
      visibleToasts={1}
      // Under a sheet, whose buttons it would cover.
      style={{ zIndex: 1 }}
      toastOptions={{
        style: {
          ...toastBox(colors),
          color: colors.text,
          fontFamily: FONTS.body,
          fontSize: '1rem',
          overflowWrap: 'anywhere',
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
