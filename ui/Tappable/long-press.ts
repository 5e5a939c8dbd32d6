const DELAY = 450;
/** A pointer that moves further than this is scrolling or dragging. */
const SLOP = 10;

type Place = { clientX: number; clientY: number };

/** In a browser, calls back if the pointer that has just gone down stays there. */
export function awaitLongPress(from: Place, onLongPress: () => void): void {
  const press = new AbortController();
  const listen = <Type extends keyof WindowEventMap>(
    type: Type,
    listener: (event: WindowEventMap[Type]) => void,
  ): void => addEventListener(type, listener, { capture: true, signal: press.signal });
  let held = false;

  const timer = setTimeout(() => {
    held = true;
    // The click that ends a long press is no tap, on this control or on what it opened.
    listen('click', (event) => event.stopPropagation());
    onLongPress();
  }, DELAY);
  const end = (): void => {
    clearTimeout(timer);
    if (held) setTimeout(() => press.abort(), 50);
    else press.abort();
  };

  listen('pointerup', end);
  listen('pointercancel', end);
  listen('pointermove', ({ clientX, clientY }) => {
    if (Math.hypot(clientX - from.clientX, clientY - from.clientY) > SLOP) clearTimeout(timer);
  });
  listen('contextmenu', (event) => event.preventDefault());
}
