import { readFileSync } from 'node:fs';

import { openDatabase } from '@/storage/database';
import { readFocus, readSwappedOut } from '@/storage/focus';
import { readHistory } from '@/storage/history';
import { readKeptCopies } from '@/storage/kept-copies';

import { newDevice, restore } from '../backups';
import { disk } from '../disk';
import { readListedTasks } from '../listed-tasks';
import { reminder } from '../recording-reminder';
import { LINES, TODAY } from '../seed';

// Each backup here is what a release saved. None may ever be edited or made again.
test('a backup from release 1.1 restores whole', async () => {
  const runtime = await newDevice();
  await restore(runtime, readFileSync(`${__dirname}/2/backup.json`, 'utf8'));
  const { database, session, settings } = runtime;

  expect(session.state.getState().draft).toMatchObject({
    ...LINES,
    step: 3,
    picks: [{ title: 'Send the invoice' }, { title: '東京 tickets 🚄' }, null, null],
    newTask: 'Buy st',
  });
  expect(settings.getState()).toMatchObject({
    theme: 'dark',
    onboarded: true,
    dayStartHour: 2,
    showPastGratitude: false,
  });
  expect(reminder.time).toBe('07:30');

  await database.read(async (reader) => {
    expect((await readListedTasks(reader, false)).map(({ title }) => title)).toEqual([
      'Written offline',
      'Send the invoice',
      'Call the bank',
      '東京 tickets 🚄',
      'File the final report',
    ]);
    expect(
      await readKeptCopies(reader, { source: 'google', accountId: '1001' }, TODAY),
    ).toMatchObject([
      { title: 'Written offline', origin: { maybeSent: { titles: ['Written offline'] } } },
      { title: 'File the final report', notes: 'Two\nlines', due: '2027-03-12' },
    ]);
    expect((await readHistory(reader, TODAY, 10)).entries.slice(-2)).toMatchObject([
      { date: '2027-03-09', complete: false },
      { date: '2027-03-08', complete: true },
    ]);
    expect(await readFocus(reader, '2027-03-08')).toMatchObject([
      { titleAtSelection: 'Water the ferns', doneAtEndOfDay: true },
      { titleAtSelection: 'Send the invoice', doneAtEndOfDay: false },
      { titleAtSelection: 'Call the bank', doneAtEndOfDay: false },
      { titleAtSelection: 'Plan the trip', removed: true },
    ]);
    expect(await readSwappedOut(reader, '2027-03-08')).toEqual(['Return the library books']);
  });
});

test('format 2’s restored task that was never sent can still be known at its source', async () => {
  disk.seed({ format: 2, tasks: ['Restored', 'Kept by an unlink'] });
  disk.exec(`UPDATE tasks SET origin = '{"source":"google","listId":"work","externalId":null,"agreed":{}}';
    UPDATE tasks SET editedAt = '{"title":1,"notes":1,"due":1,"done":1}' WHERE id <> 'Restored'`);
  await openDatabase();
  expect(
    disk.query("SELECT origin ->> '$.maybeSent.titles[0]' AS title FROM tasks ORDER BY id"),
  ).toEqual([{ title: null }, { title: 'Restored' }]);
});
