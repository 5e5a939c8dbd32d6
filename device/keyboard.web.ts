export const TAB_SKIPS_UNSEEN: boolean = true;

export function hasKeysAtHand(): boolean {
  return matchMedia('(pointer: fine)').matches;
}
