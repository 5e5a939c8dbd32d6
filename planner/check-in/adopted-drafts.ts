import type { PlannerDay } from '../day/day';
import type { Drafts, EntryState } from '../day/new-day';
import { cleanLine, joinLines } from '../text/text';
import { BLANK_DRAFT, type Draft, hasWords, LINE_FIELDS, pickedIds } from './check-in';

/** Words that another check-in of the same date has left no room for. */
export type SpareWords = { date: PlannerDay; editedAt: number; text: string };

export function spareWordsId({ date, editedAt }: Pick<SpareWords, 'date' | 'editedAt'>): string {
  return `unfinished-${date}-${editedAt}`;
}

function holdsLines(text: string, lines: string): boolean {
  return `\n${text}\n`.includes(`\n${lines}\n`);
}

function wordsMissingFrom(kept: Draft, draft: Draft): string {
  const fields = [...LINE_FIELDS, 'newTask'] as const;
  const keptTexts = fields.map((field) => cleanLine(kept[field]));
  // A line that was cut short is the start of its own field. "Add task" may hold both sides' lines.
  const isKept = (field: (typeof fields)[number]): boolean => {
    const text = cleanLine(draft[field]);
    return field === 'newTask'
      ? holdsLines(kept.newTask, draft.newTask)
      : keptTexts.includes(text) || cleanLine(kept[field]).startsWith(`${text} `);
  };
  return joinLines(fields.filter((field) => !isKept(field)).map((field) => draft[field]));
}

/** This device's picks and "Add task" text stay beside the words that it takes in. */
function filledFrom(own: Draft, other: Draft): Draft {
  const { picks } = pickedIds(own).length > 0 ? own : other;
  const newTask = holdsLines(own.newTask, other.newTask)
    ? own.newTask
    : joinLines([other.newTask, own.newTask]);
  return { ...other, picks, newTask, adding: own.adding, added: own.added };
}

/** This device's drafts with a backup's taken in, once the backup's entries are stored. */
export function adoptDrafts(
  own: Drafts,
  restored: Drafts,
  entries: readonly EntryState[],
): { drafts: Drafts; spare: SpareWords[] } {
  const drafts: Drafts = {};
  const spare: SpareWords[] = [];
  for (const date of Object.keys({ ...own, ...restored })) {
    const entry = entries.find((candidate) => candidate.date === date);
    const [mine, theirs] = [own[date], restored[date]];
    let kept = mine ?? entry?.draft ?? BLANK_DRAFT;
    const offered = theirs ?? (entry && hasWords(entry.draft) ? entry.draft : undefined);
    if (entry?.complete) kept = entry.draft;
    else {
      if (offered && !hasWords(kept)) kept = mine ? filledFrom(mine, offered) : offered;
      drafts[date] = kept;
    }
    for (const side of [mine, theirs]) {
      const text = side ? wordsMissingFrom(kept, side) : '';
      if (side && text) spare.push({ date, editedAt: side.editedAt, text });
    }
  }
  return { drafts, spare };
}
