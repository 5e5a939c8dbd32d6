import { useRuntime } from '@/context/runtime';
import { newTaskForm } from '@/context/unsaved-forms';
import type { Task } from '@/planner/tasks/task';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { TaskSheet } from './TaskSheet';

/** Opens the form for a task, or for a new one. */
export function useOpenTaskForm(): (task?: Task) => void {
  const sheets = useSheets();
  const { session } = useRuntime();
  return (task) =>
    sheets.open(<TaskSheet form={newTaskForm(session.state.getState().date, task)} task={task} />);
}
