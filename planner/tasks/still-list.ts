// A list that holds still. It is laid out once, and later changes show in the rows' old places.
import type { Task } from './task';
import type { Section } from './task-rows';

/** Sorts tasks into a screen's sections, and leaves out those that it does not show. */
export type Arrange = (tasks: readonly Task[]) => Section[];

export type StillList = {
  /** The tasks as they were laid out. */
  laidOut: readonly Task[];
  sections: readonly Section[];
  /** What has arrived since, which goes below all the rest. */
  late: readonly Section[];
  /** By id, each task that has changed since. Null for one that has gone. */
  changes: ReadonlyMap<string, Task | null>;
};

/** The tasks that only one side has. Both are newest first, and share their unchanged tasks. */
function difference(before: readonly Task[], now: readonly Task[]): [old: Task[], fresh: Task[]] {
  const [old, fresh]: [Task[], Task[]] = [[], []];
  let at = 0;
  for (const task of now) {
    let other = before[at];
    while (other && other !== task && other.position >= task.position) {
      old.push(other);
      other = before[++at];
    }
    if (other === task) at++;
    else fresh.push(task);
  }
  return [old.concat(before.slice(at)), fresh];
}

const NO_CHANGES: StillList['changes'] = new Map();
const NONE_LATE: StillList['late'] = [];

export function layOut(tasks: readonly Task[], arrange: Arrange): StillList {
  return { laidOut: tasks, sections: arrange(tasks), late: NONE_LATE, changes: NO_CHANGES };
}

/** Lays the list out afresh, but for its ticked and reopened rows, which stay where they belonged. */
export function layOutAgain(list: StillList, tasks: readonly Task[], arrange: Arrange): StillList {
  const [old, fresh] = difference(list.laidOut, tasks);
  const changed = new Set(old);
  const shown = [
    ...list.sections.map((each) => each.tasks.filter((task) => changed.has(task))),
    ...list.late.map((each) => each.tasks),
  ].flat();
  const before = new Map(shown.map((task) => [task.id, task]));
  const ticked = fresh.filter(({ id, done }) => before.get(id)?.done === !done);
  if (ticked.length === 0) return layOut(tasks, arrange);
  const unticked = new Map(
    ticked.map((task) => [
      task,
      { ...task, done: !task.done, doneAt: before.get(task.id)?.doneAt ?? null },
    ]),
  );
  return {
    ...layOut(
      tasks.map((task) => unticked.get(task) ?? task),
      arrange,
    ),
    changes: new Map(ticked.map((task) => [task.id, task])),
  };
}

function idsIn(sections: readonly Section[]): Set<string> {
  return new Set(sections.flatMap(({ tasks }) => tasks.map(({ id }) => id)));
}

/** Takes in the tasks as they are now, and moves no row. */
export function holdStill(list: StillList, tasks: readonly Task[], arrange: Arrange): StillList {
  const [old, fresh] = difference(list.laidOut, tasks);
  const changes = new Map<string, Task | null>();
  for (const id of [...list.changes.keys(), ...old.map((task) => task.id)]) changes.set(id, null);
  for (const task of fresh) changes.set(task.id, task);

  let { sections, late } = list;
  const placed = idsIn([...arrange(old), ...late]);
  for (const arrived of arrange(fresh)) {
    // A section that folds away whole is at the foot already, so it takes its own newcomers.
    const home = sections.find(({ key, foldsTo }) => key === arrived.key && foldsTo === 0);
    const known = home && arrived.tasks.length > 0 ? idsIn([home]) : placed;
    const newcomers = arrived.tasks.filter(({ id }) => !known.has(id));
    if (newcomers.length === 0) continue;
    const joined = (each: Section): Section => ({ ...each, tasks: each.tasks.concat(newcomers) });
    const last = late.at(-1);
    if (home) sections = sections.map((each) => (each === home ? joined(each) : each));
    else if (last?.key === arrived.key) late = [...late.slice(0, -1), joined(last)];
    else late = [...late, { ...arrived, tasks: newcomers }];
  }
  return { laidOut: list.laidOut, sections, late, changes };
}

export function isEmpty(list: StillList | undefined): boolean {
  return list?.late.length === 0 && list.sections.every(({ tasks }) => tasks.length === 0);
}
