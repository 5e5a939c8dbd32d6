import { readFileSync } from 'node:fs';

import { FOUR, LINES, MORNING, SIX, TODAY } from '@/test/seed';

import { expect, plannerOn, test } from './fixtures';

async function download(page, name) {
  const arriving = page.waitForEvent('download');
  await plannerOn(page).button(name).click();
  const file = await arriving;
  return { name: file.suggestedFilename(), buffer: readFileSync(await file.path()) };
}

async function choose(page, buffer) {
  const asking = page.waitForEvent('filechooser');
  await plannerOn(page).button('Restore a backup').click();
  await (await asking).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('a planner moves to another browser profile, straight from Welcome', async ({
  app,
  page,
  browser,
}) => {
  const earlier = { date: '2027-03-08', focus: FOUR, lines: { ...LINES, grateful1: '東京 🚄' } };
  await app.openFinishedDay({
    path: '/profile',
    days: [earlier, { date: TODAY, focus: FOUR }],
    settings: { theme: 'dark' },
  });
  const backup = await download(page, 'Save a backup');
  expect(backup.name).toBe(`mindful-planner-backup-${TODAY}.json`);
  await expect(app.text(/^Last backup saved today at/)).toBeVisible();
  const journal = await download(page, 'Export journal');
  expect(journal.buffer.toString()).toContain('- 東京 🚄\n');

  const profile = await browser.newContext();
  const newPage = await profile.newPage();
  const moved = plannerOn(newPage);
  await newPage.clock.install({ time: MORNING });
  await newPage.goto('/');
  await choose(newPage, backup.buffer);
  await expect(moved.text('It holds 2 check-ins and 6 tasks.')).toBeVisible();
  await moved.expectAccessible();
  await moved.button('Restore').click();
  await expect(moved.heading('Today')).toBeVisible();
  await expect(moved.text('Restored 2 check-ins, 6 tasks and 1 setting.')).toBeVisible();
  await moved.goTo('Profile');
  await expect(newPage.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await moved.goTo('Master list');
  for (const title of SIX) await expect(moved.row(title)).toBeVisible();

  await newPage.goto('/');
  for (const title of FOUR) await expect(moved.checkbox(title)).toBeVisible();
  await moved.goTo('Profile');
  expect(await download(newPage, 'Export journal')).toEqual(journal);
  await profile.close();
});

test('a restore asks whose words stay, and linking asks about tasks deleted since', async ({
  app,
  page,
  google,
}) => {
  const kept = { source: 'google', accountId: '1001', listId: 'gone', createdAt: null, agreed: {} };
  const lines = { grateful1: 'a', grateful2: 'b', grateful3: 'c', excitement: 'd' };
  await app.openFinishedDay({ path: '/profile', days: [{ date: TODAY, lines, focus: FOUR }] });
  const backup = JSON.parse((await download(page, 'Save a backup')).buffer);
  Object.assign(backup.finished[0], LINES);
  backup.tasks.push({
    ...backup.tasks[0],
    id: 'x',
    title: 'Renew the lease',
    origin: { ...kept, externalId: 'x' },
  });
  backup.finished[0].slots[0].taskId = 'x';

  await choose(page, Buffer.from(JSON.stringify(backup)));
  await page.getByRole('radio', { name: /^The backup’s A slow breakfast/ }).click();
  await app.expectAccessible();
  await app.button('Restore').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text(/console\.cloud/)).toBeHidden();
  await app.button('How to make a client').click();
  await expect(app.text(/console\.cloud/)).toBeVisible();
  await app.signIn();
  await app.goTo('Today');
  await expect(app.text(LINES.excitement)).toBeVisible();
  await expect(app.checkbox('Renew the lease')).toBeVisible();

  await app.button('1 task is no longer in Google Tasks').click();
  await app.button('Remove it').click();
  await expect(app.button('Keep it')).toBeHidden();
  await app.goTo('Today');
  await expect(app.text('Task removed')).toBeVisible();
  expect(google.writes()).toEqual([]);
});

test('a file that cannot be restored is refused with its cause', async ({ app, page }) => {
  await app.open({ path: '/profile', tasks: ['Café'] });
  const { buffer } = await download(page, 'Save a backup');
  for (const [bytes, cause] of [
    [buffer.subarray(0, buffer.indexOf('é') + 1), /cut off/],
    [Buffer.from(buffer.toString(), 'latin1'), /UTF-8/],
  ]) {
    await choose(page, bytes);
    await expect(app.text(cause)).toBeVisible();
    await expect(app.button('Restore')).toBeHidden();
  }
});

test('a backup that takes a while says that it is being made', async ({ app, page }) => {
  await app.openFinishedDay({ path: '/profile' });
  await expect(app.button('Save a backup')).toBeVisible();
  await page.evaluate(() => {
    // From here on, SQLite does not answer.
    Worker.prototype.postMessage = () => {};
  });
  await app.button('Save a backup').click();
  await expect(app.text('Making the backup…')).toBeVisible();
});
