import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { FOUR, LINES, TODAY } from '@/test/seed';

import { expect, test as base } from './fixtures';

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

const isNewBuild = (page) => page.evaluate(() => !!document.querySelector('[src*=index-00000000]'));

/** Returns a check that looks for a new build until an installation has ended in that state. */
async function watchInstalls(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const watcher = await page.evaluateHandle(async () => {
    const registration = await navigator.serviceWorker.ready;
    const states = [];
    registration.onupdatefound = () =>
      (registration.installing.onstatechange = ({ target }) => states.push(target.state));
    return { registration, states };
  });
  const update = () =>
    watcher.evaluate(({ registration, states }) =>
      states.length > 0 ? states : registration.update().then(() => states),
    );
  return (state) => expect.poll(update, { timeout: 60_000 }).toContain(state);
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
  await visit(page);
  await app.button('Skip').click();
  await app.field('Grateful 1').fill('Before the update');
  const expectInstall = await watchInstalls(page);
  rebuild(site.folder);
  await expectInstall('activated');
  await expect(app.field('Grateful 1')).toHaveValue('Before the update');
  await checkIn(app);
  expect(await isNewBuild(page)).toBe(false);

  site.stop();
  await page.reload();
  await expect(app.checkbox(FOUR[0])).toBeVisible();
  expect(await isNewBuild(page)).toBe(true);
});

test('a page that is still launching when a new build takes over gets all of its own', async ({
  page,
  context,
  site,
}) => {
  await visit(page);
  const launching = await context.newPage();
  await launching.goto('/profile');
  await expect(launching.getByText('open in another tab')).toBeVisible();
  const expectInstall = await watchInstalls(page);
  rebuild(site.folder);
  await expectInstall('activated');
  await (await context.newCDPSession(launching)).send('Network.clearBrowserCache');
  await page.close();
  await expect(launching.getByRole('heading', { name: 'Profile', level: 1 })).toBeVisible();
  expect(await isNewBuild(launching)).toBe(false);
});

test('a half-uploaded build is not taken, and the whole one takes over when a day starts', async ({
  app,
  page,
  site,
}) => {
  await app.openFinishedDay();
  const expectInstall = await watchInstalls(page);
  rebuild(site.folder);
  const scripts = join(site.folder, '_expo/static/js/web');
  const script = join(
    scripts,
    readdirSync(scripts).find((name) => name.startsWith('index-')),
  );
  const uploaded = readFileSync(script);
  // What a host answers for a file that it does not have.
  cpSync(join(site.folder, 'index.html'), script);
  await expectInstall('redundant');
  await page.reload();
  await expect(app.checkbox(FOUR[0])).toBeVisible();
  expect(await isNewBuild(page)).toBe(false);
  await (
    await watchInstalls(page)
  )('redundant');

  writeFileSync(script, uploaded);
  await Promise.all([page.waitForEvent('load'), page.clock.fastForward('24:00:00')]);
  await expect(app.field('Grateful 1')).toBeVisible();
  expect(await isNewBuild(page)).toBe(true);
});

test('a new build waits while a check-in is being written across midnight', async ({
  app,
  page,
  site,
}) => {
  await app.open({ now: Date.parse(`${TODAY}T23:55Z`) });
  const expectInstall = await watchInstalls(page);
  rebuild(site.folder);
  await expectInstall('activated');
  await app.field('Grateful 1').fill('A late evening');
  await page.clock.fastForward('06:00');
  await expect(app.text(/new day/i)).toBeVisible();
  await app.writeLines();
  expect(await isNewBuild(page)).toBe(false);
});

const elsewhere = test.extend({
  site: async ({}, provide) => {
    const files = sirv('dist', { single: true });
    const server = createServer((request, response) => {
      response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
      response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
      if (!request.url.startsWith(host.path)) return response.writeHead(404).end();
      request.url = request.url.slice(host.path.length);
      return files(request, response);
    });
    await once(server.listen(0, 'localhost'), 'listening');
    const host = { path: '', port: server.address().port };
    await provide(host);
    server.close().closeAllConnections();
  },
});

elsewhere('it opens on a host that sets cross-origin isolation', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Skip').click();
  await expect(app.field('Grateful 1')).toBeVisible();
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  await expect(page.getByText('at the root of an address')).toBeHidden();
});

elsewhere('under a sub-path it says that it has to be at the root', async ({ page, site }) => {
  site.path = '/planner';
  await page.goto('/planner/');
  await expect(page.getByText('at the root of an address')).toBeVisible();
});
