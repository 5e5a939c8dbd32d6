// Showing why a task matched.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Task } from '../tasks/task';
import { cleanLine } from '../text/text';
import { fold, isPlain } from './fold';
import { looseMatcher } from './loose-match';
import { wordsOf, wordsOnlyInNotes } from './search';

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

export type TextPart = { text: string; matched: boolean };

/** The text in runs that do and do not match, never splitting a character. */
export function markMatches(text: string, query: string): TextPart[] {
  const plain = isPlain(text);
  const characters = plain ? text.split('') : [...splitGraphemes(text)];
  const folded = plain ? null : characters.map(fold);
  const matches = new Set(matchedIndexes(folded?.join('') ?? fold(text), wordsOf(query)));
  const parts: TextPart[] = [];
  let at = 0;
  characters.forEach((character, index) => {
    const length = folded?.[index]?.length ?? 1;
    const matched = matches.has(at) || matches.has(at + length - 1);
    at += length;
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += character;
    else parts.push({ text: character, matched });
  });
  return parts;
}

/** Characters before the match, few enough that a phone's one line still reaches it. */
const SNIPPET = { lead: 16, length: 120 };

/** The part of a task's notes that made it a result. Null if the rest of it would have. */
export function noteSnippet(task: Task, query: string): string | null {
  const [word] = wordsOnlyInNotes(task, query);
  if (word === undefined) return null;
  const note = cleanLine(task.notes ?? '');
  const [first] = markMatches(note, word);
  const before = first?.matched ? [] : [...splitGraphemes(first?.text ?? '')];
  const cut = Math.max(0, before.length - SNIPPET.lead);
  const space = cut > 0 ? before.indexOf(' ', cut - 1) : -1;
  const skipped = before.slice(0, space < 0 ? cut : space).join('');
  const rest = [...note.slice(skipped.length)].slice(0, SNIPPET.length).join('');
  return skipped ? `…${rest.trimStart()}` : rest;
}
