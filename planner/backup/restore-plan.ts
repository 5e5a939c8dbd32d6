import type { Contents, DatedContents, SavedTask, SwappedOut, UnfinishedDay } from './backup';
import { sameTasks } from './same-tasks';
import { adoptDrafts, type SpareWords, spareWordsId } from '../check-in/adopted-drafts';
import { BLANK_DRAFT, hasContent, type Lines } from '../check-in/check-in';
import type { PlannerDay } from '../day/day';

/** This device's side. Its tasks include the deleted ones. */
export type Here = Contents & {
  today: PlannerDay;
  /** Tasks whose deletion is still on its way to their source. */
  beingDeleted: ReadonlySet<string>;
};

/** What a restore adds, under this device's task ids. */
export type RestorePlan = Contents & {
  /** Each becomes a task's notes. */
  setAside: SpareWords[];
};

function byDate<Day extends { date: PlannerDay }>(days: readonly Day[]): Map<PlannerDay, Day> {
  return new Map(days.map((day) => [day.date, day]));
}

/** The words of `day` that the check-in which keeps its date does not have. */
function spareWords(day: UnfinishedDay, kept: Lines): SpareWords[] {
  const entry = { date: day.date, complete: true, draft: { ...BLANK_DRAFT, ...kept } };
  return adoptDrafts({}, { [day.date]: day }, [entry]).spare;
}

/** A date has one check-in: a finished one before an unfinished one, and then this device's. */
function daysToAdd(here: Here, backup: DatedContents): Omit<RestorePlan, 'tasks'> {
  const finishedHere = byDate(here.finished);
  const unfinishedHere = byDate(here.unfinished);
  const finished = backup.finished.filter(({ date }) => !finishedHere.has(date));
  const setAside = finished.flatMap((day) => {
    const begun = unfinishedHere.get(day.date);
    return begun ? spareWords(begun, day) : [];
  });

  const unfinished: UnfinishedDay[] = [];
  for (const saved of backup.unfinished) {
    // What stood in "Add task" would be out of reach on a date that has ended.
    const ended = saved.date === backup.savedOn && saved.date < here.today;
    const day = ended ? { ...saved, newTask: '' } : saved;
    const begun = unfinishedHere.get(day.date);
    const own = finishedHere.get(day.date) ?? (begun && hasContent(begun) ? begun : undefined);
    if (!own && (!begun || hasContent(day))) unfinished.push(day);
    setAside.push(...spareWords(saved, own ?? day));
  }
  return { finished, unfinished, setAside };
}

export function planRestore(here: Here, backup: DatedContents): RestorePlan {
  const matches = sameTasks(here.tasks, backup.tasks);
  const idHere = (id: string): string => matches.get(id)?.id ?? id;
  const withIdHere = <Held extends SwappedOut>(held: Held): Held => ({
    ...held,
    taskId: idHere(held.taskId),
  });

  const days = daysToAdd(here, backup);
  const finished = days.finished.map((day) => ({
    ...day,
    slots: day.slots.map(withIdHere),
    swappedOut: day.swappedOut.map(withIdHere),
  }));
  const unfinished = days.unfinished.map((day) => ({
    ...day,
    picks: day.picks.map((pick) => pick && { ...pick, id: idHere(pick.id) }),
  }));

  const inSlots = new Set(finished.flatMap(({ slots }) => slots.map(({ taskId }) => taskId)));
  const isMissing = (task: SavedTask): boolean => {
    const own = matches.get(task.id);
    if (task.deleted) return !own && inSlots.has(task.id);
    return !own || (own.deleted && !here.beingDeleted.has(own.id));
  };
  const tasks = backup.tasks.filter(isMissing).map((task) => ({ ...task, id: idHere(task.id) }));

  const taken = new Set([...here.tasks, ...tasks].map(({ id }) => id));
  const setAside = days.setAside.filter((day) => !taken.has(spareWordsId(day)));
  return { finished, unfinished, tasks, setAside };
}
