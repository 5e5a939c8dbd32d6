import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { type ToastAction, ToastBody } from './ToastBody';
import { dismiss, present, Toaster } from './Toaster';

const DURATION = { plain: 5000, withAction: 10_000 };

const useHeight = create(() => 0);
let screens = 0;
let toasts = 0;

/** One at a time: a new toast replaces the last. */
export function showToast(text: string, action?: ToastAction): void {
  dismiss();
  const serial = ++toasts;
  const isCurrent = (): boolean => serial === toasts;
  const once = action && {
    label: action.label,
    onPress() {
      if (!isCurrent()) return;
      endToast();
      action.onPress();
    },
  };
  const onHeight = (height: number): void => void (isCurrent() && useHeight.setState(height));
  present(
    <ToastBody text={text} action={once} onHeight={onHeight} />,
    action ? DURATION.withAction : DURATION.plain,
  );
}

function endToast(): void {
  toasts++;
  dismiss();
  useHeight.setState(0);
}

/** For work that ends later: its toast is dropped if the screen that began it has gone by then. */
export function toastOnThisScreen(): typeof showToast {
  const screen = screens;
  return (text, action) => void (screen === screens && showToast(text, action));
}

/**
 * The place in a screen's layout for its toast. It makes room, so a toast covers nothing, and its
 * toast ends with it. Only one may be mounted.
 */
export function ToastDock(): ReactNode {
  useEffect(
    () => () => {
      screens++;
      endToast();
    },
    [],
  );
  return (
    <View style={{ height: useHeight(), overflow: 'hidden' }}>
      <Toaster />
    </View>
  );
}
