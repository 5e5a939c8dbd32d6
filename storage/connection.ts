import type { SQLiteBindParams, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Not expo-sqlite's own, where a ROLLBACK that fails, as it does on a full disk, hides the cause. */
export async function inTransaction<Result>(
  connection: SQLiteDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN');
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

export type Statements = {
  firstText(sql: string, params: SQLiteBindParams): Promise<string | null>;
  /** Resolves to the number of rows that it changed. */
  run(sql: string, params: SQLiteBindParams): Promise<number>;
  finalize(): Promise<unknown>;
};

/** A kept statement holds on to its last values, so one that was given longer text is let go. */
const LARGEST_KEPT = 100_000;

/** Prepares each statement once, which saves a command half of its trips to SQLite. */
export function prepareOnce(connection: SQLiteDatabase): Statements {
  const idle = new Map<string, SQLiteStatement>();

  async function withStatement<Result>(
    sql: string,
    params: SQLiteBindParams,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await connection.prepareAsync(sql));
    try {
      const result = await work(statement);
      const small = Object.values(params).every((value) => String(value).length <= LARGEST_KEPT);
      if (small && !idle.has(sql)) idle.set(sql, statement);
      return result;
    } finally {
      // Finalizing a statement that failed only reports the same failure again.
      if (idle.get(sql) !== statement) await statement.finalizeAsync().catch(() => {});
    }
  }

  return {
    firstText: (sql, params) =>
      withStatement(sql, params, async (statement) => {
        const rows = await statement.executeForRawResultAsync<{ text: string | null }>(params);
        const row = await rows.getFirstAsync();
        // Until then the statement holds its lock on the file.
        await rows.resetAsync();
        return row?.[0] ?? null;
      }),
    run: (sql, params) =>
      withStatement(
        sql,
        params,
        async (statement) => (await statement.executeAsync(params)).changes,
      ),
    finalize: () =>
      Promise.allSettled([...idle.values()].map((statement) => statement.finalizeAsync())),
  };
}
