import { createContext, type ReactNode, useContext, useState } from 'react';

type Sheets = {
  /** A `holdsText` sheet outlives `closeViews`, so that nobody is cut off while typing. */
  open(sheet: ReactNode, options?: { holdsText: boolean }): void;
  close(): void;
  closeViews(): void;
};

type Open = { sheet: ReactNode; holdsText: boolean } | null;

const SheetsContext = createContext<Sheets | null>(null);
const OpenContext = createContext(false);

/** Shows one sheet at a time, above every screen and apart from the one that opened it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<Open>(null);
  const [sheets] = useState<Sheets>(() => ({
    open: (sheet, options) => setShown({ sheet, holdsText: options?.holdsText ?? false }),
    close: () => setShown(null),
    closeViews: () => setShown((current) => (current?.holdsText === false ? null : current)),
  }));
  return (
    <SheetsContext value={sheets}>
      <OpenContext value={Boolean(shown)}>{children}</OpenContext>
      {shown?.sheet}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it.');
  return sheets;
}

/** Whether a sheet is over the screen, which must then leave the focus alone. */
export function useCoveredBySheet(): boolean {
  return useContext(OpenContext);
}
