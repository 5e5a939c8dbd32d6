import { readFileSync } from 'node:fs';

import { app } from '@/test/app';
import { files } from '@/test/files';

test('a new device restores through the system’s picker, and a cancelled save is no backup', async () => {
  await app.open({ path: '/profile' });
  await app.press('Restore a backup');
  expect(app.heading('Restore this backup?')).toBeNull();

  files.toPick = readFileSync('test/releases/2/backup.json');
  await app.press('Restore a backup');
  expect(app.text('It holds 1 check-in, 2 unfinished check-ins and 7 tasks.')).toBeOnTheScreen();
  // The picker's copy is gone.
  expect(files.stored.size).toBe(0);
  await app.press('Restore');

  files.cancels = true;
  await app.press('Save a backup');
  expect(app.text(/^No backup has been saved/)).toBeVisible();
  files.cancels = false;
  await app.press('Save a backup');
  expect(files.shared[0].content).toContain('Half a thought');
  expect(app.text(/^Last backup saved today at 7:30/)).toBeVisible();
  await app.press('Back');
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
});
