import { FONT_FILES } from './fonts';

/** expo-font polls for each font, where the browser can simply say when it has loaded. */
export function loadFonts(): Promise<unknown> {
  return Promise.all(
    Object.entries(FONT_FILES).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
