import type { Task } from '@/planner/tasks/task';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { TaskSheet } from './TaskSheet';

/** Opens the form for a task, or for a new one. */
export function useOpenTaskForm(): (task?: Task) => void {
  const sheets = useSheets();
  return (task) => sheets.open(<TaskSheet task={task} />, { holdsText: true });
}
