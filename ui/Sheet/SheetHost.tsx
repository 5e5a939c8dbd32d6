import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';

import { Overlay } from '../Overlay';
import { SheetFrame } from './SheetFrame';
import { createSheets, NO_SHEET, type Sheets } from './sheets';

/** The open sheet's heading, which names its dialog. */
export const TITLE_ID = 'sheet-title';

const SheetsContext = createContext<Sheets | null>(null);
const OpenContext = createContext(false);
/** Whether this sheet has taken the place of another. */
export const ReplacesContext = createContext(false);

/**
 * Shows one sheet at a time, above every screen and apart from the one that opened it. The window
 * and its frame stay while one sheet replaces another: iOS may never show a second Modal.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState(NO_SHEET);
  const [{ sheets, requestClose, onClosed }] = useState(() => createSheets(setShown));
  const { sheet, serial, replaces, holdsText, panel } = shown;
  useEffect(() => {
    if (!sheet) onClosed(serial);
  }, [onClosed, sheet, serial]);

  // The key keeps a sheet from inheriting the state of the one that it replaces.
  const content = (
    <ReplacesContext key={serial} value={replaces}>
      {sheet}
      {holdsText && <Hold />}
    </ReplacesContext>
  );
  return (
    <SheetsContext value={sheets}>
      <OpenContext value={Boolean(sheet)}>{children}</OpenContext>
      {sheet && (
        <Overlay label={panel} labelledBy={panel ? undefined : TITLE_ID} onClose={requestClose}>
          {panel ? content : <SheetFrame onClose={requestClose}>{content}</SheetFrame>}
        </Overlay>
      )}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it.');
  return sheets;
}

/** While this is mounted, `closeViews` leaves the sheet open. */
export function Hold(): null {
  const { hold } = useSheets();
  useLayoutEffect(() => hold(), [hold]);
  return null;
}

/** Whether a sheet is over the screen. The caller draws again whenever that changes. */
export function useCoveredBySheet(): boolean {
  return useContext(OpenContext);
}
