import { DAY } from '@/planner/day/day';
import { SOURCE_NAMES } from '@/planner/tasks/task';
import { putBack } from '@/runtime/commands/lost-text';
import { edit, remove } from '@/runtime/commands/tasks';
import { enableCalendar, readCalendars } from '@/storage/calendar';
import { decideOrphans } from '@/storage/kept-copies';
import { readLists } from '@/storage/lists';
import { disk } from '@/test/disk';
import { SyncedPlanner } from '@/test/synced-planner';
import { titlesOf } from '@/test/tasks';

const listedTitles = async (planner) => titlesOf(await planner.listed()).sort();

async function linkAgain(planner, accountId) {
  await planner.link(accountId);
  await planner.sync();
}

describe.each(['google', 'apple'])('%s', (source) => {
  const start = (...tasks) => SyncedPlanner[source]().start(...tasks);

  test('kept copies rejoin their originals, with their slots and both sides’ edits', async () => {
    const planner = await start('In focus', 'Edited before');
    const { id } = await planner.task('In focus');
    await planner.putInFocus('In focus');
    await planner.edit('Edited before', { notes: 'Unsent' });
    await planner.create({ title: 'Never sent' });
    await planner.unlink();
    await planner.run(edit(id, { title: 'Renamed meanwhile' }));
    planner.editRemote('In focus', { notes: 'Theirs' });
    await linkAgain(planner);

    expect(await listedTitles(planner)).toEqual([
      'Edited before',
      'Never sent',
      'Renamed meanwhile',
    ]);
    expect(planner.account.live()).toMatchObject([
      { title: 'Renamed meanwhile', notes: 'Theirs' },
      { notes: 'Unsent' },
      { title: 'Never sent' },
    ]);
    expect((await planner.card()).task).toMatchObject({ id, source, notes: 'Theirs' });
  });

  test('while unlinked, a deletion on one side deletes nothing on the other', async () => {
    const planner = await start('Deleted here', 'Deleted there');
    const { id } = await planner.task('Deleted here');
    await planner.unlink();
    await planner.run(remove([id]));
    planner.editRemote('Deleted there', { deleted: true });
    await linkAgain(planner);
    expect(await planner.listed()).toMatchObject([
      { title: 'Deleted here', source },
      { title: 'Deleted there', source: 'local' },
    ]);
  });

  test('of a list that is off, Keep takes focus tasks and unsent edits, and it stays off', async () => {
    const planner = await start('In focus', 'Edited', 'Hidden');
    await planner.putInFocus('In focus');
    await planner.edit('Edited', { notes: 'Unsent' });
    await planner.switchList('Inbox', false);
    await planner.unlink();
    expect(await listedTitles(planner)).toEqual(['Edited', 'In focus']);
    await linkAgain(planner);
    expect(await planner.listed()).toEqual([]);
    expect((await planner.card()).task).toMatchObject({ source, hidden: true });
    expect(planner.account.titled('Edited').notes).toBe('Unsent');
  });

  test('after Remove, today’s slots find their tasks again, and an unsent task goes out', async () => {
    const planner = await start({ title: 'In focus', notes: 'Private' }, 'Other');
    await planner.putInFocus('In focus');
    await planner.create({ title: 'Never sent' });
    await planner.unlink({ keep: false });
    expect(await listedTitles(planner)).toEqual(['Never sent']);
    expect(disk.everything()).not.toMatch(/In focus|Private/);
    expect((await planner.card()).removed).toBe(true);
    await linkAgain(planner);
    expect(await planner.card()).toMatchObject({ removed: false, task: { title: 'In focus' } });
    expect(await planner.titles()).toEqual(['In focus', 'Never sent', 'Other']);
    expect(planner.account.live()).toHaveLength(3);
  });

  test('what is put off stays so through syncing, unlinking and rejoining, and is never sent', async () => {
    const putOff = { until: '2027-04-01', despiteDue: null };
    const planner = await start('Task');
    await planner.edit('Task', { putOff });
    const atSource = { ...planner.editRemote('Task', { notes: 'Theirs' }) };
    await planner.sync();
    await planner.unlink();
    disk.exec(`INSERT INTO task_lists (id, source, name) VALUES ('home', 'local', 'Home');
      UPDATE tasks SET listId = 'home', repeat = '{"every":"day"}'`);
    await linkAgain(planner);
    expect(await planner.tasks()).toMatchObject([{ notes: 'Theirs', putOff, repeat: null }]);
    expect(planner.account.live()).toEqual([atSource]);
  });

  test('a task is news unless it came with a first sync, a list switched on or a new link', async () => {
    const planner = await start('First sync');
    const news = async () =>
      titlesOf((await planner.tasks()).filter(({ addedAt }) => addedAt)).sort();
    await planner.switchList('Inbox', false);
    planner.addRemote('While off');
    await planner.switchList('Inbox', true);
    await planner.sync();
    planner.addRemote('New');
    planner.account.addTask(planner.account.addList('Later'), { title: 'New list' });
    await planner.sync();
    expect(await news()).toEqual(['New', 'New list']);
    await planner.unlink();
    planner.addRemote('While unlinked');
    await linkAgain(planner);
    expect(await news()).toEqual(['New', 'New list']);
  });

  describe.each(['restores and links', 'links and restores'])('a new device that %s', (order) => {
    const linksFirst = order === 'links and restores';
    /** Resolves to the source's tasks as they were before. */
    async function move(planner, backup) {
      const before = planner.account.live().map((task) => ({ ...task }));
      await planner.replaceDevice();
      if (linksFirst) await linkAgain(planner);
      for (let time = 0; time < 2; time++) {
        await planner.restore(backup);
        await linkAgain(planner);
      }
      return before;
    }

    test.each([
      [{ done: true }, { done: false, due: '2027-04-10' }],
      [{ done: true }, { done: false }],
      [{ due: '2027-04-01' }, { due: null }],
      [{ notes: 'Old' }, { notes: 'New' }],
    ])('only offers the backup’s unsent %j once %j has followed it', async (unsent, later) => {
      const planner = await start('Task');
      await planner.edit('Task', unsent);
      const backup = await planner.backup();
      await planner.sync();
      planner.editRemote('Task', later);
      expect(await move(planner, backup)).toEqual(planner.account.live());
      expect(await planner.listed()).toMatchObject([{ source, ...later }]);

      const offers = await planner.lostText();
      expect(offers).toMatchObject([{ cause: 'restored', fields: Object.keys(unsent) }]);
      await planner.run(putBack(offers[0]));
      await planner.sync();
      expect(planner.account.live()).toMatchObject([unsent]);
    });

    test('knows a task that was sent, changed and finished after the backup', async () => {
      const planner = await start();
      await planner.create({ title: 'Task' });
      const backup = await planner.backup();
      await planner.sync();
      planner.editRemote('Task', { done: true, notes: 'Since' });
      expect(await move(planner, backup)).toEqual(planner.account.live());
      expect([await planner.listed(), await planner.notice()]).toEqual([[], null]);
    });

    test('sends a task that never reached its list once, beside a namesake', async () => {
      const planner = await start('Task');
      await planner.create({ title: 'Task' });
      await move(planner, await planner.backup());
      expect(titlesOf(planner.account.live())).toEqual(['Task', 'Task']);
      expect(await planner.listed()).toMatchObject([{ source }, { source }]);
    });

    test.each([true, false])('asks once about deleted originals (keep: %s)', async (keep) => {
      const planner = SyncedPlanner[source]();
      const { account } = planner;
      const [errands, someday] = ['Errands', 'Someday'].map((name) => account.addList(name));
      account.addTask(errands, { title: 'In a deleted list' });
      await planner.start('Deleted', 'Moved');
      const backup = await planner.backup();
      account.removeList(errands);
      planner.editRemote('Deleted', { deleted: true });
      planner.editRemote('Moved', { listId: someday });
      await move(planner, backup);
      const all = ['Deleted', 'In a deleted list', 'Moved'];
      expect(await listedTitles(planner)).toEqual(all);
      expect(await planner.notice()).toBe(`2 tasks are no longer in ${SOURCE_NAMES[source]}`);

      const ids = (await planner.orphans()).map(({ id }) => id);
      await planner.database.write((writer) => decideOrphans(writer, ids, keep, planner.clock()));
      planner.editRemote('Moved', { notes: 'Later' });
      await planner.sync();
      expect(await listedTitles(planner)).toEqual(keep ? all : ['Moved']);
      expect([titlesOf(account.live()), await planner.notice()]).toEqual([['Moved'], null]);
    });
  });

  test('a backup’s unsent edits go out to untouched tasks, as do edits made after restoring', async () => {
    const unsent = { notes: 'Unsent', due: '2027-04-01', done: true };
    const planner = await start('Untouched', 'Touched');
    const { id } = await planner.task('Touched');
    await planner.edit('Untouched', unsent);
    const offline = await planner.create({ title: 'Written offline' });
    const backup = await planner.backup();
    planner.editRemote('Touched', { title: 'Renamed' });
    await planner.replaceDevice();
    await planner.restore(backup);
    planner.putInSlot(offline.id);
    await planner.run(edit(id, { notes: 'Typed here' }));
    await linkAgain(planner);
    expect(planner.account.live()).toMatchObject([
      unsent,
      { title: 'Renamed', notes: 'Typed here' },
      { title: 'Written offline' },
    ]);
    expect([(await planner.card()).task.source, await planner.notice()]).toEqual([source, null]);
  });

  test('a backup’s unsent task whose list was deleted stays local, and the user is told', async () => {
    const planner = await start();
    await planner.create({ title: 'Task' });
    const backup = await planner.backup();
    planner.account.addList('Other');
    planner.account.removeList(planner.listId);
    await planner.replaceDevice();
    await planner.restore(backup);
    await linkAgain(planner);
    expect(await planner.listed()).toMatchObject([{ title: 'Task', source: 'local' }]);
    expect(await planner.problems()).toEqual([expect.stringContaining('Its list was deleted')]);
  });

  test('a copy hands its slot and its put-off day to an original that is here already', async () => {
    const putOff = { until: 'someday', despiteDue: null };
    const planner = await start();
    const { id } = await planner.create({ title: 'Task', putOff });
    const backup = await planner.backup();
    await planner.sync();
    await planner.replaceDevice();
    await linkAgain(planner);
    await planner.restore(backup);
    planner.putInSlot(id);
    await planner.sync();
    expect(await planner.listed()).toMatchObject([{ source, putOff }]);
    expect(await planner.card()).toMatchObject({ removed: false, task: { source } });
  });

  test('a tick that the backup had taken back does not reach a day that ended without it', async () => {
    const planner = await start({ title: 'Task', done: true });
    const { id } = await planner.task('Task');
    await planner.edit('Task', { done: false });
    const backup = await planner.backup();
    planner.now += 2 * DAY;
    planner.editRemote('Task', { notes: 'Since' });
    await planner.replaceDevice();
    await planner.restore(backup);
    planner.putInSlot(id);
    await linkAgain(planner);
    expect(await planner.card()).toMatchObject({ doneAtEndOfDay: false, task: { done: true } });
  });
});

