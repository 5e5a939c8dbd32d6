import { deleteTemporaryFiles } from '@/device/files';
import { restoredText, restoreNotes } from '@/planner/backup/summary';
import { DAY, MINUTE } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { deleteTask, editTask } from '@/planner/tasks/task-edits';
import { readBackupFile, UNTOUCHED_SETTINGS } from '@/storage/backup/file';
import { readFinishedDays } from '@/storage/backup/read';
import { readFocus } from '@/storage/focus';
import { changeTasks } from '@/storage/tasks';
import { newDevice, read, relaunch, restore, save } from '@/test/backups';
import { disk } from '@/test/disk';
import { files } from '@/test/files';
import { FINISHED_DAY, FOUR, LINES, MORNING, SIX, TODAY } from '@/test/seed';
import { SyncedPlanner } from '@/test/synced-planner';

import { previewRestore, restoreBackup } from './restore';
import { prepareJournal } from './save';

const backupOf = async (data) => save(await newDevice(data));
const openTitles = () =>
  disk
    .query('SELECT title FROM tasks WHERE NOT deleted ORDER BY position DESC')
    .map((t) => t.title);
const WORK = [{ id: 'work', source: 'google' }];

describe('saving', () => {
  test('a backup is one dated JSON file, and its time is kept', async () => {
    await backupOf(FINISHED_DAY);
    expect(files.shared).toMatchObject([{ name: `mindful-planner-backup-${TODAY}.json` }]);
    expect((await relaunch()).settings.getState().lastBackupAt).toBe(MORNING);
  });

  test('it has no token, no secret and no text of a deleted task', async () => {
    const runtime = await newDevice({
      lists: WORK,
      tasks: [
        ...FOUR.slice(1),
        { id: 'slot', title: 'Held', notes: 'PRIVATE', listId: 'work' },
        'PRIVATE',
      ],
      days: [{ date: '2027-03-01', focus: ['slot', ...FOUR.slice(1)] }],
      sql: "UPDATE tasks SET deleted = 1 WHERE id IN ('slot', 'PRIVATE')",
    });
    for (const name of ['access-token', 'refresh-token', 'client-secret']) {
      disk.secrets.set(`google.${name}`, 'PRIVATE');
    }
    const text = await save(runtime);
    expect(text).toContain('Held');
    expect(text).not.toContain('PRIVATE');
  });

  test('a task that could not be stored yet is in it as text', async () => {
    const runtime = await newDevice({ draft: { step: 3, newTask: 'Buy stamps' } });
    disk.beforeWrite = (what) => {
      if (what.includes('INTO tasks')) throw new Error('disk is full');
    };
    await runtime.session.addTyped();
    expect(JSON.parse(await save(runtime)).unfinished).toMatchObject([{ newTask: 'Buy stamps' }]);
  });

  test('it has every setting but those that belong to the device', async () => {
    const { settings } = await newDevice();
    expect(settings.getState()).toEqual({
      ...UNTOUCHED_SETTINGS,
      lastBackupAt: null,
      lastListId: 'local',
    });
  });

  test.each([
    ['are sent first', (_, answer) => answer(), expect.any(String)],
    ['do not hold it up for more than a few seconds', () => new Promise(() => {}), null],
  ])('changes that are waiting %s', async (_, intercept, externalId) => {
    const runtime = await newDevice();
    const planner = await SyncedPlanner.google().start();
    await planner.create({ title: 'Just added' });
    planner.google.intercept = intercept;
    const [text] = await Promise.all([save(runtime), jest.advanceTimersByTimeAsync(3000)]);
    expect(JSON.parse(text).tasks).toMatchObject([{ origin: { externalId } }]);
  });

  test('the shared copy waits for the app that reads it, then goes by itself or on request', async () => {
    const runtime = await newDevice(FINISHED_DAY);
    await save(runtime);
    expect(files.stored.size).toBe(1);
    jest.advanceTimersByTime(10 * MINUTE);
    expect(files.stored.size).toBe(0);
    await save(runtime);
    await deleteTemporaryFiles();
    expect(files.stored.size).toBe(0);
  });
});

