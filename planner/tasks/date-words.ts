import type { IsoDate, PlannerDay } from '../day/day';
import type { Locale } from '../text/format';
import { isBlank } from '../text/text';
import { dayMeant, findDay, monthlyOn } from './day-words';
import type { Repeat } from './fields';
import { type Phrase, without } from './phrases';
import { firstOccurrence } from './recurrence';
import { findRepeat, isStorable, namesRhythm, type RepeatWords } from './repeat-words';

export type DateOffer = { title: string; due: IsoDate; repeat: Repeat | null };

/** It has every day that a year can have. */
const LEAP_YEAR = 2024;

/** Tasks have no times, so "Run tomorrow morning" leaves "Run in the morning". */
function titleWithout(phrase: Phrase): string {
  const after = phrase.after
    .replace(/^\s+(?=(?:morning|afternoon|evening)\b)/i, ' in the ')
    .replace(/^\s+(?=night\b)/i, ' at ');
  return without(isBlank(phrase.before) ? phrase : { ...phrase, after });
}

function dayOffer(text: string, today: PlannerDay, locale: Locale): DateOffer | null {
  const phrase = findDay(text);
  // "Notes from Monday" looks back.
  if (!phrase || phrase.lead === 'from') return null;
  const due = dayMeant(phrase.words, today, locale);
  return due ? { title: titleWithout(phrase), due, repeat: null } : null;
}

/** A day of the series. The 31st stays the 31st, though its first occurrence may be a 28th. */
function dayOfSeries(
  { every, weekdays, day }: RepeatWords,
  start: IsoDate,
  startWords: string,
  locale: Locale,
): IsoDate | null {
  if (every === 'month') return monthlyOn(day ?? startWords, start)?.from ?? start;
  if (day) return dayMeant(`${day} ${LEAP_YEAR}`, `${LEAP_YEAR}-01-01`, locale);
  return firstOccurrence({ every: 'week', weekdays, from: start }, start);
}

function repeatOffer(found: RepeatWords, today: PlannerDay, locale: Locale): DateOffer | null {
  if (!isStorable(found)) return null;
  const { every, weekdays } = found;
  const rest = titleWithout(found.phrase);
  const named = findDay(rest);
  const start = named ? dayMeant(named.words, today, locale) : today;
  if (!start) return null;
  const from = dayOfSeries(found, start, named?.words ?? '', locale);
  if (!from) return null;
  const repeat = { every, weekdays: every === 'week' ? weekdays : [], from };
  return { title: named ? titleWithout(named) : rest, due: firstOccurrence(repeat, start), repeat };
}

/** The date or the repeat that a typed line names, with the line's other words as the title. */
export function readDateWords(text: string, today: PlannerDay, locale: Locale): DateOffer | null {
  const repeat = findRepeat(text);
  const offer = repeat ? repeatOffer(repeat, today, locale) : dayOffer(text, today, locale);
  return offer && !isBlank(offer.title) && !namesRhythm(offer.title) ? offer : null;
}
