import { type Control, useController, type UseControllerReturn } from 'react-hook-form';

import type { Task } from '@/planner/tasks/task';
import {
  changesFrom,
  type CheckedField,
  fieldProblem,
  type TaskFormValues,
} from '@/planner/tasks/task-form';

export type FieldProps = {
  task: Task | undefined;
  /** What the task held when the form opened. */
  before: TaskFormValues | null;
  control: Control<TaskFormValues>;
};

export function useCheckedField<Name extends CheckedField>(
  name: Name,
  { before, control }: FieldProps,
): UseControllerReturn<TaskFormValues, Name> {
  return useController({
    control,
    name,
    rules: { validate: (_, values) => fieldProblem(name, changesFrom(before, values)) ?? true },
  });
}
