import fuzzysort from 'fuzzysort';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fold } from './fold';
import type { Task } from './task';

/** fuzzysort scores from 0 to 1. Below this, the letters merely occur in order. */
const LOOSE_THRESHOLD = 0.3;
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

export function wordsOf(query: string): string[] {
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

// fuzzysort builds and keeps several arrays for each text that it sees, so it only gets those
// that could match.
function hasLettersInOrder(text: string, word: string): boolean {
  let at = -1;
  for (const letter of word) {
    at = text.indexOf(letter, at + 1);
    if (at < 0) return false;
  }
  return true;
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

  const candidates = others.filter((task) =>
    words.every((word) => hasLettersInOrder(folded(task).title, word)),
  );
  const loose = fuzzysort.go(phrase, candidates, {
    key: (task) => folded(task).title,
    threshold: LOOSE_THRESHOLD,
  });
  return exact.concat(loose.map((result) => result.obj));
}

function matchedIndexes(title: string, words: string[]): readonly number[] {
  const phrase = words.join(' ');
  const exact = (title.includes(phrase) ? [phrase] : words).map((part) => {
    const atWordStart = ` ${title}`.indexOf(` ${part}`);
    const at = atWordStart < 0 ? title.indexOf(part) : atWordStart;
    return at < 0 ? [] : Array.from({ length: part.length }, (_, offset) => at + offset);
  });
  if (exact.every((indexes) => indexes.length > 0)) return exact.flat();
  const loose = fuzzysort.single(phrase, title);
  return loose && loose.score >= LOOSE_THRESHOLD ? loose.indexes : exact.flat();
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
