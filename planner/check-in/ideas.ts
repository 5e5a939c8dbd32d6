import { fold } from '../search/fold';
import { displayTitle, type Task } from '../tasks/task';
import { excessOver, TEXT_LIMITS } from '../text/text';
import { SLOTS } from './focus';

const SMALL_GOOD_THINGS = [
  'Step outside for ten minutes',
  'Send someone a kind word',
  'Clear one small surface',
  'Read a few pages',
  'Eat lunch away from a screen',
  'Stretch for five minutes',
];
const AGAIN_SHOWN = 3;

export type Idea = { title: string; again: boolean };

/** For a list too short to fill the slots: tasks to do again, newest first, then small good things. */
export function taskIdeas(open: readonly Task[], recentlyDone: readonly Task[]): Idea[] {
  const taken = new Set(open.map(({ title }) => fold(title)));
  const isNew = (title: string): boolean =>
    !taken.has(fold(title)) && Boolean(taken.add(fold(title)));
  const again = recentlyDone
    .map(displayTitle)
    .filter((title) => excessOver(title, TEXT_LIMITS.title) === 0 && isNew(title))
    .slice(0, AGAIN_SHOWN);
  return [
    ...again.map((title) => ({ title, again: true })),
    ...SMALL_GOOD_THINGS.filter(isNew)
      .slice(0, SLOTS.length)
      .map((title) => ({ title, again: false })),
  ];
}
