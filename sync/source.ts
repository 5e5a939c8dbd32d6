import type { DateRange, EventDetails } from '@/planner/calendar/calendar';
import type { IntegrationKind } from '@/planner/sources/integration';
import type { TaskContent } from '@/planner/tasks/task';

import type { RemoteTask } from './merge/conflict';

export type RemoteList = { id: string; name: string };
export type RemoteCalendar = RemoteList & { color: string };
export type RemoteEvent = EventDetails & { id: string };

/** `unreadable` holds the titles, where there are any, of items that were skipped. */
export type Listing<Item> = { items: Item[]; unreadable: string[] };

export type TaskService = {
  listTaskLists(): Promise<RemoteList[]>;
  /** The whole list, done and deleted tasks included, or an error. */
  listTasks(listId: string, onPage?: (count: number) => void): Promise<Listing<RemoteTask>>;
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

/** The message is shown in Profile. */
export class SyncError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
  ) {
    super(message);
  }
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
