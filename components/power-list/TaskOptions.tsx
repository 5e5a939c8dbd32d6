import type { ReactNode } from 'react';

import { useCommands } from '@/context/commands';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { Sheet } from '@/ui/Sheet';

import { TaskFacts } from './TaskFacts';
import { TaskTiles } from './TaskTiles';

export function TaskOptions({ task }: { task: Task }): ReactNode {
  const { perform } = useCommands();
  return (
    <Sheet title={displayTitle(task)}>
      <TaskFacts task={task} />
      <TaskTiles task={task} onCommand={perform} />
    </Sheet>
  );
}
