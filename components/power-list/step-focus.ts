import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useCoveredBySheet } from '@/ui/Sheet/SheetHost';

/** Places the focus when a step comes to the front: at first, after Profile, and after a sheet. */
export function useStepFocus(placeFocus: () => void): void {
  const covered = useCoveredBySheet();
  const inFront = useIsFocused() && !covered;
  const place = useEffectEvent(placeFocus);
  useEffect(() => {
    if (inFront) place();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule predates useEffectEvent
  }, [inFront]);
}
