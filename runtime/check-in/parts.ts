import type { LimitFunction } from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import type { DayMoment } from '@/planner/day/day';
import type { Database } from '@/storage/database';

import type { DraftKeeper } from './draft-keeper';
import type { Failures } from './failures';
import type { SessionState } from './state';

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
