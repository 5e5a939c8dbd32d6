import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fold } from './fold';
import { looseMatcher } from './loose-match';
import type { Task } from '../tasks/task';

/** With a screenful of exact matches, loose ones would never be seen. */
const ENOUGH_EXACT = 20;

type Folded = { title: string; notes: string };
const foldedTasks = new WeakMap<Task, Folded>();

function folded(task: Task): Folded {
  let text = foldedTasks.get(task);
  if (!text) {
    text = { title: fold(task.title).trim(), notes: task.notes ? fold(task.notes) : '' };
    foldedTasks.set(task, text);
  }
  return text;
}

/** Does ahead of time what the first keystroke would otherwise wait for. */
export function prepareSearch(tasks: readonly Task[]): void {
  tasks.forEach(folded);
}

function wordsOf(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

export function isExactTitle(task: Task, query: string): boolean {
  return folded(task).title === wordsOf(query).join(' ');
}

/** From 0, the whole title, to 5, found only with the notes. -1 for no exact match. */
function exactTier({ title, notes }: Folded, phrase: string, words: string[]): number {
  const at = title.indexOf(phrase);
  if (at === 0) return title.length === phrase.length ? 0 : 1;
  if (at > 0) return title.includes(` ${phrase}`) ? 2 : 3;
  let tier = 4;
  for (const word of words) {
    if (title.includes(word)) continue;
    if (!notes.includes(word)) return -1;
    tier = 5;
  }
  return tier;
}

/** Exact matches first, then loose ones. Equal matches keep the order of `tasks`. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  const words = wordsOf(query);
  const phrase = words.join(' ');
  const tiers: Task[][] = [[], [], [], [], [], []];
  const others: Task[] = [];
  for (const task of tasks) (tiers[exactTier(folded(task), phrase, words)] ?? others).push(task);
  const exact = ([] as Task[]).concat(...tiers);
  if (exact.length >= ENOUGH_EXACT) return exact;

  const resembles = looseMatcher(words);
  const loose = others.flatMap((task) => {
    const match = resembles(folded(task).title);
    return match ? [{ task, score: match.score }] : [];
  });
  return exact.concat(loose.sort((a, b) => b.score - a.score).map(({ task }) => task));
}

/**
 * The index of the result that Return picks: the first that is not picked yet. Null when Return
 * adds the query as a new task, because nothing matches it or only a pick resembles it.
 */
export function returnTarget(
  results: readonly Task[],
  query: string,
  pickedIds: readonly string[],
): number | null {
  const [top] = results;
  if (!top) return null;
  if (isExactTitle(top, query)) return 0;
  const free = results.findIndex(({ id }) => !pickedIds.includes(id));
  if (free >= 0) return free;
  const words = wordsOf(query);
  return exactTier(folded(top), words.join(' '), words) < 0 ? null : 0;
}

function matchedIndexes(title: string, words: string[]): readonly number[] {
  const phrase = words.join(' ');
  const exact = (title.includes(phrase) ? [phrase] : words).map((part) => {
    const atWordStart = ` ${title}`.indexOf(` ${part}`);
    const at = atWordStart < 0 ? title.indexOf(part) : atWordStart;
    return at < 0 ? [] : Array.from({ length: part.length }, (_, offset) => at + offset);
  });
  if (exact.every((indexes) => indexes.length > 0)) return exact.flat();
  return looseMatcher(words)(title)?.indexes ?? exact.flat();
}

export type TitlePart = { text: string; matched: boolean };

/** The title in runs that do and do not match, never splitting a character. */
export function markMatches(title: string, query: string): TitlePart[] {
  const characters = Array.from(splitGraphemes(title), (text) => ({ text, folded: fold(text) }));
  const foldedTitle = characters.map((character) => character.folded).join('');
  const matches = new Set(matchedIndexes(foldedTitle, wordsOf(query)));
  const parts: TitlePart[] = [];
  let at = 0;
  for (const { text, folded } of characters) {
    const matched = matches.has(at) || matches.has(at + folded.length - 1);
    at += folded.length;
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += text;
    else parts.push({ text, matched });
  }
  return parts;
}
