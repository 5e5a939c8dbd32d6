import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { useFonts } from 'expo-font';

export const FONTS = { body: 'Jost', strong: 'JostSemiBold', heading: 'BricolageBold' } as const;

/** True once the fonts have loaded or failed: the system's font is better than no screen. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.body]: Jost_400Regular,
    [FONTS.strong]: Jost_600SemiBold,
    [FONTS.heading]: BricolageGrotesque_700Bold,
  });
  return loaded || error !== null;
}
