import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useToday } from '@/context/session';
import { forgetUndo, undoNewest } from '@/context/undo';
import { useUndoKey } from '@/ui/Keyboard/undo-key';
import { useCoveredBySheet } from '@/ui/Sheet/SheetHost';
import { ToastDock } from '@/ui/Toast';

function Toasts(): ReactNode {
  const covered = useCoveredBySheet();
  useUndoKey(() => covered || undoNewest());
  useEffect(() => forgetUndo, []);
  return <ToastDock />;
}

/** Each page has one. An Undo then ends with the screen, and with the day, that offered it. */
export function ScreenToasts(): ReactNode {
  const today = useToday();
  return useIsFocused() && <Toasts key={today} />;
}
