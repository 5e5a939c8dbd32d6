import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ICON_PATHS, type IconName } from './paths';
import type { ColorRole } from '../theme/palette';
import { useColors } from '../theme/ThemeProvider';

export type IconProps = { name: IconName; size?: number; tone?: ColorRole; weight?: number };

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 22, tone = 'accent', weight = 1.8 }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={useColors()[tone]}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
