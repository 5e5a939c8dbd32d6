// What "Add task" must know of its text without parsing it. Lists are read in list-parser.ts.
import { counted, formatCount } from '../text/format';
import {
  cleanLine,
  exceedsPasteLimit,
  excessOver,
  isBlank,
  lengthProblem,
  TEXT_LIMITS,
} from '../text/text';
import type { TaskContent } from './fields';
import { quoted } from './task';

export type NewTask = Omit<TaskContent, 'due'>;

export type LineKind = 'open' | 'done' | 'cancelled' | 'heading';

/** What a text held. Headings and cancelled lines are counted, and make no task. */
export type PastedList = { tasks: NewTask[]; headings: number; cancelled?: number };

export const MAX_LINES = 5000;
export const MAX_CODE_UNITS = 1_000_000;

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

// A dash or a star needs a space after it, so "-5 degrees" keeps its sign. Word's own bullets are
// private-use characters, or a letter that a tab sets off.
const BULLET =
  /^(?:[•◦▪▫‣⁃●○■◆◇❖➢➤►▶・\uF000-\uF0FF]\uFE0F?\s*|[-*+–—·](?:\s+|$)|[o§ØüvÞ](?:\t| {2}|\u00A0{2})\s*|>\s+(?=[-*+]\s))/u;
// "[1]" is a reference, and no checkbox.
const CHECKBOX = /^(?:\[([^\]\d]?)\uFE0F?\](?:\s+|$)|([□☐⬜☑☒✓✔✅])\uFE0F?\s*)/u;
const TICK = /[x☑☒✓✔✅]/i;

/** A line that has no indent, without its bullets and its checkbox. */
export function withoutMarks(line: string): { text: string; kind: LineKind } {
  const text = line.replace(BULLET, '').replace(BULLET, '');
  const [box = '', inBrackets = '', mark = inBrackets] = CHECKBOX.exec(text) ?? [];
  const unticked = mark === '-' ? 'cancelled' : 'open';
  return { text: text.slice(box.length), kind: TICK.test(mark) ? 'done' : unticked };
}

/** The task in one typed line, if it holds one. Nobody types a line to have it left out. */
export function typedTasks(line: string): NewTask[] {
  const { text, kind } = withoutMarks(cleanLine(line));
  return isBlank(text) ? [] : [{ title: text, notes: null, done: kind === 'done' }];
}

function filledLines(text: string): string[] {
  return text.split(LINE_BREAK).filter((line) => !isBlank(line));
}

/** Several lines, or a spreadsheet's cells. Neither can be typed. */
export function isList(text: string): boolean {
  const [first = '', second] = filledLines(text);
  return second !== undefined || first.trim().includes('\t');
}

/** A longer list is still on the clipboard, and would outgrow a row of Android's AsyncStorage. */
export function fitsInDraft(text: string): boolean {
  return text.length <= 100_000;
}

function tooMany(count: number, noun: string): string | null {
  return count > MAX_LINES
    ? `That list has ${counted(count, noun)}. Paste at most ${formatCount(MAX_LINES)} at a time.`
    : null;
}

/** Why this text must not enter the field at all. */
export function listRefusal(text: string): string | null {
  if (text.length > MAX_CODE_UNITS) {
    return 'That is more than a million characters. Paste the list in smaller parts.';
  }
  const lines = filledLines(text);
  const long = lines.find(exceedsPasteLimit);
  if (long === undefined) return tooMany(lines.length, 'line');
  const name = firstWords(long);
  return `${name} is too much text to paste. A task holds ${counted(TEXT_LIMITS.title, 'character')}.`;
}

function firstWords(line: string): string {
  return quoted({ title: line.trimStart().slice(0, 1000) });
}

function titlesProblem(titles: readonly string[]): string | null {
  const long = titles.find((title) => excessOver(title, TEXT_LIMITS.title) > 0);
  if (long === undefined) return null;
  const name = titles.length > 1 ? firstWords(long) : 'The new task';
  return lengthProblem(name, long, TEXT_LIMITS.title);
}

export function tasksProblem(tasks: readonly NewTask[]): string | null {
  const noted = tasks.find(({ notes }) => notes && excessOver(notes, TEXT_LIMITS.notes) > 0);
  return (
    tooMany(tasks.length, 'task') ??
    titlesProblem(tasks.map(({ title }) => title)) ??
    (noted?.notes
      ? lengthProblem(`The note of ${firstWords(noted.title)}`, noted.notes, TEXT_LIMITS.notes)
      : null)
  );
}

function countsOf(kinds: Record<string, number>): string {
  return Object.entries(kinds)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun))
    .join(' and ');
}

export function listProblem({ tasks }: PastedList): string | null {
  return tasks.length === 0 ? 'That list has no tasks in it.' : tasksProblem(tasks);
}

/** Counts each kind of line that a paste held. */
export function describePaste({ tasks, headings, cancelled = 0 }: PastedList): string {
  const done = tasks.filter((task) => task.done).length;
  const added = `Added ${countsOf({ task: tasks.length - done, 'done task': done }) || 'no tasks'}.`;
  const leftOut = countsOf({ heading: headings, 'cancelled task': cancelled });
  return leftOut ? `${added} Left out ${leftOut}.` : added;
}
