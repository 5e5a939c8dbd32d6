import { createStore, type StoreApi } from 'zustand/vanilla';

import { BLANK_DRAFT, type Draft } from '@/planner/check-in/check-in';
import { type DayMoment, plannerDay, type PlannerDay } from '@/planner/day/day';
import type { DayChange } from '@/planner/day/new-day';

export type SessionState = {
  /** The clock as of the last minute. */
  moment: DayMoment;
  date: PlannerDay;
  /** `deciding` lasts from a change of date until the new date's entry has been read. */
  gate: 'open' | 'closed' | 'deciding';
  draft: Draft;
  /** Set when the date changed while the app was open, or a draft moved or stayed behind. */
  dayNote: DayChange | null;
  /** The check-in of the day before is complete. */
  afterFinishedDay: boolean;
  /** Why the last action was refused, or which picks were dropped. */
  message: string | null;
  failure: { text: string; retry(): Promise<unknown> } | null;
  /** Task ids, in the order in which they were typed or pasted. */
  justAdded: ReadonlySet<string>;
  /** The date was finished just now, and not before this launch. */
  justFinished: boolean;
};

export function createSessionState(launch: DayMoment): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    moment: launch,
    date: plannerDay(launch),
    gate: 'deciding',
    draft: BLANK_DRAFT,
    dayNote: null,
    afterFinishedDay: false,
    message: null,
    failure: null,
    justAdded: new Set(),
    justFinished: false,
  }));
}
