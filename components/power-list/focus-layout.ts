import { useWindowDimensions } from 'react-native';

import { useKeyboardShown } from '@/ui/Keyboard';
import { useBreakpoints } from '@/ui/theme/breakpoints';

/** `low` is a small phone or large text, and `lowest` what a keyboard leaves of a phone. */
export type FocusLayout = 'columns' | 'stacked' | 'low' | 'lowest';

/** Step 3 gives up what it must, so that at least three whole rows stay in view. */
export function useFocusLayout(): { layout: FocusLayout; headingInBar: boolean } {
  const { wide, short, narrow, tight, textScale } = useBreakpoints();
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardShown();
  if (wide && !short) return { layout: 'columns', headingInBar: false };
  const lowest = keyboard || (narrow && height < 540);
  const layout = lowest ? 'lowest' : height / textScale < 760 ? 'low' : 'stacked';
  return { layout, headingInBar: layout !== 'stacked' && !tight };
}

export const FOCUS_HEADING = 'Choose your Focus 4';
