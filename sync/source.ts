import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { DateRange, EventDetails } from '@/planner/calendar/calendar';
import { causeOf } from '@/planner/cause';
import type { IntegrationKind } from '@/planner/sources/integration';
import type { Problem } from '@/planner/sources/problem';
import type { TaskContent } from '@/planner/tasks/fields';

import type { RemoteTask } from './merge/conflict';

export type RemoteList = { id: string; name: string };
/** `selected` is whether the user shows it at its source, where the source says so. */
export type RemoteCalendar = RemoteList & { color: string; selected?: boolean };
export type RemoteEvent = EventDetails & { id: string };

/** `unreadable` holds the titles, where there are any, of items that were skipped. */
export type Listing<Item> = { items: Item[]; unreadable: string[] };

export type TaskListing = Listing<RemoteTask> & {
  /** Done and deleted tasks that have not changed were left out. */
  partial?: boolean;
  /** The `since` for the next listing. */
  until?: number;
};

/** A list as it came. It is parsed only if something in it, or in another list, has changed. */
export type FetchedTasks = {
  /** Stays the same for as long as the open tasks do. */
  digest: string;
  /** The source reports changes that the digest may not show. */
  changed?: boolean;
  parse(): TaskListing;
};

export function digestOf(answer: unknown): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(answer));
}

export type TaskService = {
  /** Tasks can have subtasks, which are deleted with them. */
  nests?: boolean;
  listTaskLists(): Promise<RemoteList[]>;
  /** Every open task, and at least those done or deleted from `since` on. `onPage` counts a page's. */
  listTasks(
    listId: string,
    since?: number,
    onPage?: (count: number) => void,
  ): Promise<FetchedTasks>;
  /** Null when the source says that it has no such task, or has deleted it. */
  getTask(listId: string, id: string): Promise<RemoteTask | null>;
  createTask(listId: string, content: TaskContent): Promise<RemoteTask>;
  updateTask(task: RemoteTask, changes: Partial<TaskContent>): Promise<RemoteTask>;
  deleteTask(task: RemoteTask): Promise<void>;
};

export type EventService = {
  listCalendars(): Promise<RemoteCalendar[]>;
  listEvents(calendarId: string, dates: DateRange, zone: string): Promise<Listing<RemoteEvent>>;
};

/** What the engine knows of Apple or Google. */
export type SyncSource = { tasks?: TaskService; events?: EventService };

export type Connect = (kind: IntegrationKind, signal: AbortSignal) => Promise<SyncSource>;

type Failure =
  /** Offline, a timeout, a rate limit or a 5xx. A write may still have arrived. */
  | 'unreachable'
  | 'malformed'
  /** Nothing works until the user signs in again or changes something at Google. */
  | 'denied'
  | 'no-permission'
  /** This one request was refused, and changed nothing. */
  | 'rejected'
  | 'not-found';

type Cause = Pick<Problem, 'code' | 'detail'>;

/** `specific` is for a cause that the failure alone does not tell. */
export class SyncError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
    readonly specific?: Cause,
  ) {
    super(message);
  }
}

/** What is stored about an error. A refusal keeps its message, which quotes the source. */
export function problemOf(error: unknown): Cause {
  if (!(error instanceof SyncError)) return { code: 'unexpected', detail: causeOf(error) };
  if (error.specific) return error.specific;
  if (error.failure === 'rejected') return { code: 'rejected', detail: error.message };
  return { code: error.failure === 'denied' ? 'signed-out' : error.failure };
}

export function failedWith(error: unknown, ...failures: Failure[]): error is SyncError {
  return error instanceof SyncError && failures.includes(error.failure);
}

/** For a `catch`: something that is not there is an answer, not a failure. */
export function nullIfNotFound(error: unknown): null {
  if (failedWith(error, 'not-found')) return null;
  throw error;
}

export const DEFAULT_CALENDAR_COLOR = '#4CBBA5';
export const UNTITLED_EVENT = 'Busy';
