import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { BLANK_DRAFT } from '@/planner/check-in/check-in';
import { MY_LIST } from '@/planner/tasks/lists';
import { disk } from '@/test/disk';
import { readListedTasks } from '@/test/listed-tasks';
import { reminder } from '@/test/recording-reminder';
import { FINISHED_DAY, FOUR, LINES, MORNING, SIX, TODAY } from '@/test/seed';
import { titlesOf } from '@/test/tasks';

import { storeAddition } from './additions';
import { completeEntry, startEntry } from './entries';
import { readHistory } from './history';
import { migrate, MIGRATIONS } from './migrations';
import { closeStoredData, markForWipe, openStoredData } from './stored-data';

const settle = () => new Promise(setImmediate);

test.each([
  ["UPDATE tasks SET due = '2027-02-30'", 'CHECK'],
  ['UPDATE tasks SET done = 1', 'CHECK'],
  ["UPDATE tasks SET pendingSync = 'update'", 'CHECK'],
  ["UPDATE tasks SET listId = 'nowhere'", 'FOREIGN KEY'],
  ["UPDATE day_entries SET excitement = ''", 'CHECK'],
  ['UPDATE focus_snapshots SET slot = 5 WHERE slot = 4', 'CHECK'],
  [`UPDATE focus_snapshots SET taskId = '${FOUR[0]}'`, 'UNIQUE'],
  [
    "DELETE FROM focus_snapshots WHERE slot = 4; UPDATE day_entries SET status = 'complete'",
    'four tasks',
  ],
])('the database refuses: %s', (sql, complaint) => {
  disk.seed(FINISHED_DAY);
  expect(() => disk.exec(`PRAGMA foreign_keys = ON; ${sql}`)).toThrow(complaint);
});

test('text stays text, and overlapping writes take turns', async () => {
  const { database } = await openStoredData();
  const titles = ["Robert'); DROP TABLE tasks;--", '{"a":1}', '007', '?1 \\ "👩‍👩‍👧"', 'null'];
  await Promise.all(
    titles.map((title) =>
      database.write((writer) =>
        storeAddition(writer, { list: MY_LIST, id: randomUUID(), tasks: [{ title }] }, 1),
      ),
    ),
  );
  const stored = await database.read((reader) => readListedTasks(reader, false));
  expect(titlesOf(stored).reverse()).toEqual(titles);
});

test('a migration that fails leaves the data as it was', async () => {
  disk.seed(FINISHED_DAY);
  const before = disk.everything();
  const connection = await openDatabaseAsync('planner.db');
  const steps = [...MIGRATIONS, 'DELETE FROM focus_snapshots', 'UPDATE no_such_table SET a = 1'];
  await expect(migrate(connection, steps)).rejects.toThrow('no_such_table');
  await connection.closeAsync();
  expect(disk.everything()).toBe(before);
});

test.each(['{"2027-03-10":', '[]', '{"2027-03-10":7}'])(
  'the draft %s opens blank',
  async (stored) => {
    disk.values.set('drafts', stored);
    expect((await openStoredData()).drafts[TODAY] ?? BLANK_DRAFT).toEqual(BLANK_DRAFT);
  },
);

test('a damaged part of a draft or of the settings costs nothing beside it', async () => {
  disk.seed({ draft: { picks: 'none', step: 9 }, settings: { theme: 'sepia' } });
  const { drafts, settings } = await openStoredData();
  expect(drafts[TODAY]).toEqual({ ...BLANK_DRAFT, ...LINES });
  expect(settings).toMatchObject({ theme: 'system', onboarded: true });
});

test('an older write never replaces a newer one', async () => {
  const { values } = await openStoredData();
  const written = [];
  disk.beforeWrite = () => written.push(disk.values.get('key'));
  await Promise.all([1, 2, 3].map((value) => values.save('key', value)));
  expect([written.length, disk.values.get('key')]).toEqual([1, '3']);
});

test('Finish checks the picks again inside its transaction', async () => {
  disk.seed({ tasks: [...SIX.slice(1), { title: SIX[0], done: true }] });
  const { database } = await openStoredData();
  const picks = FOUR.map((title) => ({ id: title, title }));
  const draft = { ...BLANK_DRAFT, ...LINES, picks };
  expect(
    await database.write((writer) =>
      completeEntry(writer, TODAY, draft, { now: MORNING, zone: 'UTC', dayStartHour: 0 }),
    ),
  ).toEqual([picks[0]]);
  expect(disk.query('SELECT * FROM day_entries')).toEqual([]);
});

test('entries after today are hidden until their date', async () => {
  disk.seed({
    tasks: SIX,
    days: ['2027-03-09', '2027-03-11'].map((date) => ({ date, focus: FOUR })),
  });
  const { database } = await openStoredData();
  const { entries } = await database.read((reader) => readHistory(reader, TODAY, 10));
  expect(entries).toMatchObject([{ date: '2027-03-09', complete: true }]);
});

test.each([1, 2, 3, 6, 7])(
  'a wipe killed at write %d finishes at the next launch',
  async (fatal) => {
    disk.seed({ ...FINISHED_DAY, draft: {} });
    disk.secrets.set('google.refresh-token', 'a secret');
    reminder.time = '07:00';
    const store = await openStoredData();
    await markForWipe(store);
    await closeStoredData(store);
    await store.values.save('drafts', 'A late write');
    await expect(store.database.write(() => {})).rejects.toThrow('closed');

    let writes = 0;
    disk.beforeWrite = () => ++writes === fatal && disk.kill();
    void openStoredData();
    await settle();
    expect(disk.dead).toBe(true);
    disk.dead = false;
    expect((await openStoredData()).settings.onboarded).toBe(false);
    expect(disk.everything()).not.toMatch(/ferns|breakfast|a secret|late write/);
    expect(reminder.time).toBeNull();
  },
);

test('a full disk is named as the cause, though SQLite has rolled back by itself', async () => {
  const { database } = await openStoredData();
  disk.beforeWrite = () => {
    for (const { sqlite } of disk.connections) sqlite.exec('ROLLBACK');
    throw new Error('database or disk is full');
  };
  await expect(database.write((writer) => startEntry(writer, TODAY))).rejects.toThrow(
    'disk is full',
  );
});
