import { copyFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { app, connectGoogle, wait } from '../app';
import { disk } from '../disk';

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
  await app.pick(['File the final report, Google Tasks, Due Mar 12', 'Written offline']);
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

test('format 1’s unsent changes still go out', async () => {
  restore(1);
  const { account } = connectGoogle();
  const listId = account.addList('Work');
  for (const title of ['File the report', 'Old memo'])
    account.addTask(listId, { title, updatedAt: 1 });
  await app.open({ path: '/profile' });
  await app.press('Sign in with Google');
  await wait();
  expect(account.live().map(({ title }) => title)).toEqual([
    'File the final report',
    'Written offline',
  ]);
});