describe('restoring', () => {
  test('it says what it found, and changes nothing until it is confirmed', async () => {
    const text = await backupOf({
      tasks: SIX,
      days: [TODAY, '2027-03-09'].map((date) => ({ date, focus: FOUR })),
      settings: { theme: 'dark' },
    });
    const runtime = await newDevice({ tasks: FOUR, days: FINISHED_DAY.days });
    expect(restoreNotes(await previewRestore(runtime, await read(text)))).toEqual([
      'It holds 2 check-ins and 6 tasks.',
      'Restoring adds 1 check-in, 2 tasks and 1 setting. Nothing is deleted.',
    ]);
    expect(openTitles()).toEqual(FOUR);
    expect(restoredText(await restore(runtime, text))).toBe(
      'Restored 1 check-in, 2 tasks and 1 setting.',
    );
    expect(restoredText(await restore(runtime, text))).toBe(
      'Nothing was missing, so nothing has changed.',
    );
  });

  test('a setting that was changed here stays', async () => {
    const text = await backupOf({ settings: { theme: 'dark', dayStartHour: 2 } });
    const runtime = await newDevice({ settings: { theme: 'light' } });
    await restore(runtime, text);
    expect(runtime.settings.getState()).toMatchObject({ theme: 'light', dayStartHour: 2 });
  });

  test('a linked task arrives as a kept copy, with its unsent edit marked', async () => {
    const text = await backupOf({
      lists: WORK,
      tasks: [{ id: 'remote', title: 'Edited', listId: 'work' }],
      sql: `UPDATE tasks SET pendingSync = 'update', changedFields = '["title"]';
        UPDATE integrations SET accountId = 'me' WHERE kind = 'google'`,
    });
    await restore(await newDevice(), text);
    const [task] = disk.query('SELECT * FROM tasks');
    expect(task).toMatchObject({ title: 'Edited', source: 'local', pendingSync: 'none' });
    expect(JSON.parse(task.origin)).toEqual({
      source: 'google',
      accountId: 'me',
      listId: 'work',
      externalId: 'remote',
      createdAt: null,
      agreed: { notes: null, due: null, done: false },
      updatedAt: null,
    });
  });

  test('a task that both devices pulled is one task, also in the restored slots', async () => {
    const pulled = (id) => ({
      lists: WORK,
      tasks: [{ id, title: `As ${id}`, listId: 'work' }, ...FOUR],
      sql: "UPDATE tasks SET externalId = 'same' WHERE source = 'google'",
    });
    const days = [{ date: TODAY, focus: ['there', ...FOUR.slice(1)] }];
    const text = await backupOf({ ...pulled('there'), days });
    await restore(await newDevice(pulled('here')), text);
    expect(openTitles()).toEqual(['As here', ...FOUR]);
    expect(disk.query('SELECT taskId FROM focus_snapshots WHERE slot = 1')).toEqual([
      { taskId: 'here' },
    ]);
  });

  test('a reminder is known on another Apple device by its title and time of creation', async () => {
    const pulled = (id) => ({
      lists: [{ id: 'home', source: 'apple' }],
      tasks: [{ id, title: 'Order ink', listId: 'home' }],
      sql: 'UPDATE tasks SET remoteCreatedAt = 5',
    });
    const text = await backupOf(pulled('there'));
    await restore(await newDevice(pulled('here')), text);
    expect(openTitles()).toEqual(['Order ink']);
  });

  test('a kept copy that was folded into its original does not return', async () => {
    const text = await backupOf({ lists: WORK, tasks: [{ title: 'Copy', listId: 'work' }] });
    const runtime = await newDevice({
      lists: WORK,
      tasks: ['Copy', { title: 'Original', listId: 'work' }],
      sql: `UPDATE tasks SET deleted = 1 WHERE id = 'Copy';
        UPDATE tasks SET externalId = 'Copy' WHERE id = 'Original'`,
    });
    await restore(runtime, text);
    expect(openTitles()).toEqual(['Original']);
  });

  test('a deleted task comes back, unless its deletion is still on its way to a source', async () => {
    const data = { lists: WORK, tasks: ['Local', { title: 'Linked', listId: 'work' }] };
    const text = await backupOf(data);
    const sql =
      "UPDATE tasks SET deleted = 1, pendingSync = iif(source = 'local', 'none', 'delete')";
    await restore(await newDevice({ ...data, sql }), text);
    expect(openTitles()).toEqual(['Local']);
    expect(disk.query("SELECT id FROM tasks WHERE pendingSync = 'delete'")).toEqual([
      { id: 'Linked' },
    ]);
  });

  test('a task that was ticked and then deleted is named, and comes back done in its slot', async () => {
    const runtime = await newDevice(FINISHED_DAY);
    const text = await save(runtime);
    await runtime.database.write((writer) =>
      changeTasks(writer, [FOUR[0]], runtime.clock(), (task) =>
        deleteTask(editTask(task, { done: true }, MORNING), MORNING),
      ),
    );
    expect(restoreNotes(await restore(runtime, text))).toContain(
      '1 task that you deleted will come back: “Water the ferns”.',
    );
    const [card] = await runtime.database.read((reader) => readFocus(reader, TODAY));
    expect(card).toMatchObject({
      doneAtEndOfDay: true,
      removed: false,
      task: { title: FOUR[0], done: true },
    });
  });

  test('a day that has ended keeps its record when its task comes back', async () => {
    const data = { tasks: FOUR, days: [{ date: '2027-03-09', focus: FOUR }] };
    const text = await backupOf(data);
    const sql =
      'UPDATE tasks SET deleted = 1, done = 1, doneAt = 1; UPDATE focus_snapshots SET removed = 1';
    const runtime = await newDevice({ ...data, sql });
    const ended = await runtime.database.read(readFinishedDays);
    await restore(runtime, text);
    expect([openTitles(), await runtime.database.read(readFinishedDays)]).toEqual([FOUR, ended]);
  });

  test('a day that had ended in the backup keeps its record, though it is still today here', async () => {
    jest.setSystemTime(MORNING + DAY);
    const text = await backupOf({ ...FINISHED_DAY, sql: 'UPDATE tasks SET done = 1, doneAt = 1' });
    jest.setSystemTime(MORNING);
    await restore(await newDevice(), text);
    expect(disk.query('SELECT DISTINCT doneAtEndOfDay FROM focus_snapshots')).toEqual([
      { doneAtEndOfDay: 0 },
    ]);
  });

  test('where both finished a date with different words the user chooses, and no word is lost', async () => {
    const dates = ['2027-03-09', TODAY];
    const text = await backupOf({ tasks: SIX, days: dates.map((date) => ({ date, focus: FOUR })) });
    const lines = { grateful1: 'a', grateful2: 'b', grateful3: 'c', excitement: 'd' };
    const focus = SIX.slice(2);
    const runtime = await newDevice({
      tasks: SIX,
      days: dates.map((date) => ({ date, lines, focus })),
    });
    const backup = await read(text);
    const clashing = async () =>
      (await previewRestore(runtime, backup)).clashes.map(({ date }) => date);
    expect(await clashing()).toEqual([TODAY, '2027-03-09']);
    for (let time = 0; time < 2; time++) await restoreBackup(runtime, backup, [TODAY]);
    expect(await runtime.database.read(readFinishedDays)).toMatchObject([
      { ...lines, slots: focus.map((taskId) => ({ taskId })) },
      { ...LINES, slots: FOUR.map((taskId) => ({ taskId })) },
    ]);
    expect(disk.query('SELECT notes FROM tasks WHERE notes NOT NULL')).toEqual([
      { notes: 'a\nb\nc\nd' },
    ]);
    expect(await clashing()).toEqual(['2027-03-09']);
  });

  test('today’s finished check-in opens the gate, and words begun here go into a task', async () => {
    const text = await backupOf(FINISHED_DAY);
    const runtime = await newDevice({ draft: { grateful2: 'Only here', newTask: 'Buy st' } });
    await restore(runtime, text);
    expect(runtime.session.state.getState().gate).toBe('open');
    expect(disk.query('SELECT notes FROM tasks WHERE notes NOT NULL')).toEqual([
      { notes: 'Only here\nBuy st' },
    ]);
  });

  test('a draft restored on a later day keeps its date, and its unadded task stays in reach', async () => {
    const text = await backupOf({ draft: { newTask: 'Buy stamps' } });
    jest.setSystemTime(MORNING + 2 * DAY);
    await restore(await newDevice(), text);
    expect(disk.query(`SELECT * FROM day_entries WHERE date = '${TODAY}'`)).toMatchObject([LINES]);
    expect(disk.query('SELECT notes FROM tasks')).toEqual([{ notes: 'Buy stamps' }]);
  });

  test.each([
    ['INSERT INTO focus_snapshots', []],
    ['settings', SIX],
  ])('a failed write of %s is reported, and another try ends whole', async (failing, titles) => {
    const text = await backupOf({ ...FINISHED_DAY, settings: { theme: 'dark' } });
    const runtime = await newDevice();
    disk.beforeWrite = (what) => {
      if (what.startsWith(failing)) throw new Error('disk is full');
    };
    await expect(restore(runtime, text)).rejects.toThrow('disk is full');
    expect(openTitles()).toEqual(titles);
    disk.beforeWrite = () => {};
    await restore(runtime, text);
    expect(openTitles()).toEqual(SIX);
    expect((await relaunch()).settings.getState().theme).toBe('dark');
  });
});

