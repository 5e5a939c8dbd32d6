import { useEffect, useState } from 'react';

import { afterFrame } from './after-frame';

/** False until the component has been on screen for a frame. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterFrame(() => setPainted(true)), []);
  return painted;
}
