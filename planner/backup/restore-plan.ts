import { adoptDrafts, type SpareWords, spareWordsId } from '../check-in/adopted-drafts';
import { BLANK_DRAFT, hasContent, type Lines } from '../check-in/check-in';
import type { PlannerDay } from '../day/day';
import type { Contents, DatedContents, SavedList, SwappedOut, UnfinishedDay } from './backup';
import { type Known, missingTasks } from './missing-tasks';
import { sameTasks } from './same-tasks';

/** This device's side. Its tasks include the deleted ones. */
export type Here = Contents & Pick<Known, 'beingDeleted'> & { today: PlannerDay };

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
function daysToAdd(here: Here, backup: DatedContents): Omit<RestorePlan, 'tasks' | 'lists'> {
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

/** This device's list with the same id, or else with the same name. */
function sameList(here: readonly SavedList[], saved: SavedList): SavedList | undefined {
  return (
    here.find(({ id }) => id === saved.id) ??
    here.find(({ name }) => name.toLowerCase() === saved.name.toLowerCase())
  );
}

export function planRestore(here: Here, backup: DatedContents): RestorePlan {
  const matches = sameTasks(here.tasks, backup.tasks);
  const days = daysToAdd(here, backup);
  const { idHere, ...missing } = missingTasks({ ...here, matches }, backup.tasks, days.finished);
  const withIdHere = <Held extends SwappedOut>(held: Held): Held => ({
    ...held,
    taskId: idHere(held.taskId),
  });

  const finished = days.finished.map((day) => ({
    ...day,
    slots: day.slots.map(withIdHere),
    swappedOut: day.swappedOut.map(withIdHere),
  }));
  const unfinished = days.unfinished.map((day) => ({
    ...day,
    picks: day.picks.map((pick) => pick && { ...pick, id: idHere(pick.id) }),
  }));

  const listIds = new Map(backup.lists.map((list) => [list.id, sameList(here.lists, list)?.id]));
  const lists = backup.lists.filter(({ id }) => !listIds.get(id));
  const tasks = missing.tasks.map((task) => ({
    ...task,
    listId: listIds.get(task.listId) ?? task.listId,
  }));

  const taken = new Set([...here.tasks, ...tasks].map(({ id }) => id));
  const setAside = days.setAside.filter((day) => !taken.has(spareWordsId(day)));
  return { finished, unfinished, lists, tasks, setAside };
}
