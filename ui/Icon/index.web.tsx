import type { ReactNode } from 'react';

import type { IconProps } from './index';
import { ICON_PATHS } from './paths';
import { useColors } from '../theme/ThemeProvider';

const RIGID = { flexShrink: 0 };

/** react-native-svg's layer over the browser's own SVG costs more than the rest of a row. */
export function Icon({ name, size = 22, tone = 'accent', weight = 1.8 }: IconProps): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={RIGID}>
      <path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={useColors()[tone]}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
