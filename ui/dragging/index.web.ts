/**
 * For a grip's `ref`: a finger that has lifted something no longer scrolls. Only a listener that
 * was there before the touch began may say so.
 */
export function holdScroll(grip: HTMLElement | null, isLifted: () => boolean): () => void {
  const hold = (event: TouchEvent): void => void (isLifted() && event.preventDefault());
  grip?.addEventListener('touchmove', hold, { passive: false });
  return () => grip?.removeEventListener('touchmove', hold);
}

/** Listens until the returned call. If `cancel` returns true, that key closes no sheet. */
export function onEscape(cancel: () => boolean | void): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener(
    'keydown',
    ({ key }) => {
      if (key !== 'Escape' || !cancel()) return;
      // A sheet closes when the key comes up.
      addEventListener('keyup', (event) => event.stopPropagation(), { ...options, once: true });
    },
    options,
  );
  return () => listening.abort();
}
