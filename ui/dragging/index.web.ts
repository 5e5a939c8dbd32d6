/**
 * For a grip's `ref`: a finger that has lifted something no longer scrolls. Only a listener that
 * was there before the touch began may say so.
 */
export function holdScroll(grip: HTMLElement | null, isLifted: () => boolean): () => void {
  const hold = (event: TouchEvent): void => void (isLifted() && event.preventDefault());
  grip?.addEventListener('touchmove', hold, { passive: false });
  return () => grip?.removeEventListener('touchmove', hold);
}

/** Listens until the returned call. */
export function onEscape(cancel: () => void): () => void {
  const listener = ({ key }: KeyboardEvent): void => void (key === 'Escape' && cancel());
  addEventListener('keydown', listener, true);
  return () => removeEventListener('keydown', listener, true);
}
