import type { ReactNode } from 'react';

import { taskCommands, useCommands } from '@/context/commands';
import { useSubmission } from '@/context/submission';
import { useSubtasks } from '@/context/subtasks';
import { deletionText } from '@/planner/tasks/deletion';
import type { Task } from '@/planner/tasks/task';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { Confirm } from '../layout/Confirm';

export const DELETE_TITLE = 'Delete this task?';

type Props = { task: Task; onDeleted(): void; onCancel(): void };

/** The subtasks that it names are deleted with the task, so that Undo brings them back too. */
export function DeleteQuestion({ task, onDeleted, onCancel }: Props): ReactNode {
  const commands = useCommands();
  const { failure, submit } = useSubmission(onDeleted);
  const subtasks = useSubtasks(task.id);
  if (!subtasks) return null;
  const ids = [task, ...subtasks].map(({ id }) => id);
  const remove = (): void => submit(() => commands.submit(taskCommands.remove(ids)));
  return (
    <>
      {failure && <Failure text={failure.text} onRetry={failure.onRetry && remove} />}
      <Confirm
        text={deletionText(task, subtasks)}
        action="Delete task"
        onConfirm={remove}
        onCancel={onCancel}
      />
    </>
  );
}

export function DeleteSheet({ task }: { task: Task }): ReactNode {
  const { close } = useSheets();
  return (
    <Sheet title={DELETE_TITLE}>
      <DeleteQuestion task={task} onDeleted={close} onCancel={close} />
    </Sheet>
  );
}
