import type { ReactNode } from 'react';

import { taskCommands, useCommands } from '@/context/commands';
import type { Task } from '@/planner/tasks/task';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { DELETE_TITLE, DeleteQuestion } from './DeleteQuestion';

function DeleteSheet(props: { task: Task; afterUndo?(): void }): ReactNode {
  const { close } = useSheets();
  return (
    <Sheet title={DELETE_TITLE}>
      <DeleteQuestion {...props} onDeleted={close} onCancel={close} />
    </Sheet>
  );
}

/** A local task goes at once, with Undo. A synced one is asked about first. */
export function useDeleteTask(): (task: Task, afterUndo?: () => void) => void {
  const sheets = useSheets();
  const commands = useCommands();
  return (task, afterUndo) => {
    if (task.source !== 'local')
      return sheets.open(<DeleteSheet task={task} afterUndo={afterUndo} />);
    sheets.close();
    void commands.perform(taskCommands.remove([task.id]), afterUndo);
  };
}
