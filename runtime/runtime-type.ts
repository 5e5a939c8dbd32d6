import type { StoreApi } from 'zustand/vanilla';

import type { DayMoment } from '@/planner/day/day';
import type { Locale } from '@/planner/text/format';
import type { StoredData } from '@/storage/stored-data';

import type { CheckInSession } from './check-in/session';
import type { CommandRunner } from './commands/runner';
import type { LiveSettings } from './settings';
import type { SyncTriggers } from './sync-triggers';

/** The running planner. It lives from one launch to the next, or to "Delete all data". */
export type Runtime = StoredData & {
  clock(): DayMoment;
  session: CheckInSession;
  commands: CommandRunner;
  settings: LiveSettings;
  sync: SyncTriggers;
  locale: StoreApi<Locale>;
  /** This launch began by deleting everything. */
  wiped: boolean;
  /** Starts what no first screen should wait for. A second call does nothing. */
  startBackgroundWork(): void;
  /** Deletes everything, and launches again. */
  wipe(): Promise<void>;
  close(): Promise<void>;
};
