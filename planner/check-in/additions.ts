// Tasks on their way from "Add task" into the list. The draft holds them until they are stored.
import { INITIAL_VALUES } from '../tasks/fields';
import type { Task } from '../tasks/task';
import { joinLines } from '../text/text';
import type { Addition, Batch } from './addition-types';
import { type Draft, withoutPicks } from './check-in';

/** The last four digits of the addition's UUID give way to the task's place in it. */
export function taskIdOf(additionId: string, index: number): string {
  return additionId.slice(0, -4) + index.toString(16).padStart(4, '0');
}

export function idsOf({ id, count }: Batch): string[] {
  return Array.from({ length: count }, (_, index) => taskIdOf(id, index));
}

export function batchOf({ id, tasks }: Addition): Batch {
  return { id, count: tasks.length };
}

/** The tasks as the list will show them once they are stored. */
export function tasksOf({ id, tasks, list }: Addition): Task[] {
  return tasks.map((task, index) => ({
    ...INITIAL_VALUES,
    ...task,
    id: taskIdOf(id, index),
    source: list.source,
    listId: list.id,
    listName: list.name,
    parent: null,
    doneAt: null,
    deleted: false,
    hidden: false,
    position: Number.MAX_SAFE_INTEGER - index,
  }));
}

export function withAddition(draft: Draft, addition: Addition): Draft {
  return {
    ...draft,
    adding: [...draft.adding, addition],
    added: [...draft.added, batchOf(addition)],
  };
}

export function afterStoring(draft: Draft, { id }: Addition): Draft {
  return { ...draft, adding: draft.adding.filter((other) => other.id !== id) };
}

function withoutBatch(draft: Draft, id: string): Draft {
  return { ...draft, added: draft.added.filter((batch) => batch.id !== id) };
}

/** Its text goes back into the field, above whatever was typed since. */
export function afterFailing(draft: Draft, addition: Addition): Draft {
  const unpicked = withoutPicks(afterStoring(draft, addition), [taskIdOf(addition.id, 0)]);
  return {
    ...withoutBatch(unpicked, addition.id),
    newTask: joinLines([addition.text, draft.newTask]),
  };
}

/** The field without the lines that `afterFailing` put there. Null if they were edited since. */
export function withoutText(field: string, { text }: Addition): string | null {
  const [lines, taken] = [`\n${field}\n`, `\n${text}\n`];
  return lines.includes(taken) ? lines.replace(taken, '\n').slice(1, -1) : null;
}
