import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TextDecoder } from 'node:util';

import { insertSql, plannerSql, seedSql, storedValues } from './seed';

// SQLite takes its decoder as it loads, and Expo's polyfill is many times slower than Node's.
global.TextDecoder = TextDecoder;
const { Database } = require('node-sqlite3-wasm');

const NEVER = new Promise(() => {});
const CHANGES_DATA = /^\s*(INSERT|UPDATE|DELETE|COMMIT|CREATE)/;

let migrated;

/** A new planner's database, in memory. Emptying the last one is far quicker than migrating another. */
function blankDatabase() {
  if (!migrated) {
    const database = new Database();
    database.exec(plannerSql({}));
    const refill = database
      .all("SELECT name FROM sqlite_master WHERE type = 'table'")
      .map(
        ({ name }) =>
          `DELETE FROM ${name}; ${insertSql(name, database.all(`SELECT * FROM ${name}`))}`,
      );
    migrated = { database, refill: refill.join(''), statements: new Map() };
  }
  migrated.database.exec(
    `PRAGMA foreign_keys = OFF; DROP TABLE IF EXISTS restore_remainder; ${migrated.refill}`,
  );
  return migrated.database;
}

/** The database in memory is never closed, so it can keep its statements. */
function rowsOf(database, sql, params) {
  if (database !== migrated?.database) return database.all(sql, params);
  const { statements } = migrated;
  const statement = statements.get(sql) ?? database.prepare(sql);
  // One that fails cannot be used again.
  statements.delete(sql);
  const rows = statement.all(params);
  statements.set(sql, statement);
  return rows;
}

/** The device's storage under Jest: real SQLite files, and what AsyncStorage and the keychain hold. */
export const disk = {
  folder: '',
  values: new Map(),
  secrets: new Map(),
  connections: new Set(),
  dead: false,
  /** Sees each write first, and may throw to fail it or call `kill`. */
  beforeWrite: (_what) => {},

  /** Simulations keep the database in memory, where it is several times faster. */
  reset({ inMemory = false } = {}) {
    disk.kill();
    disk.memory = inMemory ? blankDatabase() : null;
    if (disk.folder) rmSync(disk.folder, { recursive: true });
    Object.assign(disk, { folder: '', dead: false, beforeWrite: () => {} });
    disk.values.clear();
    disk.secrets.clear();
  },

  /** The process dies: open transactions are lost, and nothing it asked for is ever answered. */
  kill() {
    disk.dead = true;
    for (const connection of disk.connections) connection.end();
  },

  path(name = 'planner.db') {
    disk.folder ||= mkdtempSync(join(tmpdir(), 'planner-'));
    return join(disk.folder, name);
  },

  /** Stores a planner as if it had been used before. */
  seed(data) {
    disk.exec(disk.memory ? seedSql(data) : plannerSql(data));
    disk.values = new Map(Object.entries(storedValues(data)));
  },

  exec(sql) {
    const database = disk.open();
    try {
      database.exec(`PRAGMA synchronous = OFF; ${sql}`);
    } finally {
      disk.close(database);
    }
  },

  open(name) {
    return disk.memory ?? new Database(disk.path(name));
  },

  close(database) {
    if (database !== disk.memory) database.close();
    else if (database.inTransaction) database.exec('ROLLBACK');
  },

  /** A test's own look at the database. */
  query(sql) {
    const database = disk.open();
    const rows = rowsOf(database, sql);
    if (!disk.memory) database.close();
    return rows;
  },

  everything() {
    const files = readdirSync(disk.path('')).map((name) => readFileSync(disk.path(name), 'utf8'));
    return [...files, ...disk.values.values(), ...disk.secrets.values()].join();
  },
};

async function access(what, isWrite, work, ended = () => false) {
  if (isWrite && !disk.dead && !ended()) disk.beforeWrite(what);
  return disk.dead || ended() ? NEVER : work();
}

export const asyncStorage = {
  getItem: (key) => access(key, false, () => disk.values.get(key) ?? null),
  setItem: (key, value) => access(key, true, () => void disk.values.set(key, value)),
  getAllKeys: async () => [...disk.values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, disk.values.get(key)]),
  clear: () => access('clear', true, () => disk.values.clear()),
};

export const secureStore = {
  getItemAsync: (key) => access(key, false, () => disk.secrets.get(key) ?? null),
  setItemAsync: (key, value) => access(key, true, () => void disk.secrets.set(key, value)),
  deleteItemAsync: (key) => access(key, true, () => void disk.secrets.delete(key)),
};

class NativeDatabase {
  constructor(path) {
    this.name = path.split('/').at(-1);
  }

  use(sql, work) {
    return access(sql, CHANGES_DATA.test(sql), work, () => this.ended);
  }

  end() {
    this.ended = true;
    disk.connections.delete(this);
    disk.close(this.sqlite);
  }

  initAsync = () =>
    this.use('', () => {
      this.sqlite = disk.open(this.name);
      disk.connections.add(this);
    });
  execAsync = (sql) =>
    this.use(sql, () => this.sqlite.exec(sql.replace(/^BEGIN/, 'PRAGMA synchronous = OFF; $&')));
  prepareAsync = async (statement, sql) => void (statement.sql = sql);
  closeAsync = () => this.use('', () => this.end());
}

class NativeStatement {
  runAsync(database, params) {
    return database.use(this.sql, () => {
      const [first, ...rest] = rowsOf(database.sqlite, this.sql, Object.values(params));
      Object.assign(this, { first, rest });
      const [{ changes }] = rowsOf(database.sqlite, 'SELECT changes() AS changes');
      return { changes, lastInsertRowId: 0, firstRowValues: Object.values(first ?? {}) };
    });
  }

  getColumnNamesAsync = async () => Object.keys(this.first ?? {});
  getAllAsync = async () => this.rest.map(Object.values);
  resetAsync = async () => {};
  finalizeAsync = async () => {};
}

/** Takes the place of expo-sqlite's native module, and of nothing above it. */
export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '.',
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: (path) =>
    access('delete file', true, () => {
      if (disk.connections.size > 0) throw new Error('The database is still open.');
      rmSync(disk.path(path.split('/').at(-1)));
    }),
};
