// chrono finds dates in "sun cream" and "for 20 minutes". So the words are chosen here, and chrono
// only says which day they mean.
import { casual, Chrono, GB, type Parser } from 'chrono-node/en';

import {
  addDays,
  daysBetween,
  type IsoDate,
  type PlannerDay,
  utcDate,
  utcMidnight,
} from '../day/day';
import type { Locale } from '../text/format';
import type { Repeat } from './fields';
import {
  comesAfter,
  endsClause,
  MONTH,
  ORDINAL,
  type Phrase,
  phrasePattern,
  phrasesIn,
  WEEKDAY,
  weekdaysIn,
} from './phrases';
import { firstOccurrence } from './recurrence';

const COUNT = '(?:\\d{1,3}|a|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const SPAN = `${COUNT} (?:day|week|month|year)s?`;
const DAY = `(?:${ORDINAL}|\\d{1,2})`;

const DAY_PHRASE = phrasePattern(
  '(?:due:?|starting|beginning)(?: (?:on|by|from))?|on|by|for|from|before|at|over',
  [
    `(?:${WEEKDAY},? )?(?:(?:the )?${DAY} (?:of )?${MONTH}(?! ${DAY}$)|${MONTH}\\.? (?:the )?${DAY})(?:,? (?:19|20)\\d\\d)?`,
    `(?:${WEEKDAY},? )?(?:\\d{4}[-/]\\d\\d?[-/]\\d\\d?|\\d\\d?[-./]\\d\\d?[-./]20\\d\\d|\\d\\d?/\\d\\d?(?:/\\d\\d)?)`,
    `(?:${WEEKDAY},? (?:the )?|the )${ORDINAL}(?: of the month)?`,
    '(?:the )?(?:end|last day) of (?:the |this )?month',
    '(?:the )?day after tomorrow|today|tonight|tomorrow|tmrw?|this (?:morning|afternoon|evening)',
    `in ${SPAN}(?:['’]? time)?|${SPAN} from (?:now|today|tomorrow)`,
    `(?:this |next )?${WEEKDAY}(?: (?:this|next) week)?|next week,? (?:on )?${WEEKDAY}`,
    '(?:this|next|the) weekend|next (?:week|month|year)',
  ],
);

/** After these, a day is past, part of a name, or what the task is about. */
const NOT_WHEN =
  /\b(?:last|past|since|after|until|till|through|to|of|about|than|a|an|the|my|our|every|each|other|first|second|third|fourth|except|not|\d(?:st|nd|rd|th))$/i;
const RANGE_START = /\b\d\d?(?:st|nd|rd|th)?\s*(?:[-–&]|or|and)$/i;
const NAMED =
  /\b(?:usa today|(?:black|good) friday|(?:cyber|easter) monday|(?:easter|palm) sunday|ash wednesday|(?:shrove|taco) tuesday)$/i;
const NUMBERED = /(?:\b(?:part|page|chapter|episode|step|day|week|size|score|scored|rated)|\d)$/i;
const JOINING = /^\s*(?:to|or|and|through|until|till|[-–—&,])\s*$/i;
const WEEKDAY_ALONE = new RegExp(`^${WEEKDAY}$`);
const DAY_OF_MONTH = new RegExp(`^(?:${WEEKDAY},? )?(?:the )?(${ORDINAL})(?: of the month)?$`);

/** Further ahead than this, a date without a year means the one that has just gone by. */
const FURTHEST_WITHOUT_YEAR = 334;

function saysWhen(phrase: Phrase, text: string): boolean {
  const { lead, words, before, after } = phrase;
  const introduced = /^(?:on|by|due|before|starting|beginning|from)/.test(lead);
  if (!lead && comesAfter(phrase, NOT_WHEN)) return false;
  if (!lead && NAMED.test(before.slice(-10) + words)) return false;
  if (!lead && /^\d/.test(words) && comesAfter(phrase, RANGE_START)) return false;
  // "Psychology Today"
  if (text.startsWith('Today', before.length) && comesAfter(phrase, /\s[A-Z]\w*$/)) return false;
  if (/^\d+\/\d+$/.test(words)) {
    const counts = words === '24/7' || lead === 'at' || comesAfter(phrase, NUMBERED);
    return endsClause(phrase) && (introduced || !(counts || /^\s+in\b/i.test(after)));
  }
  if (/^(?:sat|sun|the \d+..)$/.test(words)) return introduced && endsClause(phrase);
  if (words === 'the weekend') return lead !== '' && endsClause(phrase);
  // "May" and "march" are verbs too.
  if (WEEKDAY_ALONE.test(words) || /^\d+ (?:may|march)$|^(?:may|april|june|jan) \d+$/.test(words))
    return introduced || endsClause(phrase);
  return true;
}

