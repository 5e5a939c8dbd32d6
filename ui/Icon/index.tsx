import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ICON_SIZE, type IconProps, useStroke } from './stroke';

/** Always decoration: the control around it carries the name. */
export function Icon(props: IconProps): ReactNode {
  const { size = ICON_SIZE } = props;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path {...useStroke(props)} />
    </Svg>
  );
}