describe('lists and repeats', () => {
  const repeat = { every: 'day', weekdays: [], from: TODAY };
  /** A series whose last turn is open. */
  const turns = (count, sql = '') => ({
    tasks: [
      ...Array.from({ length: count }, (_, back) => ({
        id: `turn ${count - back}`,
        title: 'Stretch',
        repeat,
        done: back > 0,
      })),
      ...FOUR,
    ],
    sql: `UPDATE tasks SET seriesId = 'turn 1' WHERE id > 'turn 1'; ${sql}`,
  });
  const idsWhere = (where) => disk.query(`SELECT id FROM tasks WHERE ${where}`).map(({ id }) => id);
  const occurrences = () => idsWhere('repeat NOT NULL AND NOT done AND NOT deleted');

  test('a list with the same id or name here is the same list, and its tasks are no news', async () => {
    const local = (id, name) => ({ id, name, source: 'local' });
    const lists = [local('a', 'Home'), local('b', 'Garden'), local('c', 'Choir')];
    const tasks = lists.map(({ id }) => ({ title: id, listId: id, addedAt: MORNING }));
    const text = await backupOf({ lists, tasks });
    const runtime = await newDevice({ lists: [local('a', 'House'), local('x', 'garden')] });
    expect(restoredText(await restore(runtime, text))).toBe('Restored 3 tasks and 1 list.');
    expect(
      disk.query(
        'SELECT name, addedAt FROM tasks JOIN task_lists l ON l.id = listId ORDER BY title',
      ),
    ).toEqual(['House', 'garden', 'Choir'].map((name) => ({ name, addedAt: null })));
  });

  test.each([
    [['turn 3', FOUR[0]], 'turn 1'],
    [['turn 3', 'turn 1'], 'turn 3'],
  ])('a series keeps one open occurrence when a restored day holds %j', async (held, inSlot) => {
    const days = [{ date: TODAY, focus: [...held, ...FOUR.slice(2)] }];
    const text = await backupOf({ ...turns(3), days });
    await restore(await newDevice(turns(1)), text);
    expect(occurrences()).toEqual(['turn 1']);
    expect(disk.query('SELECT taskId, removed FROM focus_snapshots WHERE slot = 1')).toEqual([
      { taskId: inSlot, removed: 0 },
    ]);
  });

  test.each([
    ['went on', ''],
    ['went on and was deleted', "UPDATE tasks SET deleted = 1 WHERE id = 'turn 3'"],
    ['lost all its turns', 'UPDATE tasks SET deleted = 1 WHERE repeat NOT NULL'],
  ])('a series that %s since the backup stands where it had got to', async (_, sql) => {
    const text = await backupOf(turns(1));
    await restore(await newDevice(turns(3, sql)), text);
    expect(occurrences()).toEqual(['turn 3']);
    expect(idsWhere("title = 'Stretch' AND NOT done")).toEqual(['turn 3']);
  });
});

