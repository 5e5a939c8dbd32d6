import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSheets } from '@/ui/Sheet/SheetHost';

/**
 * Places the focus when a step comes to the front: at first, and after Profile. It waits for an
 * open sheet. A sheet that the step itself opened gives the focus back to its own button.
 */
export function useStepFocus(placeFocus: () => void, shown = true): void {
  const { whenClosed } = useSheets();
  const onTop = useIsFocused() && shown;
  const place = useEffectEvent(placeFocus);
  useEffect(() => (onTop ? whenClosed(() => place()) : undefined), [onTop, whenClosed]);
}
