import { PixelRatio, type TextStyle, useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from './shapes';

/** A font at a size that follows the system's text size. */
export function typeface(family: string, size: number, lineHeight: number): TextStyle {
  return { fontFamily: family, fontSize: size, lineHeight };
}

/** A length that grows with the text, for a shape that holds some. */
export function scaled(size: number): number {
  return size * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
}

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
