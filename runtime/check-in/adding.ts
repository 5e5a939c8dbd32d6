import { randomUUID } from 'expo-crypto';

import type { AddedTask, Addition, NamedList } from '@/planner/check-in/addition-types';
import {
  afterFailing,
  afterStoring,
  tasksOf,
  withAddition,
  withoutText,
} from '@/planner/check-in/additions';
import { applyAction, type Draft, SLOTS_FULL } from '@/planner/check-in/check-in';
import { MY_LIST } from '@/planner/tasks/lists';
import { isList, tasksProblem, typedTasks } from '@/planner/tasks/pasted-list';
import { cleanLine } from '@/planner/text/text';
import { storeAddition } from '@/storage/additions';

import type { SessionParts } from './parts';

/** Each add shows at once, and resolves once it is stored: to null if it was refused or failed. */
export type Adding = {
  /** Adds what stands in "Add task". A list must come parsed, as `tasks`. */
  addTyped(tasks?: AddedTask[], list?: NamedList): Promise<Addition | null>;
  addAndPick(title: string, list?: NamedList, notes?: string | null): Promise<Addition | null>;
  /** Stores what a reload or a kill left on its way. */
  resume(): void;
};

export function createAdding(
  { state, database, clock, drafts, failures, inTurn }: SessionParts,
  edit: (change: (draft: Draft) => Draft) => Promise<void> | null,
): Adding {
  const underWay = new Set<string>();
  let failed: { addition: Addition; pick: boolean }[] = [];

  /** The date may have changed meanwhile, and taken the addition along. */
  function settle(addition: Addition, change: typeof afterStoring): void {
    for (const [date, draft] of Object.entries(drafts.all())) {
      if (draft.adding.some(({ id }) => id === addition.id))
        void drafts.put(date, change(draft, addition));
    }
  }

  function store(
    addition: Addition,
    pick: boolean,
    held?: Promise<void>,
  ): Promise<Addition | null> {
    underWay.add(addition.id);
    return inTurn(async () => {
      try {
        // The stored draft must know the id first, or a kill would bring back the text of a task.
        await held;
        await database.write((writer) => storeAddition(writer, addition, clock.now()));
        settle(addition, afterStoring);
        if (failed.length === 0) failures.clear('add');
        return addition;
      } catch (error) {
        settle(addition, afterFailing);
        failed.push({ addition, pick });
        failures.report('add', retry, error);
        return null;
      } finally {
        underWay.delete(addition.id);
      }
    });
  }

  /** `rest` is what stays in the field, which is free at once for the next task. */
  async function add(addition: Addition, pick: boolean, rest: string): Promise<Addition | null> {
    if (addition.tasks.length === 0 || tasksProblem(addition.tasks)) return null;
    const held = edit((draft) => {
      const next = withAddition({ ...draft, newTask: rest }, addition);
      return pick ? applyAction(next, { kind: 'pickAll', tasks: tasksOf(addition) }).draft : next;
    });
    return held && store(addition, pick, held);
  }

  function addTyped(parsed?: AddedTask[], list: NamedList = MY_LIST): Promise<Addition | null> {
    const text = state.getState().draft.newTask;
    failed = [];
    const tasks = parsed ?? (isList(text) ? [] : typedTasks(text));
    return add({ id: randomUUID(), text, tasks, list }, false, '');
  }

  async function retry(): Promise<void> {
    failures.clear('add');
    const list = failed.at(-1)?.addition.list;
    const tries = failed.splice(0).map(({ addition, pick }) => {
      const rest = withoutText(state.getState().draft.newTask, addition);
      return rest === null ? null : add(addition, pick, rest);
    });
    // Text that was corrected since is added as it now stands.
    await Promise.all(tries.includes(null) ? [...tries, addTyped(undefined, list)] : tries);
  }

  return {
    addTyped,
    addAndPick(text, list = MY_LIST, notes = null) {
      const title = cleanLine(text);
      const tasks = title ? [{ title, notes, done: false }] : [];
      const { draft } = state.getState();
      const adding = add({ id: randomUUID(), text, tasks, list }, true, draft.newTask);
      const full = draft.picks.every(Boolean) && state.getState().draft !== draft;
      const message = tasksProblem(tasks) ?? (full ? SLOTS_FULL : null);
      if (message) state.setState({ message });
      return adding;
    },
    resume() {
      const waiting = Object.values(drafts.all()).flatMap(({ adding }) => adding);
      for (const addition of waiting) if (!underWay.has(addition.id)) void store(addition, false);
    },
  };
}
