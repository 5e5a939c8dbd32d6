import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCoveredBySheet } from '@/ui/Sheet/SheetHost';

/**
 * Places the focus when a step comes to the front: at first, and after Profile. It waits for an
 * open sheet. A sheet that the step itself opened gives the focus back to its own button.
 */
export function useStepFocus(placeFocus: () => void, shown = true): void {
  const covered = useCoveredBySheet();
  const onTop = useIsFocused() && shown;
  const placed = useRef(false);
  const place = useEffectEvent(placeFocus);
  useEffect(() => {
    if (!onTop) placed.current = false;
    if (!onTop || covered || placed.current) return;
    placed.current = true;
    place();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule predates useEffectEvent
  }, [onTop, covered]);
}
