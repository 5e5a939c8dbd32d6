import { type CalendarEvent, scheduleOf } from '../calendar/calendar';
import {
  calendarDate,
  type CalendarDate,
  daysBetween,
  MINUTES_IN_DAY,
  type Moment,
  type PlannerDay,
} from '../day/day';
import { cleanLine } from '../text/text';
import { ofTheDay } from './prompts';

const MAX_EVENTS = 3;
const EVENING = 17 * 60;
/** On this many days out of seven, an event is routine. */
const MOST_DAYS = 4;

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

function isRoutine(dates: readonly CalendarDate[]): boolean {
  return dates.some((date, index) => {
    const later = dates[index + MOST_DAYS - 1];
    return later !== undefined && daysBetween(date, later) < 7;
  });
}

/** What is still ahead today and is not routine. One-off, all-day and later events lead. */
function highlights(events: readonly CalendarEvent[], { now, zone }: Moment): string[] {
  const startDate = ({ time }: CalendarEvent): CalendarDate =>
    time.allDay ? time.first : calendarDate({ now: time.start, zone });
  const { allDay, timed } = scheduleOf(events, calendarDate({ now, zone }), zone);
  const ahead = timed.filter(({ event: { time } }) => !time.allDay && time.start > now);
  return [...allDay.map((event) => ({ event, from: MINUTES_IN_DAY })), ...ahead]
    .flatMap(({ event: { title }, from }) => {
      const dates = [...new Set(events.filter((event) => event.title === title).map(startDate))];
      const appeal = Number(dates.length === 1) + Number(from >= EVENING);
      return isRoutine(dates.sort()) ? [] : [{ title, from, appeal }];
    })
    .sort((a, b) => b.appeal - a.appeal || b.from - a.from)
    .map(({ title }) => cleanLine(title))
    .filter(Boolean);
}

/** Things to look forward to: the day's highlights, then a few small pleasures. */
export function suggestionsFor(
  today: PlannerDay,
  events: readonly CalendarEvent[],
  moment: Moment,
): Suggestion[] {
  const titles = [...new Set(highlights(events, moment))].slice(0, MAX_EVENTS);
  const pleasures = PLEASURES.map((row) => ofTheDay(row, today));
  return [...new Set([...titles, ...pleasures])].map((text) => ({
    text,
    kind: titles.includes(text) ? 'event' : 'pleasure',
  }));
}
