// Finding a phrase in a typed line, and taking it out.
import { trim } from '../text/text';

export type Phrase = {
  /** The word that brings it in, such as "on". Empty if there is none. */
  lead: string;
  /** In lower case, with single spaces. */
  words: string;
  before: string;
  after: string;
};

export const WEEKDAY =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
export const ORDINAL = '(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th)';

const WEEK = [/\bsun|weekend/, /\bmon(?!th)/, /\btue/, /\bwed/, /\bthu/, /\bfri/, /\bsat|weekend/];
const OPENING = /(?:^|[\s(,])$/;
const CLOSING = /^[.,;:!?)…]*(?:\s|$)/;
const CLAUSE_END =
  /^\s*(?:$|[^a-z\s]|(?:at|about|after|and|before|by|for|from|if|in|on|re|to|with|starting|beginning|please|morning|afternoon|evening|night|noon)\b)/i;

/** A space in `leads` or `forms` stands for any white space. */
export function phrasePattern(leads: string, forms: readonly string[]): RegExp {
  const source = `\\b(?:(${leads}) )?(${forms.join('|')})\\b`;
  return new RegExp(source.replaceAll(' ', '\\s+'), 'gi');
}

function plain(words: string): string {
  return words.toLowerCase().replace(/\s+/g, ' ');
}

/** Only those that stand by themselves, which "today's" and "monday.com" do not. */
export function phrasesIn(text: string, pattern: RegExp): Phrase[] {
  return [...text.matchAll(pattern)]
    .map(({ 0: whole, 1: lead = '', 2: words = '', index }) => ({
      lead: plain(lead),
      words: plain(words),
      before: text.slice(0, index),
      after: text.slice(index + whole.length),
    }))
    .filter(({ before, after }) => OPENING.test(before.slice(-1)) && CLOSING.test(after));
}

/** Sunday is 0. */
export function weekdaysIn(words: string): number[] {
  return WEEK.flatMap((name, weekday) => (name.test(words) ? [weekday] : []));
}

/** Looks at the last few words alone, since a pattern that ends in `$` is tried at every letter. */
export function comesAfter({ before }: Phrase, words: RegExp): boolean {
  return words.test(before.trimEnd().slice(-30));
}

/** False where it describes the next word, as in "Sunday roast" or "weekly report". */
export function endsClause({ after }: Phrase): boolean {
  return CLAUSE_END.test(after);
}

/** The line without the phrase, and without the commas, dashes or brackets that set it off. */
export function without({ before, after }: Phrase): string {
  const bracketed = before.endsWith('(') && after.startsWith(')');
  const left = trim(bracketed ? before.slice(0, -1) : before).replace(/(?:[,;:]|\s[-–—])$/, '');
  const right = trim(bracketed ? after.slice(1) : after);
  if (!left) return trim(right.replace(/^(?:[.,;:!?…]+|[-–—](?:\s|$))/, ''));
  if (/^[,;:–—-]?$/.test(right)) return left;
  return left.endsWith('(') || /^[.,;:!?)…]/.test(right) ? left + right : `${left} ${right}`;
}
