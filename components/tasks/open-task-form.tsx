import type { Task } from '@/planner/task';
import { useSheets } from '@/ui/sheet/SheetHost';

import { TaskSheet } from './TaskSheet';

/** Opens the form for a task, or for a new one. */
export function useOpenTaskForm(): (task?: Task) => void {
  const sheets = useSheets();
  return (task) => sheets.open(<TaskSheet task={task} />, { holdsText: true });
}
