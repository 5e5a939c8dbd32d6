import type { HistoryEntry } from '../day/history';
import { fold } from './fold';
import { looseMatcher } from './loose-match';
import { type Folded, search, wordsOf } from './search';

export type JournalDay = HistoryEntry & { titles: string[] };
export type SearchableDay = { day: JournalDay; folded: Folded };

type Line = { kind: 'gratitude' | 'excitement' | 'task'; text: string };
/** `matched` is the part of the query that the line accounts for. */
export type FoundLine = Line & { matched: string };

/** A day is searched as one text. No query has two spaces in a row, so no phrase spans two lines. */
export function searchable(day: JournalDay): SearchableDay {
  const title = fold(['', ...day.gratitudes, day.excitement, ...day.titles].join('  '));
  return { day, folded: { title, place: '', notes: '' } };
}

export function searchDays(days: readonly SearchableDay[], query: string): JournalDay[] {
  return search(days, query, ({ folded }) => folded).map(({ day }) => day);
}

/** Why a day was found: a line with the whole query, or else one for each of its words. */
export function foundLines(day: JournalDay, query: string): FoundLine[] {
  const lines: Line[] = [
    ...day.gratitudes.map((text): Line => ({ kind: 'gratitude', text })),
    { kind: 'excitement', text: day.excitement },
    ...day.titles.map((text): Line => ({ kind: 'task', text })),
  ];
  const words = wordsOf(query);
  const phrase = words.join(' ');
  const holding = (part: string): Line | undefined =>
    lines.find(({ text }) => ` ${fold(text)}`.includes(` ${part}`)) ??
    lines.find(({ text }) => fold(text).includes(part));
  const whole = holding(phrase);
  if (whole) return [{ ...whole, matched: phrase }];

  const homes = words.map((word) => {
    const resembles = looseMatcher([word]);
    return holding(word) ?? lines.find(({ text }) => resembles(` ${fold(text)}`));
  });
  return lines
    .filter((line) => homes.includes(line))
    .map((line) => ({ ...line, matched: words.filter((_, at) => homes[at] === line).join(' ') }));
}
