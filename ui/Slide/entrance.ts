import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const ENTRANCE_TIME = 320;

export type EntranceSide = 'right' | 'left' | 'below';

export type SlideProps = {
  /** Null shows the content at once. */
  from: EntranceSide | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};
