import { useDeferredValue } from 'react';

/** False in a component's first render. What waits for it is drawn next, and yields to a frame or a tap. */
export function useSecondRender(): boolean {
  return useDeferredValue(true, false);
}