test('reminders rejoin after iCloud has given them new ids', async () => {
  const planner = await SyncedPlanner.apple().start('Task');
  const { id } = await planner.task('Task');
  await planner.unlink();
  planner.account.reissueIds();
  await linkAgain(planner);
  expect(await planner.listed()).toMatchObject([{ id, source: 'apple' }]);
});

test('a backup’s unsent reminders reach their list once, though it has another id here', async () => {
  const planner = await SyncedPlanner.apple().start();
  for (const title of ['Never sent', 'Sent since']) await planner.create({ title });
  const backup = await planner.backup();
  planner.addRemote('Sent since');
  planner.account.reissueIds();
  await planner.replaceDevice();
  await planner.restore(backup);
  await linkAgain(planner);
  expect(await listedTitles(planner)).toEqual(['Never sent', 'Sent since']);
  expect(titlesOf(planner.account.live())).toEqual(['Sent since', 'Never sent']);
});

test('switches and kept copies return for the same account, and for no other', async () => {
  const planner = SyncedPlanner.google();
  const { account, google } = planner;
  account.addCalendar('Holidays');
  account.addList('Someday');
  await planner.start('Task');
  const { database } = planner;
  const [calendar] = await database.read(readCalendars);
  await database.write((writer) => enableCalendar(writer, calendar.id, false));
  await planner.switchList('Someday', false);
  await planner.edit('Task', { done: true });
  const switchedOff = async () =>
    [...(await database.read(readLists)), ...(await database.read(readCalendars))].flatMap(
      ({ name, enabled }) => (enabled ? [] : name),
    );

  await planner.unlink();
  await linkAgain(planner, 'another account');
  expect([await switchedOff(), google.writes()]).toEqual([[], []]);
  await planner.unlink({ keep: false });
  await linkAgain(planner);
  expect(await switchedOff()).toEqual(['Someday', 'Holidays']);
  expect(disk.query('SELECT source, done FROM tasks')).toEqual([{ source: 'google', done: 1 }]);
});
