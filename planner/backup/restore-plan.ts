import { adoptDrafts, type SpareWords, spareWordsId } from '../check-in/adopted-drafts';
import { BLANK_DRAFT, hasContent, LINE_FIELDS, type Lines } from '../check-in/check-in';
import type { PlannerDay } from '../day/day';
import type { LostText } from '../sources/lost-text';
import { differingFields } from '../tasks/fields';
import {
  type Contents,
  type DatedContents,
  type FinishedDay,
  savedContent,
  type SavedList,
  type SavedTask,
  type SwappedOut,
  type UnfinishedDay,
} from './backup';
import { type Known, missingTasks } from './missing-tasks';
import { sameTasks } from './same-tasks';
import { unsentFields } from './unsent';

/** This device's side. Its tasks include the deleted ones. */
export type Here = Contents & Pick<Known, 'beingDeleted'> & { today: PlannerDay };

/** A date on which each side finished a check-in, with different words. */
export type Clash = { date: PlannerDay; own: FinishedDay; saved: FinishedDay };

/** What a restore adds, under this device's task ids. */
export type RestorePlan = Contents & {
  /** Each becomes a task's notes. */
  setAside: SpareWords[];
  /** Newest first. */
  clashes: Clash[];
  /** This device's check-ins that make way for the backup's. */
  replaced: FinishedDay[];
  /** Those of `tasks` that had been deleted here. */
  returning: SavedTask[];
  /** The ids of the tasks that today's record has to catch up with. */
  followed: string[];
  /** Edits that the backup had yet to send, to tasks that this device has. */
  offers: Omit<LostText, 'id' | 'source'>[];
};

function byDate<Day extends { date: PlannerDay }>(days: readonly Day[]): Map<PlannerDay, Day> {
  return new Map(days.map((day) => [day.date, day]));
}

/** The words of `day` that the check-in which keeps its date does not have. */
function spareWords(day: UnfinishedDay, kept: Lines): SpareWords[] {
  const entry = { date: day.date, complete: true, draft: { ...BLANK_DRAFT, ...kept } };
  return adoptDrafts({}, { [day.date]: day }, [entry]).spare;
}

function clashesOf(here: Here, backup: Contents): Clash[] {
  const finishedHere = byDate(here.finished);
  return backup.finished
    .flatMap((saved) => {
      const own = finishedHere.get(saved.date);
      const differs = own && LINE_FIELDS.some((field) => own[field] !== saved[field]);
      return differs ? { date: saved.date, own, saved } : [];
    })
    .reverse();
}

/** A date has one check-in: a finished one before an unfinished one, and then this device's. */
function daysToAdd(
  here: Here,
  backup: DatedContents,
): Pick<RestorePlan, 'finished' | 'unfinished' | 'setAside'> {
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

function offerOf(saved: SavedTask, own: SavedTask | undefined): RestorePlan['offers'] {
  if (!own?.origin || !saved.origin || own.deleted || saved.deleted) return [];
  // This device made that edit, or has been through it.
  if (own.id === saved.id && own.updatedAt >= saved.updatedAt) return [];
  const content = savedContent(saved);
  const differing = differingFields(content, savedContent(own));
  const fields = unsentFields(content, saved.origin).filter((field) => differing.includes(field));
  return fields.length > 0 ? [{ ...content, taskId: own.id, cause: 'restored', fields }] : [];
}

/** On the dates in `preferred`, the backup's check-in replaces one that clashes with it. */
export function planRestore(
  here: Here,
  backup: DatedContents,
  preferred: readonly PlannerDay[],
): RestorePlan {
  const matches = sameTasks(here.tasks, backup.tasks);
  const clashes = clashesOf(here, backup);
  const replaced = clashes.filter(({ date }) => preferred.includes(date)).map(({ own }) => own);
  const staying = here.finished.filter((day) => !replaced.includes(day));
  const days = daysToAdd({ ...here, finished: staying }, backup);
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
  const deletedHere = new Set(here.tasks.filter(({ deleted }) => deleted).map(({ id }) => id));
  const returning = tasks.filter(({ id }) => deletedHere.has(id));
  const offers = backup.tasks.flatMap((task) => offerOf(task, matches.get(task.id)));
  // A day that had ended where the backup was saved stays as it ended, even if it is today here.
  const live = finished.find(({ date }) => date === here.today && date >= backup.savedOn);
  const followed = [
    ...returning.map(({ id }) => id),
    ...(live?.slots ?? []).map(({ taskId }) => taskId),
  ];
  return {
    finished,
    unfinished,
    lists,
    tasks,
    setAside,
    clashes,
    replaced,
    returning,
    followed,
    offers,
  };
}
