import { type TextStyle, useWindowDimensions } from 'react-native';

/** A font at a size that follows the system's text size. */
export function typeface(family: string, size: number, lineHeight: number): TextStyle {
  return { fontFamily: family, fontSize: size, lineHeight };
}

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
