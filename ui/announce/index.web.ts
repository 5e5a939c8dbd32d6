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
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}
