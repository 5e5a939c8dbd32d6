import { hasContent } from '../check-in/check-in';
import { someTitles } from '../tasks/some-titles';
import { counted } from '../text/format';
import type { Contents } from './backup';
import type { Clash } from './restore-plan';

export type Tally = { finished: number; unfinished: number; lists: number; tasks: number };

/** What a backup holds, and what restoring it does. */
export type RestoreSummary = {
  holds: Tally;
  adds: Tally & { settings: number };
  clashes: Clash[];
  /** The titles of the tasks that were deleted here, and that come back. */
  returning: string[];
  offers: number;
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
export function restoreNotes({
  holds,
  adds,
  clashes,
  returning,
  offers,
  setAside,
}: RestoreSummary): string[] {
  const added = tallyText(adds);
  return [
    `It holds ${tallyText(holds) ?? 'no check-ins or tasks'}.`,
    added
      ? `Restoring adds ${added}. Nothing is deleted.`
      : clashes.length === 0 && 'Nothing in it is missing here.',
    returning.length > 0 &&
      `${counted(returning.length, 'task')} that you deleted will come back: ${someTitles(returning)}.`,
    offers > 0 && `It has ${counted(offers, 'unsent edit')}, which Profile will offer to put back.`,
    setAside > 0 &&
      `The words of ${counted(setAside, 'unfinished check-in')} have no room on their date, and will be kept in a task’s notes.`,
  ].filter((note) => note !== false);
}

export function restoredText({ adds, setAside, offers }: RestoreSummary): string {
  const added = tallyText({ ...adds, tasks: adds.tasks + setAside });
  if (added) return `Restored ${added}.`;
  return offers > 0
    ? `Profile has the backup’s ${counted(offers, 'unsent edit')}.`
    : 'Nothing was missing, so nothing has changed.';
}
