import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { announce } from '../announce';
import { TYPE } from '../Text';
import {
  BAR_HEIGHT,
  type ToastsProps,
  type ToastAction,
  toastBox,
  toastButton,
  toastDuration,
} from './style';
import { useColors, useScheme } from '../theme/ThemeProvider';

/** One at a time: a new toast replaces the last. */
export function showToast(text: string, action?: ToastAction): void {
  announce(text);
  toast.dismiss();
  const id = toast(text, {
    duration: toastDuration(action),
    action: action && {
      label: action.label,
      onClick() {
        toast.dismiss(id);
        action.onClick();
      },
    },
  });
}

export function Toasts({ high }: ToastsProps): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position={high ? 'top-center' : 'bottom-center'}
      offset={high ? top + BAR_HEIGHT : undefined}
      // On iOS that overlay would keep VoiceOver inside the toast.
      fullWindowOverlay={false}
      theme={useScheme()}
      visibleToasts={1}
      toastOptions={{
        style: toastBox(colors),
        toastContainerStyle: { maxWidth: 500, alignSelf: 'center' },
        titleStyle: { ...TYPE.body, color: colors.text },
        actionButtonStyle: { ...toastButton(colors), justifyContent: 'center' },
        actionButtonTextStyle: { ...TYPE.strong, color: colors.onPrimary },
      }}
    />
  );
}
