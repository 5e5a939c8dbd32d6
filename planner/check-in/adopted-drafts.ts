import { BLANK_DRAFT, type Draft, hasWords, LINE_FIELDS, pickedIds } from './check-in';
import type { PlannerDay } from '../day/day';
import type { Drafts, EntryState } from '../day/new-day';
import { cleanLine, isBlank, joinLines } from '../text/text';

/** Words that another check-in of the same date has left no room for. */
export type SpareWords = { date: PlannerDay; editedAt: number; text: string };

function wordsMissingFrom(kept: Draft, draft: Draft): string {
  const fields = [...LINE_FIELDS, 'newTask'] as const;
  const keptText = fields.map((field) => cleanLine(kept[field])).join('\n');
  return joinLines(
    fields.map((field) => draft[field]).filter((text) => !keptText.includes(cleanLine(text))),
  );
}

function filledFrom(own: Draft, restored: Draft): Draft {
  const both = isBlank(own.newTask) || restored.newTask.includes(own.newTask) ? '' : own.newTask;
  return {
    ...restored,
    picks: pickedIds(own).length > 0 ? own.picks : restored.picks,
    newTask: joinLines([restored.newTask, both]),
  };
}

/** This device's drafts with a backup's taken in, once the backup's entries are stored. */
export function adoptDrafts(
  own: Drafts,
  restored: Drafts,
  entries: readonly EntryState[],
): { drafts: Drafts; spare: SpareWords[] } {
  const drafts = { ...own };
  const spare: SpareWords[] = [];
  for (const date of new Set([...Object.keys(own), ...Object.keys(restored)])) {
    const entry = entries.find((candidate) => candidate.date === date);
    const sides = [own[date], restored[date], entry?.draft].filter((side) => side !== undefined);
    const worded = sides.find(hasWords) ?? restored[date] ?? own[date] ?? BLANK_DRAFT;
    const mine = own[date] ?? worded;
    const kept = entry?.complete ? entry.draft : mine === worded ? mine : filledFrom(mine, worded);
    if (entry?.complete) delete drafts[date];
    else drafts[date] = kept;
    // A past date's entry is this device's own draft of it, and stays as it is.
    if (!own[date] && entry && !entry.complete && hasWords(entry.draft)) delete drafts[date];

    const standing = drafts[date] ?? entry?.draft ?? kept;
    for (const side of [own[date], restored[date]]) {
      const text = side ? wordsMissingFrom(standing, side) : '';
      if (side && text) spare.push({ date, editedAt: side.editedAt, text });
    }
  }
  return { drafts, spare };
}
