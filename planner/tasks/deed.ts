import { shortTitle } from './task';
import type { Slot } from '../check-in/focus';
import type { CalendarDate } from '../day/day';

type Titled = { title: string };

/** A change that took something out of sight. */
export type Deed =
  | { kind: 'added' | 'edited' | 'done' | 'reopened' | 'deleted'; task: Titled }
  | { kind: 'postponed'; task: Titled; due: CalendarDate }
  | { kind: 'swapped'; task: Titled; slot: Slot };

export function describeDeed(deed: Deed, dueWords: (due: CalendarDate) => string): string {
  const name = `“${shortTitle(deed.task)}”`;
  switch (deed.kind) {
    case 'added':
      return `Added ${name}.`;
    case 'edited':
      return `Saved ${name}.`;
    case 'done':
      return `${name} is done.`;
    case 'reopened':
      return `${name} is open again.`;
    case 'deleted':
      return `Deleted ${name}.`;
    case 'postponed':
      return `${name} is ${dueWords(deed.due).replace('Due', 'due')}.`;
    case 'swapped':
      return `${name} is now in slot ${deed.slot}.`;
  }
}
