import { create } from 'zustand';

export type ToastAction = { label: string; onPress(): void };

type ToastState = {
  toast: { text: string; action?: ToastAction } | null;
  height: number;
  /** The most room that a toast has taken on this screen. */
  tallest: number;
};

export const useToastState = create<ToastState>(() => ({ toast: null, height: 0, tallest: 0 }));

const DURATION = { plain: 5000, withAction: 10_000 };
/** That of a toast with a line or two of text, which is most of them. */
export const USUAL_HEIGHT = 70;

let timer: ReturnType<typeof setTimeout> | undefined;

/** One at a time: a new toast takes the place of the last. */
export function showToast(text: string, action?: ToastAction): void {
  clearTimeout(timer);
  timer = setTimeout(endToast, action ? DURATION.withAction : DURATION.plain);
  useToastState.setState({ toast: { text, action } });
  makeRoom(useToastState.getState().height || USUAL_HEIGHT);
}

export function makeRoom(height: number): void {
  const { toast, tallest } = useToastState.getState();
  if (toast) useToastState.setState({ height, tallest: Math.max(height, tallest) });
}

export function endToast(): void {
  clearTimeout(timer);
  useToastState.setState({ toast: null, height: 0 });
}

export function isToastShown(): boolean {
  return useToastState.getState().toast !== null;
}
