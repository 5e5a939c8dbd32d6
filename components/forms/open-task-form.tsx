import { useRuntime } from '@/context/runtime';
import { newTaskForm } from '@/context/unsaved-forms';
import type { Task } from '@/planner/tasks/task';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { TaskSheet } from './TaskSheet';

/** Opens the form for a task, or for a new one in the list that `listId` names. */
export function useOpenTaskForm(): (task: Task | undefined, listId?: string) => void {
  const sheets = useSheets();
  const { session } = useRuntime();
  return (task, listId) =>
    sheets.open(
      <TaskSheet form={newTaskForm(session.state.getState().date, task, listId)} task={task} />,
    );
}
