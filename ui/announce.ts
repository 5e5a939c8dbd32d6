import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** For text that is on screen with the role `alert`, which only a browser reads out by itself. */
export const announceAlert: (text: string) => void = announce;

/** Moves a screen reader to an element, such as the heading of a new step. */
export function moveFocusTo(element: Parameters<typeof AccessibilityInfo.sendAccessibilityEvent>[0]): void {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
