import type { ReactNode } from 'react';

/** The frame stays on screen while one sheet replaces another. */
export type SheetFrameProps = { onClose(): void; children: ReactNode };

/** Each sheet has its own body inside that frame. */
export type SheetBodyProps = {
  title: string;
  tall: boolean;
  holdsDrag?: boolean;
  swipeable: boolean;
  children: ReactNode;
};
