import { copyFileSync, readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { describeProblems } from '@/planner/sources/problem';
import { openDatabase } from '@/storage/database';
import { readIntegrations } from '@/storage/integrations';

import { app, connectGoogle, wait } from '../app';
import { disk } from '../disk';
import { eventKit } from '../event-kit';
import { files } from '../files';

// Each folder here is what a release left on a device. None may ever be edited or made again.
function restore(format) {
  copyFileSync(`${__dirname}/${format}/planner.db`, disk.path());
  disk.values = new Map(Object.entries(require(`./${format}/values.json`)));
}

test('format 1 opens whole: the draft, tasks, events, history and settings', async () => {
  restore(1);
  await app.open();
  expect(app.button('Slot 2: 東京 tickets 🚄. Clear')).toBeVisible();
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
  expect(app.row('Stocktaking')).toBeVisible();
  expect(app.button(/^Review, 11:00\sAM – 12:00\sPM/)).toBeVisible();
  await app.pick(['File the final report, Google Tasks, Work, Due Mar 12', 'Written offline']);
  await app.press('Finish');
  expect(app.text('The bus that waited')).toBeVisible();

  await app.goTo('History');
  await app.press('Tuesday, March 9, No check-in');
  expect(app.text('Half a thought')).toBeVisible();
  await app.press('Close');
  await app.press('Monday, March 8, Done');
  expect(app.text('Water the ferns')).toBeVisible();
  expect(screen.getAllByText('Completed')).toHaveLength(1);
  await app.press('Close');

  await app.goTo('Profile');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Remind me each morning' })).toBeChecked();
  expect(app.text('planner@example.com')).toBeVisible();
});

test('format 1’s unsent changes still go out, beside what changed at Google since', async () => {
  restore(1);
  const { account } = connectGoogle();
  const listId = account.addList('Work');
  for (const title of ['File the report', 'Old memo'])
    account.addTask(listId, { title, updatedAt: 1 });
  account.titled('File the report').notes = 'Added at Google';
  await app.open({ path: '/profile' });
  await app.press('Sign in with Google');
  await wait();
  expect(account.live()).toMatchObject([
    { title: 'File the final report', notes: 'Added at Google' },
    { title: 'Written offline' },
  ]);
  expect(disk.everything()).not.toMatch('Old memo');
});

test.each([
  ['Sign in again', 'signed-out'],
  ['Sign in again, and allow access to Google Calendar.', 'scope-missing'],
  ['Enable the Google Tasks API in your Google Cloud project.', 'api-disabled'],
  ['“Task” was not sent. Google refused: no', 'rejected'],
])('format 1’s error “%s” becomes a code, and reads as it did', async (sentence, code) => {
  restore(1);
  disk.exec(`UPDATE integrations SET lastError = '${sentence}' WHERE kind = 'google'`);
  const { lastError } = (await (await openDatabase()).read(readIntegrations)).google;
  expect([lastError[0].code, describeProblems(lastError, 'Google')]).toEqual([code, [sentence]]);
});

test('format 1’s deleted tasks lose their words, and past days keep their titles', async () => {
  restore(1);
  disk.exec(
    `UPDATE tasks SET deleted = 1, notes = 'Private notes' WHERE title = 'Water the ferns'`,
  );
  await openDatabase();
  expect(disk.query("SELECT 1 FROM tasks WHERE title = 'Water the ferns'")).toEqual([]);
  expect(disk.everything()).not.toMatch('Private notes');
  expect(disk.query('SELECT titleAtSelection FROM focus_snapshots')).toContainEqual({
    titleAtSelection: 'Water the ferns',
  });
});

test('format 1’s past days say “removed” only of a task that the user deleted on that day', async () => {
  const noon = Date.parse('2027-03-08T12:00');
  const tasks = [
    'Deleted then',
    'Deleted later',
    { title: 'Deleted at its source', listId: 'Work' },
    'Kept',
  ];
  const focus = tasks.map((task) => task.title ?? task);
  disk.seed({
    format: 1,
    lists: [{ id: 'Work', source: 'google' }],
    tasks,
    days: [{ date: '2027-03-08', focus }],
  });
  disk.exec(
    `UPDATE tasks SET deleted = id <> 'Kept', localUpdatedAt = ${noon} + (id = 'Deleted later') * 86400000`,
  );
  await openDatabase();
  expect(disk.query('SELECT taskId FROM focus_snapshots WHERE removed')).toEqual([
    { taskId: 'Deleted then' },
  ]);
});

test('format 2 opens whole: the form, the draft, history, settings and all that sync remembers', async () => {
  restore(2);
  const { account } = connectGoogle();
  const listId = account.addList('Work');
  account.addTask(listId, { title: 'File the report', due: '2027-03-12', updatedAt: 1 });
  account.addTask(listId, { title: 'Their memo' });
  eventKit.account.addTask(eventKit.account.addList('Home'), { title: 'Descale the kettle' });
  await app.open();
  expect(app.field('Notes')).toHaveDisplayValue('Ask about the fee');
  await app.press('Save');
  expect(app.button('Slot 1: 東京 tickets 🚄. Clear')).toBeVisible();
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
  expect(app.row('Pick these: Just added')).toBeVisible();
  await app.press('Pick these: Unfinished last time');
  await app.press('Finish');

  await app.goTo('History');
  await app.press('Tuesday, March 9, Done');
  for (const text of ['Also finished', 'Water the ferns', 'Removed', 'The bus that waited']) {
    expect(app.text(text)).toBeOnTheScreen();
  }
  await app.press('Close');

  await app.goTo('Profile');
  expect(screen.getByRole('radio', { name: /^3:00/ })).toBeChecked();
  expect(app.button(/^Put mine back/)).toBeVisible();
  await app.press('Sign in with Google');
  await app.press('Link Apple Reminders');
  expect(account.titled('File the final report')).toBeDefined();
  expect(disk.query("SELECT source FROM tasks WHERE title = 'Descale the kettle'")).toEqual([
    { source: 'apple' },
  ]);
});

async function expectFormat3Morning() {
  expect(app.button('Slot 1: Send the invoice. Clear')).toBeVisible();
  await app.press(app.row('Later'));
  for (const name of [
    'Water the ferns, Local, Every day',
    'Post the letter, Local, Errands',
    '東京 tickets 🚄, Local, Someday',
    /^File the report, .*Due Mar 29, Back Tuesday$/,
  ]) {
    expect(screen.getByRole('checkbox', { name })).toBeVisible();
  }
}

test('format 3 opens whole: lists, repeats, what is put off or new, and a half-typed task', async () => {
  restore(3);
  await app.open();
  await expectFormat3Morning();
  expect(app.text('New since yesterday')).toBeVisible();
  for (const name of ['Pick these: Unfinished last time', 'Pick these: For today', 'Finish'])
    await app.press(name);
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
});

test('a backup from release 1.2 restores whole', async () => {
  await app.open();
  files.toPick = readFileSync(`${__dirname}/3/backup.json`, 'utf8');
  await app.press('Restore a backup');
  await app.press('Restore');
  await app.killAndReopen();
  await expectFormat3Morning();
});
