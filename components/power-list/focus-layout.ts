import { useWindowDimensions } from 'react-native';

import { useKeyboardShown } from '@/ui/Keyboard';
import { useBreakpoints } from '@/ui/theme/breakpoints';

/** `sideways` is a phone on its side, `low` a small phone or large text, and `lowest` what a keyboard leaves of a phone. */
export type FocusLayout = 'columns' | 'sideways' | 'stacked' | 'low' | 'lowest';

/** Step 3 gives up what it must, so that whole rows stay in view. */
export function useFocusLayout(): { layout: FocusLayout; headingInBar: boolean } {
  const { wide, short, textScale } = useBreakpoints();
  const { width, height } = useWindowDimensions();
  const keyboard = useKeyboardShown();
  if (wide && !short) return { layout: 'columns', headingInBar: false };
  if (width > height && width >= 500) return { layout: 'sideways', headingInBar: true };
  const textHeight = height / textScale;
  const layout =
    keyboard || height < 540 || textHeight < 400 ? 'lowest' : textHeight < 760 ? 'low' : 'stacked';
  return { layout, headingInBar: layout !== 'stacked' };
}

export const FOCUS_HEADING = 'Choose your Focus 4';
