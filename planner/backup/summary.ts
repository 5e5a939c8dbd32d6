import { hasContent } from '../check-in/check-in';
import { counted } from '../text/format';
import type { Contents } from './backup';

export type Tally = { finished: number; unfinished: number; lists: number; tasks: number };

/** What a backup holds, and what restoring it does. */
export type RestoreSummary = {
  holds: Tally;
  adds: Tally & { settings: number };
  /** Dates that are finished on both sides. */
  shared: number;
  setAside: number;
};

export function tally({ finished, unfinished, lists, tasks }: Contents): Tally {
  return {
    finished: finished.length,
    unfinished: unfinished.filter(hasContent).length,
    lists: lists.length,
    tasks: tasks.filter(({ deleted }) => !deleted).length,
  };
}

/** "2 check-ins, 1 unfinished check-in and 6 tasks", or null for nothing. */
function tallyText(counts: Tally & { settings?: number }): string | null {
  const parts = Object.entries({
    'check-in': counts.finished,
    'unfinished check-in': counts.unfinished,
    task: counts.tasks,
    list: counts.lists,
    setting: counts.settings,
  }).flatMap(([noun, count]) => (count ? counted(count, noun) : []));
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ') || null;
}

/** What the user is told before they agree. */
export function restoreNotes({ holds, adds, shared, setAside }: RestoreSummary): string[] {
  const added = tallyText(adds);
  return [
    `It holds ${tallyText(holds) ?? 'no check-ins or tasks'}.`,
    added ? `Restoring adds ${added}. Nothing is deleted.` : 'Nothing in it is missing here.',
    shared > 0 && `Both have a check-in on ${counted(shared, 'date')}, where this device’s stays.`,
    setAside > 0 &&
      `The words of ${counted(setAside, 'unfinished check-in')} have no room on their date, and will be kept in a task’s notes.`,
  ].filter((note) => note !== false);
}

export function restoredText({ adds, setAside }: RestoreSummary): string {
  const added = tallyText({ ...adds, tasks: adds.tasks + setAside });
  return added ? `Restored ${added}.` : 'Nothing was missing, so nothing has changed.';
}
