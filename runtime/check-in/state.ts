import type { LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BLANK_DRAFT, type Draft } from '@/planner/check-in/check-in';
import { type DayMoment, type PlannerDay, plannerDay } from '@/planner/day/day';
import type { DayChange } from '@/planner/day/new-day';
import type { Database } from '@/storage/database';

import type { DraftKeeper } from './draft-keeper';
import type { Failures } from './failures';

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

export type Clock = { moment(): DayMoment; now(): number };

/** What the session's jobs share. */
export type SessionParts = {
  state: StoreApi<SessionState>;
  database: Database;
  clock: Clock;
  drafts: DraftKeeper;
  failures: Failures;
  /** Changes of date, added tasks and Finish each see the result of the one before. */
  inTurn: LimitFunction;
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
