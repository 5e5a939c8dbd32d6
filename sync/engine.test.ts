import { isTicked } from '@/planner/check-in/focus';
import { tickCard } from '@/runtime/commands/day';
import { readEvents } from '@/storage/calendar';
import { readFocus } from '@/storage/focus';
import { readListedTasks } from '@/storage/tasks';
import { disk } from '@/test/disk';
import { fakeAppleClient, localGoogleClient } from '@/test/local-clients';
import { RemoteAccount } from '@/test/remote-account';
import { TODAY } from '@/test/seed';
import { SyncedPlanner } from '@/test/synced-planner';
import { titlesOf } from '@/test/tasks';

import { connectApple } from './apple/source';
import { SyncError } from './source';

const WRITES = ['createTask', 'updateTask', 'deleteTask', 'upsertReminder', 'deleteReminder'];
const LISTINGS = ['listTasks', 'listReminders'];

/** Runs before each call to the source, with that call's name. */
let onCall;
beforeEach(() => (onCall = () => {}));

function onFirst(names, action) {
  onCall = (name) => {
    if (!names.includes(name)) return undefined;
    onCall = () => {};
    return action();
  };
}

const failWith = (failure) => () => Promise.reject(new SyncError(failure, 'It failed.'));

function plannerFor(kind) {
  const account = new RemoteAccount();
  const google = localGoogleClient(account, (name) => onCall(name));
  const apple = fakeAppleClient(account, (name) => onCall(name));
  return new SyncedPlanner(kind, account, async (wanted) =>
    wanted === 'google' ? { tasks: google, events: google } : connectApple(apple, wanted),
  );
}

