import { newLinesForm } from '@/context/unsaved-forms';
import type { Lines } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { LinesSheet } from './LinesSheet';

/** Opens the form that corrects a finished check-in's lines. */
export function useOpenLinesForm(): (date: PlannerDay, lines: Lines) => void {
  const sheets = useSheets();
  return (date, lines) => sheets.open(<LinesSheet form={newLinesForm(date, lines)} />);
}
