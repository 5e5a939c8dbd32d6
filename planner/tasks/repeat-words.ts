// The words for the repeats that a task can have. rrule's reader knows few of them.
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

export type RepeatWords = Omit<Repeat, 'from'> & {
  phrase: Phrase;
  /** Those of its words that name a day of the month or the year. */
  day: string | null;
};

const EVERY = '(?:every|each)';
const ONCE_A = '(?:every|each|once a)';
const AND = '(?:,? (?:and|&) |[,/]\\s*| )';
const WEEKDAYS = `${WEEKDAY}s?(?:${AND}${WEEKDAY}s?){0,6}`;
const TO = '(?: (?:to|through|thru) |\\s*[-–]\\s*)';
const DAY_OF_MONTH = `(?:(?:${ORDINAL}|first)(?: day)?|last day|end)`;
const DAY_OF_YEAR = `(?:${ORDINAL}|\\d\\d?) (?:of )?${MONTH}|${MONTH} (?:${ORDINAL}|\\d\\d?)`;

// A form comes before any other that matches its beginning.
const FORMS: [Repeat['every'], string][] = [
  ['weekday', `${EVERY} (?:week|work|work |working |business )day|weekdays`],
  ['weekday', `${EVERY} mon(?:day)?${TO}fri(?:day)?`],
  ['day', `${ONCE_A} day|${EVERY} (?:morning|afternoon|evening|night)|daily|nightly|everyday`],
  [
    'two weeks',
    `(?:every (?:other|second|2nd|two|2) weeks?|${ONCE_A} fortnight|fortnightly|bi-?weekly)(?: on ${WEEKDAYS})?`,
  ],
  ['two weeks', `every other ${WEEKDAYS}`],
  ['week', `${EVERY} weekend|weekends|(?:${ONCE_A} week|weekly)(?: on ${WEEKDAYS})?`],
  ['week', `${EVERY} ${WEEKDAYS}|(?=[a-z]{3,6}days)${WEEKDAYS}`],
  ['year', `(?:${ONCE_A} year|yearly|annually)(?: on (?:the )?(?:${DAY_OF_YEAR}))?`],
  ['year', `${EVERY} (?:${DAY_OF_YEAR})|(?:the )?(?:${DAY_OF_YEAR}) ${EVERY} year`],
  ['month', `(?:the )?${DAY_OF_MONTH} (?:of )?${EVERY} month`],
  [
    'month',
    `(?:${ONCE_A} month|monthly)(?: on the ${DAY_OF_MONTH}(?! ${WEEKDAY}\\b| weekday)(?: of the month)?)?`,
  ],
  ['month', `every ${ORDINAL}(?: of the month)?`],
];
const KINDS = FORMS.map(([every, form]) => ({ every, pattern: new RegExp(`^(?:${form})$`) }));
const REPEAT_PHRASE = phrasePattern(
  'due(?: on)?|on|at|by',
  FORMS.map(([, form]) => form),
);

const RHYTHM = new RegExp(
  `\\b${EVERY}\\s+(?:\\w+\\s+)?(?:hour|day|week|weekend|month|quarter|year|${WEEKDAY}|${MONTH})s?\\b`,
  'i',
);
/** "Twice daily", "the last Friday of every month". */
const NARROWED_BEFORE =
  /\b(?:twice|times|\dx|of|not|semi|bi|\d\w\w and|(?:first|second|third|fourth|last|\d\w\w) \w+day)$/i;
/** An end, an exception, or a day such as "the second Tuesday". */
const NARROWED_AFTER = new RegExp(
  `\\b(?:until|till|except|but|ending|for\\s+(?:the\\s+next\\s+)?\\w+\\s+(?:day|week|month|year)s?|and\\s+(?:the\\s+)?(?:${ORDINAL}|evening|night)|(?:in|during|through)\\s+${MONTH}|(?:to|through|or|first|second|third|fourth|last|${ORDINAL})\\s+(?:${WEEKDAY}|weekday))\\b`,
  'i',
);
const NAMED_DAY_OF_YEAR = new RegExp(`(?:${DAY_OF_YEAR})$`);

/** Whether a line speaks of any rhythm, such as "every 3 days". */
export function namesRhythm(text: string): boolean {
  return RHYTHM.test(text);
}

function saysHowOften(phrase: Phrase): boolean {
  if (/\b(?:every|each|once) (?!\d+\w\w$)/.test(phrase.words)) return true;
  return endsClause(phrase) && !comesAfter(phrase, /\b(?:the|a|an|my|our)$/i);
}

function dayIn(every: Repeat['every'], words: string): string | null {
  if (every === 'year') return NAMED_DAY_OF_YEAR.exec(words)?.[0] ?? null;
  if (every !== 'month') return null;
  const numbered = words.replace('first', '1st').replace(/last day|end/, '31st');
  return /\d+\w\w/.exec(numbered)?.[0] ?? null;
}

export function findRepeat(text: string): RepeatWords | null {
  const phrase = phrasesIn(text, REPEAT_PHRASE).reverse().find(saysHowOften);
  const every = phrase && KINDS.find(({ pattern }) => pattern.test(phrase.words))?.every;
  if (!phrase || !every) return null;
  return { phrase, every, weekdays: weekdaysIn(phrase.words), day: dayIn(every, phrase.words) };
}

/** False where the line says more about its repeat than a task can hold. */
export function isStorable({ phrase, every, weekdays }: RepeatWords): boolean {
  if (every === 'two weeks' && weekdays.length > 1) return false;
  return !comesAfter(phrase, NARROWED_BEFORE) && !NARROWED_AFTER.test(phrase.after);
}
