import type { TextStyle } from 'react-native';

const REM = 16;

/** Sizes in rem follow the browser's text size. React Native's types only know numbers. */
export function typeface(family: string, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily: `${family}, system-ui, sans-serif`,
    fontSize: `${size / REM}rem`,
    lineHeight: `${lineHeight / REM}rem`,
  } as unknown as TextStyle;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;

export function scaled(size: number): number {
  return size * scale;
}

export function useSystemTextScale(): number {
  return scale;
}
