import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { FOUR, LINES } from '@/test/seed';

import { test as base, expect } from './fixtures';

/** Each test has a copy of the build on a server of its own, which it may change or stop. */
const test = base.extend({
  site: async ({}, provide, testInfo) => {
    const folder = testInfo.outputPath('dist');
    cpSync('dist', folder, { recursive: true });
    const { serve } = await import('../scripts/server.mjs');
    const server = await serve(folder, 0);
    await provide({ folder, ...server });
    server.stop();
  },
  baseURL: ({ site }, provide) => provide(`http://localhost:${site.port}`),
});

test.use({ serviceWorkers: 'allow' });

async function visit(page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function checkIn(app) {
  await app.writeLines();
  await app.addTasks(FOUR);
  // Each new task moves the rows below it.
  await expect(app.checkbox(FOUR.at(-1))).toBeVisible();
  await app.pickAndFinish();
}

/** Makes another build of it: every script of the page has a new name, and the old ones are gone. */
function rebuild(folder) {
  const scripts = join(folder, '_expo/static/js/web');
  const renamed = (text) => text.replace(/\b(index|behind-gate)-[0-9a-f]{8}/g, '$1-00000000');
  for (const name of readdirSync(scripts)) {
    writeFileSync(join(scripts, name), renamed(readFileSync(join(scripts, name), 'utf8')));
    renameSync(join(scripts, name), join(scripts, renamed(name)));
  }
  const page = join(folder, 'index.html');
  writeFileSync(page, renamed(readFileSync(page, 'utf8')));
  execFileSync(process.execPath, ['scripts/service-worker.mjs', folder]);
}

test('after one visit, a whole morning and every route work with the server stopped', async ({
  app,
  page,
  context,
  site,
}) => {
  await visit(page);
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) await expect(await page.request.get(src)).toBeOK();
  const signIn = await page.goto('/oauthredirect?code=secret');
  expect(signIn.fromServiceWorker()).toBe(false);

  site.stop();
  await devtools.send('Network.clearBrowserCache');
  await page.goto('/');
  await app.button('Skip').click();
  await checkIn(app);
  const routes = { tasks: 'Master list', calendar: 'Calendar', history: 'History' };
  for (const [path, name] of Object.entries({ ...routes, profile: 'Profile', today: 'Today' })) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  await expect(app.text(LINES.excitement)).toBeVisible();
  expect(await page.evaluate(() => document.fonts.size)).toBeGreaterThan(0);
});

test('a new build leaves a check-in alone, and takes over at the next launch', async ({
  app,
  page,
  site,
}) => {
  const isNewBuild = () => page.evaluate(() => !!document.querySelector('[src*=index-00000000]'));
  await visit(page);
  await app.button('Skip').click();
  await app.field('Grateful 1').fill('Before the update');
  await page.goto('/first-paint.js');
  rebuild(site.folder);

  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.updated = true)),
  );
  await page.goto('/');
  await page.waitForFunction(() => window.updated);
  await expect(app.field('Grateful 1')).toHaveValue('Before the update');
  await checkIn(app);
  expect(await isNewBuild()).toBe(false);

  site.stop();
  await page.reload();
  await expect(app.checkbox(FOUR[0])).toBeVisible();
  expect(await isNewBuild()).toBe(true);
});
