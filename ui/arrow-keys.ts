import type { KeyboardEvent } from 'react';

export function arrowOf({ key }: KeyboardEvent): 1 | -1 | undefined {
  return key === 'ArrowDown' ? 1 : key === 'ArrowUp' ? -1 : undefined;
}
