import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useToday } from '@/context/session';
import { forgetUndo, undoNewest } from '@/context/undo';
import { useUndoKey } from '@/ui/Keyboard/undo-key';
import { useCoveredBySheet } from '@/ui/Sheet/SheetHost';
import { ToastDock } from '@/ui/Toast';

function Undo(): null {
  const covered = useCoveredBySheet();
  useUndoKey(() => covered || undoNewest());
  useEffect(() => forgetUndo, []);
  return null;
}

/** Each page has one. An Undo then ends with the screen, and with the day, that offered it. */
export function ScreenUndo(): ReactNode {
  const today = useToday();
  return useIsFocused() && <Undo key={today} />;
}

export function ScreenToasts(): ReactNode {
  return (
    <>
      <ScreenUndo />
      {useIsFocused() && <ToastDock />}
    </>
  );
}