describe('reading a file', () => {
  const edited = (edit) => (text) => {
    const json = JSON.parse(text);
    edit(json);
    return JSON.stringify(json);
  };

  test('a byte-order mark, other line ends and other indentation make no difference', async () => {
    const text = await backupOf(FINISHED_DAY);
    const again = `\uFEFF${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}\r\n`;
    expect(await read(again)).toEqual(await read(text));
  });

  test.each([
    ['is empty', () => ' \n'],
    ['is cut off', (text) => text.slice(0, -40)],
    ['is not a backup', () => '# Journal'],
    ['is not a backup', () => '{"version":1,"tasks":[]}'],
    ['is not a backup', () => 'null'],
    ['from a newer version', edited((json) => Object.assign(json, { version: 3, tasks: 0 }))],
    ['damaged at finished.0.date', edited((json) => (json.finished[0].date = '2027-02-30'))],
    ['damaged at finished.0.slots', edited((json) => json.finished[0].slots.pop())],
    ['damaged at tasks.1.title', edited((json) => delete json.tasks[1].title)],
    ['not in the file', edited((json) => json.tasks.shift())],
    ['in a list that is not', edited((json) => (json.tasks[0].listId = 'other'))],
    ['Two tasks have one id', edited((json) => json.tasks.push(json.tasks[0]))],
    ['Two check-ins have one date', edited((json) => json.finished.push(json.finished[0]))],
  ])('a file is refused with its cause: %s', async (cause, spoil) => {
    const error = await read(spoil(await backupOf(FINISHED_DAY))).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(Refusal);
    expect(error.message).toContain(cause);
  });

  test('a file over 100 MB is refused unread', async () => {
    const text = jest.fn();
    await expect(readBackupFile({ size: 100e6 + 1, text })).rejects.toThrow('over 100 MB');
    expect(text).not.toHaveBeenCalled();
  });
});

