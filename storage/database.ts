import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';
import pLimit from 'p-limit';

import { inTransaction, prepareOnce } from './connection';
import { migrate } from './migrations';

export const DATABASE_FILE = 'planner.db';

/**
 * `focus` is what the user does to the live day's slots. `days` is any other change to an entry.
 * `lists` may alter any task, and `localLists` only those that the write names.
 */
export type Topic =
  'tasks' | 'lists' | 'localLists' | 'days' | 'focus' | 'calendar' | 'integrations';

/** What a write changed. */
export type Change = {
  topics: Set<Topic>;
  /** Names all the tasks that changed, unless `lists` did too. */
  taskIds: string[];
  /** The user has asked for rows to move, as by adding a task, so lists need not hold still. */
  rearranges: boolean;
};

export type Reader = {
  /** Runs a query whose one column, `item`, is JSON. */
  items<Item>(sql: string, params?: SQLiteBindParams): Promise<Item[]>;
};

export type Writer = Reader & {
  /** Runs a statement, and notes `topic` as changed if any row was. */
  run(topic: Topic, sql: string, params?: SQLiteBindParams): Promise<void>;
  changedTasks(ids: readonly string[]): void;
};

export type Database = {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Takes a turn in the queue, for work elsewhere that a wipe or an unlink must not overtake. */
  exclusively<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** One transaction. It resolves once the listeners have caught up with it. */
  write<Result>(
    work: (writer: Writer) => Promise<Result>,
    options?: { rearranges?: boolean },
  ): Promise<Result>;
  onChange(listener: (change: Change) => Promise<unknown> | void): () => void;
  /** Work that is queued still runs, and anything later is refused. */
  close(): Promise<void>;
};

export async function openDatabase(): Promise<Database> {
  // A connection that Android kept from before a reload of the app can be dead.
  const connection = await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });
  try {
    // Awaited, since a device runs calls side by side, and a transaction ignores `foreign_keys`.
    await connection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY',
    );
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  // Overlapping transactions on one connection both fail, and a read would see half of one.
  const queue = pLimit(1);
  const listeners = new Set<Parameters<Database['onChange']>[0]>();
  let closed = false;

  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
    closed ? Promise.reject(new Error('The database is closed.')) : queue(work);

  const statements = prepareOnce(connection);
  const reader: Reader = {
    // One string crosses from SQLite to JavaScript many times faster than its rows would.
    async items<Item>(sql: string, params: SQLiteBindParams = []) {
      const items = await statements.firstText(
        `SELECT group_concat(item) AS items FROM (${sql})`,
        params,
      );
      return JSON.parse(`[${items ?? ''}]`) as Item[];
    },
  };

  const read: Database['read'] = (work) => inTurn(() => work(reader));

  return {
    read,
    exclusively: read,

    async write<Result>(work: (writer: Writer) => Promise<Result>, { rearranges = false } = {}) {
      const change: Change = { topics: new Set(), taskIds: [], rearranges };
      const writer: Writer = {
        ...reader,
        async run(topic, sql, params = []) {
          if ((await statements.run(sql, params)) > 0) change.topics.add(topic);
        },
        changedTasks(ids) {
          if (ids.length > 0) change.topics.add('tasks');
          change.taskIds = change.taskIds.concat(ids);
        },
      };
      const result = await inTurn(() => inTransaction(connection, () => work(writer)));
      if (change.topics.size > 0) {
        await Promise.allSettled([...listeners].map((listener) => listener(change)));
      }
      return result;
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close() {
      const closing = inTurn(() => statements.finalize().then(() => connection.closeAsync()));
      closed = true;
      return closing;
    },
  };
}

/** Deletes the file, and with it every trace of its text. */
export async function deleteDatabase(): Promise<void> {
  // Deleting a missing file throws, and opening creates one.
  await (await openDatabaseAsync(DATABASE_FILE)).closeAsync();
  await deleteDatabaseAsync(DATABASE_FILE);
}
