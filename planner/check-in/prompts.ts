import type { Lines } from './check-in';
import { DAY, type IsoDate, utcMidnight } from '../day/day';
import type { Task } from '../tasks/task';
import { cleanLine } from '../text/text';

// One of each kind a day. The lists differ in length, so the same mix is rare.
const PEOPLE = [
  'Someone who made yesterday easier',
  'A voice you like to hear',
  'A kindness you did not ask for',
  'Someone who taught you something',
  'A person you can be quiet with',
  'Who made you laugh lately?',
  'Someone whose work you rely on',
  'An old friend, near or far',
];

const SENSES = [
  'Something you can see from here',
  'A taste you keep going back to',
  'A small comfort at home',
  'A sound that settles you',
  'Something your body does well',
  'A place where you breathe easier',
  'What is good about this season?',
  'An ordinary thing that just works',
  'A bit of nature you noticed',
];

const MOMENTS = [
  'A moment worth keeping',
  'A worry that came to nothing',
  'Something you once wished for',
  'What went better than expected?',
  'A choice you are glad you made',
  'Something hard that is behind you',
  'A thing you know how to do now',
];

const AHEAD = [
  'A person you will get to see',
  'Something good to eat or drink',
  'A few minutes that are all yours',
  'Work you are curious about',
  'Somewhere you will get to go',
  'How you will end the day',
];

/** The day's placeholders. They are only ever shown, never saved. */
export function promptsFor(date: IsoDate): Lines {
  const dayNumber = Math.abs(utcMidnight(date).getTime() / DAY);
  const turn = (prompts: string[]): string =>
    (prompts[dayNumber % prompts.length] ?? '').replace(/\w$/, '$&…');
  return {
    grateful1: turn(PEOPLE),
    grateful2: turn(SENSES),
    grateful3: turn(MOMENTS),
    excitement: turn(AHEAD),
  };
}

export function greetingAt(minutesIntoDay: number): string {
  const hour = minutesIntoDay / 60;
  if (hour < 4) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

// For each kind, so that a day of meetings does not crowd out the tasks.
const MAX_SUGGESTIONS = { event: 10, task: 4 };

export type Suggestion = { text: string; kind: 'event' | 'task' };

/** Things in the day that someone might look forward to: its events, then its due tasks. */
export function suggestionsFrom(
  events: readonly { title: string }[],
  tasks: readonly Task[],
  today: IsoDate,
): Suggestion[] {
  const suggestions = new Map<string, Suggestion>();
  const offer = (titled: readonly { title: string }[], kind: Suggestion['kind']): void => {
    const limit = suggestions.size + MAX_SUGGESTIONS[kind];
    for (const { title } of titled) {
      if (suggestions.size === limit) return;
      const text = cleanLine(title);
      if (text && !suggestions.has(text)) suggestions.set(text, { text, kind });
    }
  };
  offer(events, 'event');
  offer(
    tasks.filter((task) => task.due === today),
    'task',
  );
  return [...suggestions.values()];
}
