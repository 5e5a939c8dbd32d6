import {
  createContext,
  Fragment,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

type Sheets = {
  /** A `holdsText` sheet outlives `closeViews` for as long as it is open. */
  open(sheet: ReactNode, options?: { holdsText: boolean }): void;
  close(): void;
  /** Closes the sheet unless it holds text, so that nobody is cut off while typing. */
  closeViews(): void;
  /** Marks the sheet as holding text, until the returned call. */
  hold(): () => void;
};

const SheetsContext = createContext<Sheets | null>(null);
const OpenContext = createContext(false);

/** Shows one sheet at a time, above every screen and apart from the one that opened it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<ReactNode>(null);
  const [sheets] = useState(() => createSheets(setShown));
  return (
    <SheetsContext value={sheets}>
      <OpenContext value={Boolean(shown)}>{children}</OpenContext>
      {shown}
    </SheetsContext>
  );
}

function createSheets(show: (sheet: ReactNode) => void): Sheets {
  let serial = 0;
  let holds = 0;
  return {
    open(sheet, options) {
      // The key keeps a sheet from inheriting the state of the one that it replaces.
      show(
        <Fragment key={++serial}>
          {sheet}
          {options?.holdsText && <Hold />}
        </Fragment>,
      );
    },
    close: () => show(null),
    closeViews() {
      if (holds === 0) show(null);
    },
    hold() {
      holds++;
      return () => void holds--;
    },
  };
}

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it.');
  return sheets;
}

/** While this is mounted, `closeViews` leaves the sheet open. */
export function Hold(): null {
  const { hold } = useSheets();
  useLayoutEffect(hold, [hold]);
  return null;
}

/** Whether a sheet is over the screen, which must then leave the focus alone. */
export function useCoveredBySheet(): boolean {
  return useContext(OpenContext);
}
