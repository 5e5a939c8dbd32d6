import type { ReactNode } from 'react';

import { ICON_SIZE, type IconProps, useStroke } from './stroke';

// A clip for each icon would slow every frame of a list, and no path leaves its box.
const RIGID = { flexShrink: 0, overflow: 'visible' };

/** react-native-svg would add 60 kB to the script that a launch waits for. */
export function Icon(props: IconProps): ReactNode {
  const { size = ICON_SIZE } = props;
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={RIGID}>
      <path {...useStroke(props)} />
    </svg>
  );
}