/** The last words of a line that name a day. A range or a choice of days names none. */
export function findDay(text: string): Phrase | null {
  const phrases = phrasesIn(text, DAY_PHRASE);
  const joined = (first?: Phrase, second?: Phrase): boolean =>
    Boolean(first && second && JOINING.test(text.slice(-first.after.length, second.before.length)));
  const single = phrases.filter(
    (phrase, at) => !joined(phrases[at - 1], phrase) && !joined(phrase, phrases[at + 1]),
  );
  return single.reverse().find((phrase) => saysWhen(phrase, text)) ?? null;
}

/** The days that "the 31st" or "the end of the month" can mean. Null for other words. */
export function monthlyOn(words: string, today: PlannerDay): Repeat | null {
  const day = /\b(?:end|last day) of/.test(words) ? '31' : DAY_OF_MONTH.exec(words)?.[1];
  if (!day) return null;
  // January has every day that a month can have.
  const from = addDays(`${today.slice(0, 4)}-01-01`, parseInt(day, 10) - 1);
  return { every: 'month', weekdays: [], from };
}

const dayFirstByTag = new Map<string, boolean>();

function writesDayFirst({ tag }: Locale): boolean {
  const dayFirst =
    dayFirstByTag.get(tag) ??
    new Intl.DateTimeFormat(tag, { month: 'numeric', day: 'numeric' })
      .formatToParts(0)
      .find(({ type }) => type === 'day' || type === 'month')?.type === 'day';
  dayFirstByTag.set(tag, dayFirst);
  return dayFirst;
}

/** The patterns for "3 days ago" and "3 days later" would stall a keystroke while they compile. */
function withoutSlowParsers({ parsers, refiners }: Chrono): Chrono {
  const context = { option: {} } as Parameters<Parser['pattern']>[0];
  const quick = parsers.filter(
    (parser) => !/\b(?:ago|later)\b/.test(parser.pattern(context).source),
  );
  return new Chrono({ parsers: quick, refiners });
}

const MONTH_FIRST = withoutSlowParsers(casual);
const DAY_FIRST = withoutSlowParsers(GB);

/** Words that chrono would miss or misread, as it knows them. */
function inChronoWords(words: string): string {
  return words
    .replace(/^next week,? (.+)/, '$1 next week')
    .replace(/(.+) from \w+$/, 'in $1')
    .replace('this morning', 'today')
    .replace('weds', 'wed')
    .replace(/the (?=\d)/, '');
}

function chronoDay(words: string, today: IsoDate, locale: Locale): IsoDate | null {
  const reader = /\d[-./]\d/.test(words) && writesDayFirst(locale) ? DAY_FIRST : MONTH_FIRST;
  // chrono reads its reference in the process's zone, so it gets noon in that zone.
  const noon = new Date(`${today}T12:00:00`);
  const start = reader.parse(inChronoWords(words), noon, { forwardDate: true })[0]?.start;
  // Of "30 February", chrono would read the month alone.
  if (
    !start ||
    (/\d/.test(words) && !start.isCertain('day') && !start.tags().has('result/relativeDate'))
  )
    return null;
  const part = (name: 'year' | 'month' | 'day'): number => start.get(name) ?? 0;
  const day = utcDate(new Date(Date.UTC(part('year'), part('month') - 1, part('day'))));
  const justGone = !start.isCertain('year') && daysBetween(today, day) > FURTHEST_WITHOUT_YEAR;
  return day < today || justGone ? null : day;
}

/** Null for a day that is past, that no calendar has, or that is not the weekday named with it. */
export function dayMeant(words: string, today: PlannerDay, locale: Locale): IsoDate | null {
  const from = words.endsWith('from tomorrow') ? addDays(today, 1) : today;
  const days: Repeat | null = /^(?:this|the) weekend/.test(words)
    ? { every: 'week', weekdays: weekdaysIn(words), from }
    : monthlyOn(words, today);
  const day = days ? firstOccurrence(days, from) : chronoDay(words, from, locale);
  const weekdays = weekdaysIn(words);
  return day && (weekdays.length === 0 || weekdays.includes(utcMidnight(day).getUTCDay()))
    ? day
    : null;
}
