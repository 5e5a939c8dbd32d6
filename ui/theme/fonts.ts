import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';

import { SLANTED_FILES } from './slanted';

export const FONTS = { body: 'Jost', strong: 'JostSemiBold', heading: 'BricolageBold' } as const;

export const FONT_FILES = {
  [FONTS.body]: Jost_400Regular,
  [FONTS.strong]: Jost_600SemiBold,
  [FONTS.heading]: BricolageGrotesque_700Bold,
  ...SLANTED_FILES,
};
