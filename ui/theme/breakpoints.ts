import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from './shapes';
import { useSystemTextScale } from './type-size';

type Breakpoints = {
  /** Room for a sidebar, or for two columns. */
  wide: boolean;
  /** A tablet on its side: two columns that are each roomy. */
  ample: boolean;
  /** An upright tablet: the sidebar folds to its icons, and leaves the room to the screen. */
  rail: boolean;
  /** A phone held upright, or Split View. */
  narrow: boolean;
  /** Large text on a phone: a word or two fill a line. */
  tight: boolean;
  /** A phone on its side, or large text: every line of height counts. */
  short: boolean;
  /** The window's width as the text feels it: large text makes a window narrow. */
  textWidth: number;
  textScale: number;
};

export function useBreakpoints(): Breakpoints {
  const { width, height } = useWindowDimensions();
  const textScale = Math.min(useSystemTextScale(), MAX_TEXT_SCALE);
  const textWidth = width / textScale;
  const wide = width >= 768 && textWidth >= 560;
  const ample = textWidth >= 1000;
  return {
    wide,
    ample,
    rail: wide && (!ample || height > width),
    narrow: textWidth < 500,
    tight: textWidth < 300,
    short: height / textScale < 500,
    textWidth,
    textScale,
  };
}
