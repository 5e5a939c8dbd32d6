import type { ReactNode } from 'react';

import { type Command, taskCommands, tick } from '@/context/commands';
import { useToday } from '@/context/session';
import { isPutOff } from '@/planner/tasks/putting-off';
import type { Task } from '@/planner/tasks/task';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tile, Tiles } from '@/ui/Tile';

import { DeleteSheet } from '../forms/DeleteQuestion';
import { useOpenTaskForm } from '../forms/open-task-form';
import { PutOffTiles } from '../tasks/PutOffTiles';

type Props = {
  task: Task;
  /** Runs a tile's change. */
  onCommand(command: Command): void;
  children?: ReactNode;
};

/** What can be done with a task on the spot, without leaving the check-in. */
export function TaskTiles({ task, onCommand, children }: Props): ReactNode {
  const sheets = useSheets();
  const openForm = useOpenTaskForm();
  const today = useToday();
  const run = (command: Command): void => {
    sheets.close();
    onCommand(command);
  };
  // A synced task is asked about first.
  const remove = (): void =>
    task.source === 'local'
      ? run(taskCommands.remove([task.id]))
      : sheets.open(<DeleteSheet task={task} />);
  return (
    <Tiles>
      {task.done ? (
        <Tile text="Reopen" icon="undo" onPress={() => run(tick(task.id, false))} />
      ) : (
        <>
          <PutOffTiles onChoose={(until) => run(taskCommands.putOff([task.id], until))} />
          {isPutOff(task, today) && (
            <Tile
              text="Bring back"
              icon="undo"
              onPress={() => run(taskCommands.bringBack(task.id))}
            />
          )}
          <Tile text="Already done" icon="checkCircle" onPress={() => run(tick(task.id, true))} />
        </>
      )}
      <Tile text="Edit" icon="pencil" onPress={() => openForm(task)} />
      <Tile text="Delete" icon="trash" onPress={remove} />
      {children}
    </Tiles>
  );
}
