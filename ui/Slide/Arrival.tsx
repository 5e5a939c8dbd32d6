import type { ReactNode } from 'react';

import type { SlideProps } from './entrance';
import { TapGuard } from '../TapGuard';
import { Slide } from './index';

const FILL = { flex: 1 };

/** A screen that replaces another under the finger. */
export function Arrival({ from, children }: Omit<SlideProps, 'style'>): ReactNode {
  return (
    <>
      <Slide from={from} style={FILL}>
        {children}
      </Slide>
      {from && <TapGuard />}
    </>
  );
}
