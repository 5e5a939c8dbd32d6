import type { RemoteSource } from '@/planner/tasks/task';

import type { TaskListing } from '../source';

/** One of the source's lists, and what this pull learned of it. */
export type PulledList = {
  id: string;
  externalId: string;
  name: string;
  /** The source no longer lists it. */
  gone: boolean;
  /** It has been read since it was switched on, so a task that appears in it was just added. */
  caughtUp: boolean;
  /** Missing for a list that was not read, or not to its end. */
  listing?: TaskListing;
  /** The source confirms that it has no such list, and so none of its tasks. */
  deleted?: boolean;
  failed?: boolean;
};

export type Pulled = {
  source: RemoteSource;
  lists: readonly PulledList[];
  /** Tasks whose push failed a moment ago, and may yet arrive. */
  inDoubt: ReadonlySet<string>;
};

/** The list that the source calls `listId`. */
export function listOf({ lists }: Pulled, { listId }: { listId: string }): PulledList | undefined {
  return lists.find(({ externalId }) => externalId === listId);
}
