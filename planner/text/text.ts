import { countGraphemes } from 'unicode-segmenter/grapheme';

import { counted, formatCount } from './format';

/** Limits in characters as a person sees them. Notes stay under Google's 8,192. */
export const TEXT_LIMITS = {
  grateful: 200,
  excitement: 300,
  title: 500,
  notes: 8000,
  listName: 60,
} as const;

/** A field refuses a paste past this many code units, before anything has to count them. */
const PASTE_LIMIT = 20_000;

// Literals, so that Babel spells their Unicode properties out for Hermes.
// U+2800 is the blank Braille cell, which no Unicode property calls invisible.
const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;
// Invisible, but part of the emoji or letter before them.
const ATTACHED = /(?:\p{Variation_Selector}|[\u200C\u200D\u{E0020}-\u{E007F}])*/u;
const VISIBLE_SPAN = new RegExp(
  `${VISIBLE.source}(?:[^]*${VISIBLE.source})?${ATTACHED.source}`,
  VISIBLE.flags,
);
const BREAKS = /[\p{Cc}\u2028\u2029]+/u;

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

export function trim(text: string): string {
  return VISIBLE_SPAN.exec(text)?.[0] ?? '';
}

/** The text as it is saved: trimmed, with each line break turned into one space. */
export function cleanLine(text: string): string {
  return text.split(BREAKS).map(trim).filter(Boolean).join(' ');
}

/** The texts that have something in them, each on a line of its own. */
export function joinLines(texts: readonly string[]): string {
  return texts.filter((text) => !isBlank(text)).join('\n');
}

function countCharacters(text: string): number {
  return countGraphemes(cleanLine(text));
}

/** The counter once it is worth showing, from four fifths of the limit on. */
export function counterFor(text: string, limit: number): string | null {
  const near = limit * 0.8;
  const count = text.length < near ? 0 : countCharacters(text);
  return count < near ? null : `${formatCount(count)} / ${formatCount(limit)}`;
}

export function excessOver(text: string, limit: number): number {
  return text.length <= limit ? 0 : Math.max(0, countCharacters(text) - limit);
}

export function lengthProblem(name: string, text: string, limit: number): string | null {
  const excess = excessOver(text, limit);
  return excess > 0
    ? `${name} is ${counted(excess, 'character')} over the limit of ${formatCount(limit)}.`
    : null;
}

export function exceedsPasteLimit(text: string): boolean {
  return text.length > PASTE_LIMIT;
}

export function pasteRefusal(text: string, limit: number): string | null {
  return exceedsPasteLimit(text)
    ? `That is too much text to paste. This field holds ${counted(limit, 'character')}.`
    : null;
}

/** An ID or a secret, without what copying it from a web page or a JSON file brings along. */
export function cleanCredential(text: string): string {
  return text.replace(/https?:\/\/|[^!-~]|["',]/g, '');
}
