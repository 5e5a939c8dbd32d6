import type { ReactNode } from 'react';

import { borrowFocus } from '../announce';

type Options = {
  /** The sheet outlives `closeViews` for as long as it is open. */
  holdsText?: boolean;
  /** The name of something that draws its own frame, as the menu does. */
  panel?: string;
};

export type Sheets = {
  open(sheet: ReactNode, options?: Options): void;
  close(): void;
  /** Closes the sheet unless it holds text, so that nobody is cut off while typing. */
  closeViews(): void;
  /** Marks the sheet as holding text, until the returned call. */
  hold(): () => void;
  /** Escape, Back and a tap outside call `ask` in place of closing, until the returned call. */
  askBeforeClosing(ask: () => void): () => void;
  /** Runs `work` as soon as no sheet is open, unless the returned call comes first. */
  whenClosed(work: () => void): () => void;
};

type Shown = Options & { sheet: ReactNode; serial: number; replaces: boolean };

export const NO_SHEET: Shown = { sheet: null, serial: 0, replaces: false };

type Host = { sheets: Sheets; requestClose(): void; onClosed(serial: number): void };

export function createSheets(show: (shown: Shown) => void): Host {
  let serial = 0;
  let holds = 0;
  let ask: (() => void) | null = null;
  /** Set for as long as a sheet is on screen. */
  let returnFocus: (() => void) | null = null;
  const waiting = new Set<() => void>();

  const sheets: Sheets = {
    open(sheet, options) {
      show({ ...options, sheet, serial: ++serial, replaces: returnFocus !== null });
      returnFocus ??= borrowFocus();
    },
    close() {
      if (returnFocus) show({ ...NO_SHEET, serial });
    },
    closeViews() {
      if (holds === 0) sheets.close();
    },
    hold() {
      holds++;
      return () => void holds--;
    },
    askBeforeClosing(question) {
      ask = question;
      return () => void (ask = null);
    },
    whenClosed(work) {
      if (returnFocus) waiting.add(work);
      else work();
      return () => void waiting.delete(work);
    },
  };

  return {
    sheets,
    requestClose: () => (ask ?? sheets.close)(),
    onClosed(closed) {
      // Another sheet may already be on its way.
      if (closed !== serial) return;
      returnFocus?.();
      returnFocus = null;
      for (const work of waiting) work();
      waiting.clear();
    },
  };
}
