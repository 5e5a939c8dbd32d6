import { useId } from 'react';

import type { Task } from '@/planner/tasks/task';
import { readSubtasks } from '@/storage/subtasks';

import { useQuery } from './query';

/** Read afresh by each caller, since a question must never name what an earlier one saw. */
export function useSubtasks(id: string): Task[] | undefined {
  return useQuery({
    key: `subtasks of ${id} for ${useId()}`,
    topics: ['tasks'],
    read: (reader) => readSubtasks(reader, id),
  });
}
