import { blackA, mint, mintDark, red, redDark, sage, sageDark } from '@radix-ui/colors';

export type Scheme = 'light' | 'dark';
export type ThemePreference = Scheme | 'system';

function roles(scale: typeof mint, greys: typeof sage, errors: typeof red, scrim: string) {
  return {
    page: scale.mint1,
    backdrop: scale.mint2,
    fill: scale.mint3,
    fillHover: scale.mint4,
    fillPressed: scale.mint5,
    border: scale.mint5,
    borderStrong: scale.mint7,
    primary: scale.mint9,
    primaryHover: scale.mint10,
    // Step 9 is bright in both themes, so its text is the light theme's darkest step in both.
    onPrimary: mint.mint12,
    // In the light theme this reaches 4.5:1 on steps 1 to 4 only.
    accent: scale.mint11,
    text: scale.mint12,
    // Mint's own grey, for dates, lists, hints and placeholders, so that the user's words stand out.
    quiet: greys.sage11,
    quietBorder: greys.sage7,
    danger: errors.red11,
    dangerFill: errors.red2,
    dangerBorder: errors.red7,
    scrim,
  };
}

export type Colors = ReturnType<typeof roles>;
export type ColorRole = keyof Colors;

export const PALETTES: Record<Scheme, Colors> = {
  light: roles(mint, sage, red, blackA.blackA5),
  dark: roles(mintDark, sageDark, redDark, blackA.blackA8),
};
