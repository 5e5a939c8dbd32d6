import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { BROWSER } from '@/playwright.config';
import { FINISHED_DAY, LINES } from '@/test/seed';

import { expect, plannerOn, test } from './fixtures';
import { runSql, storedBytes, storePlanner } from './stored-data';

/** A browser with a profile on disk. A private one has neither settings nor a real quota. */
async function withProfile(testInfo, preferences, work) {
  const profile = testInfo.outputPath('profile');
  mkdirSync(join(profile, 'Default'), { recursive: true });
  writeFileSync(join(profile, 'Default/Preferences'), JSON.stringify(preferences));
  const { launchOptions, ...options } = BROWSER;
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    ...options,
    // Only the whole browser reads its settings.
    channel: 'chromium',
    executablePath: process.env.CHROMIUM_PATH,
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: BROWSER.baseURL, quotaSize });
  await work({ page, app: plannerOn(page), setQuota }).finally(() => context.close());
}

test('a first launch that was cut short does not stop the next', async ({ app, page }) => {
  await page.goto('/first-paint.js');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('the-only-one', { create: true });
  });
  await page.goto('/');
  await app.button('Skip').click();
  await app.field('Grateful 1').fill('A second chance');
  await page.reload();
  await expect(app.field('Grateful 1')).toHaveValue('A second chance');
});

test('a first launch with storage full says so, and works once there is room', ({}, testInfo) =>
  withProfile(testInfo, {}, async ({ app, page, setQuota }) => {
    for (const bytes of [9000, 60_000]) {
      await setQuota(bytes);
      await page.goto('/');
      await expect(app.text(/Storage is full/)).toBeVisible();
    }
    await setQuota(undefined);
    await app.button('Retry').click();
    await expect(app.button('Skip')).toBeVisible();
  }));

test('Delete all data works with storage full, and leaves no text behind', ({}, testInfo) =>
  withProfile(testInfo, {}, async ({ app, page, setQuota }) => {
    await storePlanner(page, { ...FINISHED_DAY, draft: {} });
    await page.evaluate(() => {
      const entries = [['unsaved', '"Parting words"']];
      localStorage.setItem('parting-writes', JSON.stringify({ id: 'last page', entries }));
    });
    await setQuota((await page.evaluate(() => navigator.storage.estimate())).usage);
    await page.goto('/profile');
    await app.button('Delete all data').click();
    await app.button('Delete everything').click();
    await expect(app.button('Skip').or(app.text(/Storage is full/))).toBeVisible();
    const left = await storedBytes(page);
    for (const words of [LINES.excitement, 'ferns', 'Parting']) expect(left).not.toContain(words);
  }));

test('after Delete all data, Link sources opens Profile', async ({ app }) => {
  await app.openFinishedDay({ path: '/profile' });
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await app.button('Link sources').click();
  await expect(app.heading('Profile')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Skip')).toBeVisible();
});

test('blocked site data is named', ({}, testInfo) => {
  const blocked = { profile: { default_content_setting_values: { cookies: 2 } } };
  return withProfile(testInfo, blocked, async ({ app, page }) => {
    await page.goto('/');
    await expect(app.text(/blocking site data/)).toBeVisible();
  });
});

const OBSTACLES = {
  'a worker that does not load': [
    (context) => context.route('**/worker-*.js', (route) => route.abort()),
    /SQLite, did not load/,
  ],
  'WebAssembly that does not load': [
    (context) => context.route('**/*.wasm', (route) => route.fulfill({ status: 404 })),
    /SQLite, did not load/,
  ],
  'a private window': [
    (context) =>
      context.addInitScript(() => {
        navigator.storage.getDirectory = () =>
          Promise.reject(new DOMException('', 'SecurityError'));
      }),
    /private window/,
  ],
  'a browser without file storage': [
    (context) => context.addInitScript(() => delete StorageManager.prototype.getDirectory),
    /lacks the file storage/,
  ],
};

for (const [obstacle, [arrange, message]] of Object.entries(OBSTACLES)) {
  test(`${obstacle} is named, with what to do`, async ({ app, page, context }) => {
    await arrange(context);
    await page.goto('/');
    await expect(app.text(message)).toBeVisible();
  });
}

test('a zone that Intl rejects opens on the device’s own offset', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'Etc/Unknown' };
    };
  });
  await app.open();
  await expect(app.text(/March 10/)).toBeVisible();
});

test('data from a newer version can be saved as raw files', async ({ app, page }) => {
  await storePlanner(page, { ...FINISHED_DAY, draft: {} });
  await runSql(page, { 'planner.db': 'PRAGMA user_version = 99' });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.goto('/');
  await expect(app.text(/newer version/)).toBeVisible();
  await app.expectAccessible();
  await app.button('Save the raw files').click();
  const names = () => downloads.map((download) => download.suggestedFilename()).sort();
  await expect.poll(names).toEqual(['planner.db', 'values.db']);
  for (const download of downloads) {
    const content = readFileSync(await download.path(), 'utf8');
    expect(content).toMatch(/^SQLite format 3/);
    expect(content).toContain(LINES.excitement);
  }
});

test('damaged drafts and settings are no dead end', async ({ app, page }) => {
  await storePlanner(page, FINISHED_DAY);
  await runSql(page, {
    'values.db': "PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'CREATE nonsense'",
  });
  await page.goto('/');
  await expect(app.text(/Its data is damaged/)).toBeVisible();
  for (const name of ['Save the raw files', 'Delete all data', 'Delete everything', 'Skip']) {
    await app.button(name).click();
  }
  await expect(app.field('Grateful 1')).toBeVisible();
});

for (const [part, words] of Object.entries({ header: 'SQLite format', entry: LINES.excitement })) {
  test(`a database with a damaged ${part} is called damaged`, async ({ app, page }) => {
    await storePlanner(page, FINISHED_DAY);
    // Overwrites the page that holds `text`. The pool's files start with 4,096 bytes of their own.
    const damage = async (text) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
        const content = new TextDecoder('latin1').decode(bytes);
        if (!content.startsWith('/planner.db\0')) continue;
        const pageSize = new DataView(bytes.buffer).getUint16(4096 + 16);
        const found = content.indexOf(text);
        const start = found - ((found - 4096) % pageSize);
        const file = await handle.createWritable();
        await file.write(bytes.fill(7, start, start + pageSize));
        await file.close();
      }
    };
    // The worker that stored it lets go of the files a moment later.
    await expect(() => page.evaluate(damage, words)).toPass();
    await page.goto('/');
    await expect(app.text(/Its data is damaged/)).toBeVisible();
    await expect(app.button('Save the raw files')).toBeVisible();
  });
}
