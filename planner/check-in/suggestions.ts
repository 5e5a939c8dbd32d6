import { ofTheDay } from './prompts';
import type { DaySchedule } from '../calendar/calendar';
import type { PlannerDay } from '../day/day';
import { cleanLine } from '../text/text';

const MAX_EVENTS = 3;

// One from each row a day.
const PLEASURES = [
  ['A slow cup of tea', 'A good lunch', 'Cooking dinner', 'A quiet coffee', 'Something sweet'],
  [
    'A walk outside',
    'Some fresh air',
    'A long stretch',
    'The evening sky',
    'A warm shower',
    'An early night',
  ],
  [
    'A favourite song',
    'Calling a friend',
    'A few pages of a book',
    'Time to myself',
    'A good chat',
    'A film',
    'A game',
  ],
];

export type Suggestion = { text: string; kind: 'event' | 'pleasure' };

/** Things to look forward to: the next of the day's events, then a few small pleasures. */
export function suggestionsFor(
  today: PlannerDay,
  { timed, allDay }: DaySchedule,
  now: number,
): Suggestion[] {
  const ahead = timed
    .map(({ event }) => event)
    .filter(({ time }) => !time.allDay && time.start > now);
  const titles = [...ahead, ...allDay].map(({ title }) => cleanLine(title)).filter(Boolean);
  const events = [...new Set(titles)].slice(0, MAX_EVENTS);
  const pleasures = PLEASURES.map((row) => ofTheDay(row, today));
  return [...new Set([...events, ...pleasures])].map((text) => ({
    text,
    kind: events.includes(text) ? 'event' : 'pleasure',
  }));
}
