import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SlideProps } from './entrance';

/** public/index.html animates this in CSS, so that the gate does not wait for Reanimated to load. */
export function Slide({ from, style, children }: SlideProps): ReactNode {
  return (
    <View {...(from && { dataSet: { slideFrom: from } })} style={style}>
      {children}
    </View>
  );
}
