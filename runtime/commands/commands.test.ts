import { isTicked } from '@/planner/check-in/focus';
import { readFocus, readSwappedOut } from '@/storage/focus';
import { openStoredData } from '@/storage/stored-data';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, LINES, MORNING, SIX, TODAY } from '@/test/seed';

import { createSession } from '../check-in/session';
import { together, withoutUndo } from './command';
import * as day from './day';
import { createCommandRunner } from './runner';
import * as tasks from './tasks';
import { tick } from './tick';

const SLOT_1 = { date: TODAY, slot: 1 };

const editIntoSlot = (id, title) =>
  together(withoutUndo(tasks.edit(id, { title })), day.swap(SLOT_1, id));

async function planner(data) {
  jest.useFakeTimers();
  const more = [
    { title: 'Done', done: true },
    { title: 'Synced', listId: 'Work', notes: 'A note', due: TODAY },
  ];
  disk.seed({
    ...FINISHED_DAY,
    lists: [{ id: 'Work', source: 'google' }],
    tasks: [...SIX, ...more],
    ...data,
  });
  const { drafts, ...stored } = await openStoredData();
  const { database } = stored;
  const moment = { now: MORNING, zone: 'UTC', dayStartHour: 0 };
  const { run, pendingTicks } = createCommandRunner(
    database,
    createSession(stored, drafts, { moment: () => moment, now: () => moment.now }),
    () => moment,
    () => {},
  );
  const read = (query) => database.read((reader) => query(reader, TODAY));
  const seen = () =>
    database.read(async (reader) => [
      await reader.items(
        `SELECT json_array(id, title, notes, due, done, doneAt, listId) AS item FROM tasks WHERE NOT deleted`,
      ),
      (await readFocus(reader, TODAY)).map((card) => [
        card.slot,
        card.task.id,
        card.titleAtSelection,
        card.doneAtEndOfDay,
        card.removed,
      ]),
      await readSwappedOut(reader, TODAY),
    ]);
  return { run, pendingTicks, moment, read, seen };
}

test.each([
  ['a tick', () => tick(FOUR[1], true)],
  ['reopening', () => tick('Done', false)],
  ['a card’s tick', () => day.tickCard(TODAY, FOUR[1], true)],
  ['putting off', () => tasks.putOff(['Synced'], '2027-03-17')],
  ['an edit', () => tasks.edit('Synced', { title: 'Renamed', notes: null })],
  ['a new task', () => tasks.create({ title: 'New' })],
  ['deleting', () => tasks.remove([FOUR[1], 'Synced', 'Done'])],
  ['swapping out a finished task', () => day.swap(SLOT_1, SIX[4])],
  ['reordering', () => day.reorder(TODAY, 1, 3)],
])('the inverse of %s puts everything back', async (_, command) => {
  const { run, seen } = await planner();
  await run(day.tickCard(TODAY, FOUR[0], true));
  const before = await seen();
  const { inverse } = await run(command());
  expect(await seen()).not.toEqual(before);
  await run(inverse);
  expect(await seen()).toEqual(before);
});

test('an Undo leaves alone the fields that have changed since', async () => {
  const { run } = await planner();
  const { inverse } = await run(tasks.putOff(['Synced'], '2027-03-17'));
  await run(tasks.edit('Synced', { title: 'Renamed' }));
  await run(inverse);
  expect(disk.query("SELECT title, due FROM tasks WHERE id = 'Synced'")).toEqual([
    { title: 'Renamed', due: TODAY },
  ]);
});

test('a done or already focused task cannot enter a slot, and a refusal changes nothing', async () => {
  const { run, seen } = await planner();
  const before = await seen();
  await expect(run(day.swap(SLOT_1, 'Done'))).rejects.toThrow('already done');
  const renameAndMove = editIntoSlot(FOUR[1], 'Renamed');
  await expect(run(renameAndMove)).rejects.toThrow('already in your Focus 4');
  expect(await seen()).toEqual(before);
});

test('no route stores a blank or overlong title', async () => {
  const { run } = await planner();
  for (const command of [
    tasks.create({}),
    tasks.edit(SIX[4], { title: '' }),
    day.createInSlot(SLOT_1, { title: ' ' }),
  ]) {
    await expect(run(command)).rejects.toThrow('Give the task a title.');
  }
  await expect(run(tasks.create({ title: 'x'.repeat(501) }))).rejects.toThrow('over the limit');
});

test('once a day has ended, every change to it is refused, an Undo included', async () => {
  const { run, moment, seen } = await planner();
  const { inverse } = await run(day.swap(SLOT_1, SIX[4]));
  const before = await seen();
  moment.now += 2 * 86_400_000;
  const changes = [
    inverse,
    day.swap(SLOT_1, SIX[5]),
    day.reorder(TODAY, 1, 2),
    day.tickCard(TODAY, FOUR[1], true),
    day.correct(TODAY, { ...LINES, grateful1: 'Wednesday’s' }),
  ];
  for (const command of changes) await expect(run(command)).rejects.toThrow(/has ended/);
  expect(await seen()).toEqual(before);
});

test('a finished task that is swapped out stays in its day’s record, unless it is reopened that day', async () => {
  const { run, read } = await planner();
  await run(day.tickCard(TODAY, FOUR[0], true));
  await run(day.swap(SLOT_1, SIX[4]));
  await run(day.swap(SLOT_1, SIX[5]));
  expect(await read(readSwappedOut)).toEqual([FOUR[0]]);
  expect(isTicked((await read(readFocus))[0])).toBe(false);
  await run(tick(FOUR[0], false));
  expect(await read(readSwappedOut)).toEqual([]);
});

test('a tick shows before it is stored, and goes back if it cannot be', async () => {
  const { run, pendingTicks } = await planner();
  disk.beforeWrite = () => {
    throw new Error('The disk is full');
  };
  const running = run(tick(SIX[4], true));
  expect(pendingTicks.getState().get(SIX[4])).toEqual({ done: true });
  await expect(running).rejects.toThrow('full');
  expect(pendingTicks.getState().size).toBe(0);
});

test.each([
  ['a new task', () => day.createInSlot(SLOT_1, { title: 'Typed' })],
  ['an edited task', () => editIntoSlot(SIX[4], 'Typed')],
])('undoing the swap of %s keeps what was typed', async (_, command) => {
  const { run, read } = await planner();
  await run((await run(command())).inverse);
  expect((await read(readFocus))[0].task.id).toBe(FOUR[0]);
  expect(disk.query("SELECT deleted FROM tasks WHERE title = 'Typed'")).toEqual([{ deleted: 0 }]);
});

test('a finished repeating task that is swapped out and back in is still finished today', async () => {
  const { run, read } = await planner();
  disk.exec('UPDATE focus_snapshots SET repeated = 1, doneAtEndOfDay = 1 WHERE slot = 1');
  await run(day.swap(SLOT_1, SIX[4]));
  const { inverse } = await run(day.swap(SLOT_1, FOUR[0]));
  expect(isTicked((await read(readFocus))[0])).toBe(true);
  await run(inverse);
  expect(await read(readSwappedOut)).toEqual([FOUR[0]]);
});
