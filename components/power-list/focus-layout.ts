import { useWindowDimensions } from 'react-native';

import { useKeyboardShown } from '@/ui/Keyboard';
import { useBreakpoints } from '@/ui/theme/breakpoints';

/**
 * `sideways` is a phone on its side, `low` and `lower` are small phones or large text,
 *  and `lowest` what a keyboard leaves of a phone.
 */
export type FocusLayout = 'columns' | 'sideways' | 'stacked' | 'low' | 'lower' | 'lowest';

/** Step 3 gives up what it must, so that whole rows stay in view. */
export function useFocusLayout(): { layout: FocusLayout; headingInBar: boolean } {
  const { wide, short, textScale } = useBreakpoints();
  const { width, height } = useWindowDimensions();
  const keyboard = useKeyboardShown();
  if (wide && !short) return { layout: 'columns', headingInBar: false };
  if (width > height && width >= 500) return { layout: 'sideways', headingInBar: true };
  const textHeight = height / textScale;
  if (keyboard || height < 540 || textHeight < 400) return { layout: 'lowest', headingInBar: true };
  if (textHeight >= 760) return { layout: 'stacked', headingInBar: false };
  return { layout: height < 620 ? 'lower' : 'low', headingInBar: true };
}

export const FOCUS_HEADING = 'Choose your Focus 4';
