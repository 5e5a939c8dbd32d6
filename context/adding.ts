import { randomUUID } from 'expo-crypto';

import type { AddedTask, Addition, NamedList } from '@/planner/check-in/addition-types';
import { batchOf, idsOf } from '@/planner/check-in/additions';
import type { ChangeReport } from '@/planner/tasks/change-report';
import { isList, type PastedList } from '@/planner/tasks/pasted-list';
import { displayTitle } from '@/planner/tasks/task';
import { unmake } from '@/runtime/commands/inverses';
import { onlyOn } from '@/runtime/commands/runner';
import { addAll } from '@/runtime/commands/tasks';
import { createTypedTask } from '@/runtime/typed-task';
import { announce } from '@/ui/announce';
import { showToast } from '@/ui/Toast/toast-state';

import { attempt, failureText } from './failure';
import { oncePerRuntime } from './runtime';
import { undoOnThisScreen } from './undo';

/** The text of an "Add task" field, and the way to make tasks of it. */
export type Adder = {
  read(): string;
  subscribe(onChange: () => void): () => void;
  type(text: string): void;
  /** Frees the field at once for the next task. */
  add(pasted: PastedList & { tasks: AddedTask[] }, list: NamedList): void;
};

function reportOf(
  text: string,
  pasted: PastedList & { tasks: AddedTask[] },
  list: NamedList,
): ChangeReport {
  const task: AddedTask | undefined = pasted.tasks[0];
  return task && !task.done && !isList(text)
    ? { kind: 'added', task, list: list.name, due: task.due }
    : { kind: 'pasted', pasted };
}

type CheckInAdder = Adder & {
  addAndPick(title: string, list: NamedList, notes?: string | null): void;
};

/** Behind the gate, where the text and the tasks on their way are part of the draft. */
export const useCheckInAdder = oncePerRuntime((runtime): CheckInAdder => {
  const { session, commands } = runtime;

  async function offerUndo(adding: Promise<Addition | null>, report: ChangeReport): Promise<void> {
    const offer = undoOnThisScreen(runtime);
    const { date } = session.state.getState();
    const addition = await adding;
    if (!addition) return;
    const quiet = report.kind === 'added' && !report.due;
    if (quiet) announce(`Added ${displayTitle(report.task)}`);
    const inverse = onlyOn(date, { ...unmake(idsOf(batchOf(addition))), rearranges: true });
    offer({ report, quiet, undo: () => commands.run(inverse) });
  }

  const read = (): string => session.state.getState().draft.newTask;
  return {
    read,
    subscribe: session.state.subscribe,
    type: (text) => session.dispatch({ kind: 'type', field: 'newTask', text }),
    add(pasted, list) {
      const report = reportOf(read(), pasted, list);
      void offerUndo(session.addTyped(pasted.tasks, list), report);
    },
    addAndPick: (title, list, notes) =>
      offerUndo(session.addAndPick(title, list, notes), {
        kind: 'added',
        task: { title },
        list: list.name,
      }),
  };
});

/** On Today and in the Master list, which share one text. */
export const useDayAdder = oncePerRuntime((runtime): Adder => {
  const typed = createTypedTask(runtime.values);
  return {
    read: typed.text.getState,
    subscribe: typed.text.subscribe,
    type: (text) => typed.type(text).catch((error: unknown) => showToast(failureText(error))),
    add(pasted, list) {
      const offer = undoOnThisScreen(runtime);
      const addition = { id: randomUUID(), text: typed.text.getState(), tasks: pasted.tasks, list };
      const report = reportOf(addition.text, pasted, list);
      const store = async (): Promise<void> => {
        const { inverse } = await runtime.commands.run(addAll(addition));
        offer({ report, undo: inverse && (() => runtime.commands.run(inverse)) });
      };
      void attempt(() => typed.add(addition, store));
    },
  };
});