describe('the journal', () => {
  async function journalOf(data) {
    const handOver = await prepareJournal(await newDevice(data));
    await handOver();
    return files.shared.at(-1).content;
  }

  test('it has the finished days up to today, as they ended', async () => {
    const journal = await journalOf({
      tasks: SIX,
      days: [
        { date: '2027-03-08', focus: FOUR, done: [FOUR[0]] },
        { date: '2027-03-09' },
        { date: '2027-03-11', focus: FOUR },
      ],
      sql: `UPDATE focus_snapshots SET removed = slot = 4; UPDATE tasks SET title = 'Renamed';
        INSERT INTO swapped_out (date, taskId, titleAtSelection) VALUES ('2027-03-08', 'x', 'Order ink')`,
    });
    expect(journal).toBe(`# Journal

## Monday, March 8, 2027

**Grateful for**

- A slow breakfast
- Rain on the skylight
- The bus that waited

**Looking forward to**

Swimming after work

**Focus 4**

- [x] Water the ferns
- [ ] Send the invoice
- [ ] Call the bank
- [ ] Plan the trip *(removed)*
- [x] Order ink *(swapped out)*
`);
  });

  test.each([
    ['# Not a heading', '\\# Not a heading'],
    ['<img src=x> &amp;', '\\<img src\\=x\\> \\&amp;'],
    ['![a](b) *c* _d_ `e` ~f~ \\', '!\\[a\\](b) \\*c\\* \\_d\\_ \\`e\\` \\~f\\~ \\\\'],
    ['1. First', '1\\. First'],
    ['---', '\\---'],
    ['https://example.com www.example.com', 'https\\://example.com www\\.example.com'],
    ['Two\n\nlines', 'Two lines'],
    [
      '1.5 km at 7:30, a well-earned tea (東京 🚄)!',
      '1.5 km at 7:30, a well-earned tea (東京 🚄)!',
    ],
  ])('%j stays text', async (excitement, written) => {
    const days = [{ date: TODAY, focus: FOUR, lines: { ...LINES, excitement } }];
    expect((await journalOf({ tasks: FOUR, days })).split('\n')).toContain(written);
  });

  test('chosen in place of a backup, it is called by its name', async () => {
    await expect(read(await journalOf(FINISHED_DAY))).rejects.toThrow('your exported journal');
  });

  test('with no finished day there is no file, and a message says why', async () => {
    await expect(journalOf({ draft: {} })).rejects.toThrow('your first finished check-in');
    expect(files.shared).toEqual([]);
  });
});
