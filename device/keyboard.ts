/** Whether a field can take the focus without an on-screen keyboard covering half the screen. */
export function hasKeysAtHand(): boolean {
  return false;
}
