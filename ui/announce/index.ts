import { AccessibilityInfo, type HostInstance } from 'react-native';

import { ENTRANCE_TIME } from '../Slide/entrance';

/** Has a screen reader say this. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** For text that is on screen with the role `alert`, which only a browser reads out by itself. */
export const announceAlert: (text: string) => void = announce;

/** Moves a screen reader to the element. As a `ref`, it does so when the element appears. */
export function moveFocusTo(element: HostInstance | null): (() => void) | void {
  // A ref is set before its native view is mounted.
  const timer = setTimeout(() => {
    if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }, ENTRANCE_TIME);
  return () => clearTimeout(timer);
}

/** For a sheet, which gives the focus back with the returned call. A device does that by itself. */
export function borrowFocus(): () => void {
  return () => {};
}
