import { isTicked } from '@/planner/check-in/focus';
import { contentOf } from '@/planner/tasks/fields';
import { tickCard } from '@/runtime/commands/day';
import { discard, putBack } from '@/runtime/commands/lost-text';
import { create, remove } from '@/runtime/commands/tasks';
import { readEvents } from '@/storage/calendar';
import { readFocus } from '@/storage/focus';
import { device } from '@/test/device';
import { disk } from '@/test/disk';
import { readListedTasks } from '@/test/listed-tasks';
import { fakeAppleClient, localGoogleClient } from '@/test/local-clients';
import { RemoteAccount } from '@/test/remote-account';
import { insertSql, LINES, TODAY } from '@/test/seed';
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

  test.each([{ notes: 'Theirs' }, { due: '2027-04-01' }, { rank: -1 }])(
    'a tick and a new title survive a later change of %j at the source',
    async (theirs) => {
      const planner = await start({ title: 'Task', due: TODAY });
      await planner.edit('Task', { title: 'Ours', done: true });
      planner.editRemote('Task', theirs);
      await planner.sync();
      expect(planner.account.live()).toMatchObject([{ title: 'Ours', done: true, ...theirs }]);
      expect(await planner.tasks()).toMatchObject([contentOf(planner.account.titled('Ours'))]);
      expect(await planner.notice()).toBeNull();
    },
  );

  test('each field is as new as its own last edit', async () => {
    const planner = await start('Task');
    await planner.edit('Task', { title: 'Ours' });
    planner.editRemote('Task', { title: 'Theirs' });
    await planner.edit('Ours', { notes: 'Later' });
    await planner.sync();
    expect(planner.account.live()).toMatchObject([{ title: 'Theirs', notes: 'Later' }]);
  });

  test.each([
    ['changed', { notes: 'Theirs' }],
    ['deleted', { deleted: true }],
  ])('text for a task that was %s at its source can be put back', async (cause, theirs) => {
    const planner = await start('Task');
    await planner.edit('Task', { notes: 'Ours' });
    planner.editRemote('Task', theirs);
    await planner.sync();
    expect(await planner.notice('tasks')).toBe('Your edit was set aside: “Task”');
    const [lost] = await planner.lostText();
    expect(lost).toMatchObject({ cause, fields: ['notes'], notes: 'Ours' });
    await planner.run(putBack(lost));
    await planner.sync();
    expect(planner.account.live()).toMatchObject([{ title: 'Task', notes: 'Ours' }]);
    expect(await planner.notice()).toBeNull();
  });

  test('a deleted task’s words leave the file once its source has been told', async () => {
    const planner = await start({ title: 'Synced secret', notes: 'Its notes' }, 'Other');
    await planner.edit('Synced secret', { title: 'Renamed secret' });
    await planner.edit('Other', { notes: 'Lost secret' });
    planner.editRemote('Other', { deleted: true });
    await planner.remove('Renamed secret');
    await planner.run(create({ title: 'Local secret' }, 'local task'));
    await planner.run(remove(['local task']));
    expect(disk.everything()).not.toMatch('Local secret');
    await planner.sync();
    await planner.run(discard((await planner.lostText())[0]));
    expect(disk.everything().match(/(Synced|Renamed|Lost) secret|Its notes/)?.[0]).toBeUndefined();
  });

  test.each([
    ['before anything is sent', null],
    ['while the task is being read', ['getTask', 'getReminder']],
    ['while the deletion is on its way', ['deleteTask', 'deleteReminder']],
    ['after the source was told', []],
  ])('Undo of a deletion %s leaves one whole task on both sides', async (_, during) => {
    const whole = { title: 'Task', notes: 'Notes', due: TODAY };
    const planner = await start(whole);
    const { id } = await planner.task('Task');
    const { inverse } = await planner.run(remove([id]));
    if (during) {
      onFirst(during, () => planner.run(inverse));
      await planner.sync();
    }
    if (!during?.length) await planner.run(inverse);
    await planner.sync();
    expect(planner.account.live()).toMatchObject([whole]);
    expect(await planner.tasks()).toMatchObject([{ ...whole, id, pendingSync: 'none' }]);
  });

  test('Undo holds when the deletion arrived and its reply did not', async () => {
    const planner = await start('Task');
    const { inverse } = await planner.run(remove([(await planner.task('Task')).id]));
    onFirst(WRITES, () => {
      planner.editRemote('Task', { deleted: true });
      onCall = failWith('unreachable');
      return onCall();
    });
    await planner.sync();
    onCall = () => {};
    await planner.run(inverse);
    await planner.sync();
    expect([await planner.titles(), titlesOf(planner.account.live())]).toEqual([
      ['Task'],
      ['Task'],
    ]);
  });

  test('a focus task that moves to a list that is switched off keeps its slot', async () => {
    const planner = plannerFor(kind);
    const someday = planner.account.addList('Someday');
    await planner.start('Task');
    await planner.putInFocus('Task');
    await planner.switchList('Someday', false);
    planner.editRemote('Task', { listId: someday });
    await planner.sync();
    expect((await planner.card()).task).toMatchObject({ deleted: false, listName: 'Someday' });
  });

  test('leaving the app syncs only when changes are waiting', async () => {
    const planner = await start('Task');
    planner.addRemote('New');
    await planner.engine.sendWaiting();
    expect(await planner.titles()).toEqual(['Task']);
    await planner.edit('Task', { done: true });
    await planner.engine.sendWaiting();
    expect(planner.account.titled('Task').done).toBe(true);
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

  test('a sync with no changes stores nothing but its time', async () => {
    const planner = await start('One', { title: 'Two', done: true, due: TODAY, notes: 'A note' });
    const changed = new Set();
    planner.database.onChange(({ topics }) => topics.forEach((topic) => changed.add(topic)));
    const writes = [];
    disk.beforeWrite = (sql) => writes.push(sql);
    planner.now += 1000;
    await planner.sync();
    expect([...changed]).toEqual(['integrations']);
    expect(writes.join()).not.toMatch(/task/);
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

  test('a tick that came after the next check-in stays out of a day, wherever the day now ends', async () => {
    const planner = await start('Task');
    await planner.putInFocus('Task', '2027-03-09');
    disk.exec(`DROP TRIGGER entries_start_as_drafts;
      ${insertSql('day_entries', [{ date: TODAY, ...LINES, status: 'complete', completedAt: planner.now }])}`);
    planner.editRemote('Task', { done: true });
    device.zone = 'Pacific/Honolulu';
    planner.now += 86_400_000;
    await planner.sync();
    expect(await planner.card('2027-03-09')).toMatchObject({
      doneAtEndOfDay: false,
      task: { done: true },
    });
  });

  test.each([
    ['is sent where the source has none', null, '2027-04-01', []],
    [
      'is offered where the source has another',
      TODAY,
      TODAY,
      [{ fields: ['due'], due: '2027-04-01' }],
    ],
  ])('an unsent date from format 1 %s', async (_, theirs, due, offered) => {
    const planner = await start({ title: 'Task', due: theirs });
    await planner.edit('Task', { due: '2027-04-01' });
    // Format 1 kept neither.
    disk.exec("UPDATE tasks SET agreed = '{}', editedAt = '{}'");
    planner.editRemote('Task', { notes: 'Theirs' });
    await planner.sync();
    expect(planner.account.live()).toMatchObject([{ due, notes: 'Theirs' }]);
    expect(await planner.lostText()).toMatchObject(offered);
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

test('a repeating task ticked in Reminders ticks its card, which then leaves tomorrow’s alone', async () => {
  const planner = await plannerFor('apple_tasks').start({
    title: 'Stretch',
    due: TODAY,
    repeats: true,
  });
  await planner.putInFocus('Stretch');
  planner.editRemote('Stretch', { done: true });
  await planner.sync();
  const card = await planner.card();
  expect(isTicked(card)).toBe(true);
  for (const done of [false, true]) await planner.run(tickCard(TODAY, card.task.id, done));
  await planner.sync();
  expect(planner.account.titled('Stretch')).toMatchObject({ completions: 1, due: '2027-03-11' });
});

test('last night’s tick of a repeating task counts for yesterday, and not for today', async () => {
  const yesterday = '2027-03-09';
  const planner = await plannerFor('apple_tasks').start({
    title: 'Stretch',
    due: yesterday,
    repeats: true,
  });
  for (const date of [yesterday, TODAY]) await planner.putInFocus('Stretch', date);
  planner.editRemote('Stretch', { done: true, updatedAt: Date.parse(`${yesterday}T21:00Z`) });
  await planner.sync();
  expect([await planner.card(yesterday), await planner.card()].map(isTicked)).toEqual([
    true,
    false,
  ]);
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
