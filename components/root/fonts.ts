import { create } from 'zustand';

import { loadFonts } from '@/ui/theme/load-fonts';

/** Also true once loading has failed: the system's font is better than no screen. */
export const useFontsSettled = create(() => false);

const settle = (): void => useFontsSettled.setState(true, true);
loadFonts().then(settle, settle);
