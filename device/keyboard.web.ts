export function hasKeysAtHand(): boolean {
  return matchMedia('(pointer: fine)').matches;
}