describe.each(['google', 'apple_tasks'])('%s', (kind) => {
  const start = (...tasks) => plannerFor(kind).start(...tasks);

  test('creates, edits and deletions go both ways', async () => {
    const planner = await start('Kept', 'Deleted here', 'Deleted there');
    await planner.create({ title: 'Made here', due: '2027-03-14' });
    await planner.edit('Kept', { notes: 'Edited here' });
    await planner.remove('Deleted here');
    planner.addRemote('Made there');
    planner.editRemote('Deleted there', { deleted: true });
    await planner.sync();
    expect(await planner.titles()).toEqual(['Kept', 'Made here', 'Made there']);
    expect(planner.account.live()).toMatchObject([
      { title: 'Kept', notes: 'Edited here' },
      { title: 'Made there' },
      { title: 'Made here', due: '2027-03-14' },
    ]);
  });

  test.each([
    ['local', -1, 'Ours'],
    ['neither', 0, 'Theirs'],
    ['remote', 1, 'Theirs'],
  ])('when %s is newer', async (_, lead, winner) => {
    const planner = await start('Task');
    await planner.edit('Task', { title: 'Ours' });
    planner.editRemote('Task', { title: 'Theirs', updatedAt: planner.now + lead });
    await planner.sync();
    expect([await planner.titles(), titlesOf(planner.account.live())]).toEqual([
      [winner],
      [winner],
    ]);
  });

  test('only changed fields are sent, and a newer edit outranks a deletion', async () => {
    const planner = await start('Merged', 'Wanted');
    planner.editRemote('Merged', { notes: 'Theirs' });
    await planner.edit('Merged', { done: true });
    await planner.remove('Wanted');
    planner.editRemote('Wanted', { notes: 'Still needed' });
    await planner.sync();
    expect(await planner.task('Merged')).toMatchObject({ notes: 'Theirs', done: true });
    expect(await planner.task('Wanted')).toMatchObject({ notes: 'Still needed' });
  });

  test('an edit is not lost to a device clock that is behind', async () => {
    const planner = await start({ title: 'Task', updatedAt: Date.parse('2030-01-01') });
    await planner.edit('Task', { done: true });
    await planner.sync();
    expect(planner.account.titled('Task').done).toBe(true);
  });

  test('a failed listing deletes nothing', async () => {
    const planner = await start('Task');
    planner.account.tasks.clear();
    onFirst(LISTINGS, failWith('unreachable'));
    await planner.sync();
    expect(await planner.titles()).toEqual(['Task']);
    await planner.sync();
    expect(await planner.titles()).toEqual([]);
  });

  test('an edit during a sync stays pending, and then goes out', async () => {
    const planner = await start('Task');
    await planner.edit('Task', { notes: 'First' });
    onFirst(WRITES, () => planner.edit('Task', { notes: 'Second' }));
    await planner.sync();
    expect(await planner.task('Task')).toMatchObject({ notes: 'Second', pendingSync: 'update' });
    await planner.sync();
    expect(planner.account.titled('Task').notes).toBe('Second');
  });

  test('syncs never overlap, and a rejected push blocks no other', async () => {
    const planner = await start();
    await planner.create({ title: 'Refused' });
    await planner.create({ title: 'Accepted' });
    onFirst(WRITES, failWith('rejected'));
    await planner.sync();
    expect(titlesOf(planner.account.live())).toEqual(['Accepted']);
    expect(await planner.problems()).toEqual(['“Refused” did not sync. It failed.']);
    await Promise.all([planner.sync(), planner.sync(), planner.sync()]);
    expect(titlesOf(planner.account.live())).toEqual(['Accepted', 'Refused']);
  });

  test('a sync with no changes rewrites no task', async () => {
    const planner = await start('One', { title: 'Two', done: true, due: TODAY, notes: 'A note' });
    const changed = new Set();
    planner.database.onChange(({ topics }) => topics.forEach((topic) => changed.add(topic)));
    await planner.sync();
    expect([...changed]).toEqual(['integrations']);
  });

  test('a repeating task stays ticked today, and is completed once', async () => {
    const planner = await start({ title: 'Stretch', due: TODAY, repeats: true });
    await planner.putInFocus('Stretch');
    const { id } = await planner.task('Stretch');
    for (const done of [true, false, true]) {
      await planner.database.write((writer) =>
        tickCard(TODAY, id, done).run(writer, planner.clock()),
      );
      await planner.sync();
      const [card] = await planner.database.read((reader) => readFocus(reader, TODAY));
      expect(isTicked(card)).toBe(done);
    }
    expect(planner.account.titled('Stretch')).toMatchObject({ completions: 1, due: '2027-03-11' });
  });

  test('a tick made elsewhere counts for the day it was made on, and no earlier one', async () => {
    const planner = await start('Task');
    await planner.putInFocus('Task', '2027-03-09');
    await planner.putInFocus('Task');
    planner.editRemote('Task', { done: true });
    planner.now += 3 * 86_400_000;
    await planner.sync();
    planner.editRemote('Task', { done: false });
    await planner.sync();
    expect(disk.query('SELECT doneAtEndOfDay AS done FROM focus_snapshots ORDER BY date')).toEqual([
      { done: 0 },
      { done: 1 },
    ]);
  });

  test('a task that changes lists at its source keeps its id and its unsent edit', async () => {
    const planner = await start('Task');
    const { id } = await planner.task('Task');
    planner.editRemote('Task', { listId: planner.account.addList('Later') });
    await planner.edit('Task', { done: true });
    await planner.sync();
    expect(await planner.tasks()).toMatchObject([{ id, pendingSync: 'none' }]);
    expect(planner.account.titled('Task').done).toBe(true);
  });

  test('a new task whose list was deleted becomes local', async () => {
    const planner = await start('Old');
    await planner.create({ title: 'New' });
    planner.account.removeList(planner.listId);
    await planner.sync();
    const open = await planner.database.read((reader) => readListedTasks(reader, false));
    expect(open).toMatchObject([{ title: 'New', source: 'local' }]);
  });

  test('a reply that arrives after an unlink is dropped', async () => {
    const planner = await start('Task');
    onFirst(LISTINGS, () => planner.unlink({ keep: false }));
    await planner.sync();
    expect([disk.query('SELECT * FROM tasks'), (await planner.status()).status]).toEqual([
      [],
      'off',
    ]);
  });
});

test('one source’s failure stops no other', async () => {
  const planner = await plannerFor('google').start();
  disk.exec("UPDATE integrations SET status = 'linked'");
  planner.addRemote('Task');
  onFirst(['listTaskLists'], failWith('malformed'));
  await planner.sync();
  expect(disk.query('SELECT source FROM tasks')).toEqual([{ source: 'apple' }]);
  expect(disk.query("SELECT kind FROM integrations WHERE status = 'error'")).toEqual([
    { kind: 'google' },
  ]);
});

test('events leave with the permission to read them, and stay through an outage', async () => {
  const planner = plannerFor('apple_calendar');
  const time = { allDay: true, first: TODAY, last: TODAY };
  planner.account.addEvent(planner.account.addCalendar('Family'), 'Picnic', time);
  await planner.start();
  onFirst(['listEvents'], failWith('unreachable'));
  await planner.sync();
  expect(await planner.database.read(readEvents)).toMatchObject([{ title: 'Picnic', time }]);
  planner.account.denied = true;
  await planner.sync();
  expect(await planner.database.read(readEvents)).toEqual([]);
  expect((await planner.status()).status).toBe('needs_permission');
});
