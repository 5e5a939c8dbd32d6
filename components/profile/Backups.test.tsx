import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { app } from '@/test/app';
import { files } from '@/test/files';

test('a new device restores through the system’s picker, and saves through the share sheet', async () => {
  await app.open({ path: '/profile' });
  await app.press('Restore a backup');
  expect(app.heading('Restore this backup?')).toBeNull();

  files.toPick = readFileSync('test/releases/2/backup.json');
  await app.press('Restore a backup');
  expect(app.text('It holds 1 check-in, 2 unfinished check-ins and 7 tasks.')).toBeOnTheScreen();
  // iOS hands over a copy, which must go. Android hands over the user's own file, which must stay.
  expect(files.stored.size).toBe(Platform.OS === 'ios' ? 0 : 1);
  await app.press('Restore');

  await app.press('Save a backup');
  expect(files.shared[0].content).toContain('Half a thought');
  expect(app.text(/^Last backup saved today at 7:30/)).toBeVisible();
  await app.press('Back');
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
});
