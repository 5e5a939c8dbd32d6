import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useToday } from '@/context/session';
import { usePainted } from '@/ui/timing/painted';
import { ToastDock } from '@/ui/Toast';

/** Each page has one. An Undo then ends with the screen, and with the day, that offered it. */
export function ScreenToasts(): ReactNode {
  const today = useToday();
  const painted = usePainted();
  return useIsFocused() && painted && <ToastDock key={today} />;
}
