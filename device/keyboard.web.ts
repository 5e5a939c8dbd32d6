export const TAB_KEY_SKIPS_HIDDEN_VIEWS: boolean = true;

export function hasKeysAtHand(): boolean {
  return matchMedia('(pointer: fine)').matches;
}
