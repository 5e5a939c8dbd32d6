// announceForAccessibility does nothing in a browser. public/index.html holds this live region.
const REGION_ID = 'announcements';
const LINGER = 3000;

export function announce(text: string): void {
  // A new node each time, so that the same words are read again.
  const line = Object.assign(document.createElement('p'), { textContent: text });
  document.getElementById(REGION_ID)?.replaceChildren(line);
  setTimeout(() => line.remove(), LINGER);
}

export function announceAlert(): void {}

export function moveFocusTo(element: HTMLElement | null): void {
  if (!element) return;
  // A heading needs this to take the focus. A button keeps its place in the Tab order.
  if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** react-native-web's Modal would scroll to the opener, which a list may have reused far away. */
export function borrowFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  const row = opener?.closest<HTMLElement>('[data-cell]');
  const list = row?.parentElement;
  const index = row?.dataset.cell;
  opener?.blur();
  return () => {
    if (document.activeElement !== document.body) return;
    const stayed = opener?.isConnected && row?.dataset.cell === index;
    const target = stayed
      ? opener
      : list?.querySelector<HTMLElement>(`[data-cell="${index}"] [tabindex="0"]`);
    target?.focus({ preventScroll: true });
  };
}
