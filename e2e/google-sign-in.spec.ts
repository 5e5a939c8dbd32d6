import { chromium } from '@playwright/test';

import { FOUR } from '@/test/seed';

import { expect, plannerOn, test } from './fixtures';
import { routeGoogle } from './google';
import { killBrowser } from './kill';

const SECRETS = /the-secret|token-\d/;

/** What the origin keeps outside SQLite's folder: its own files, and the two simple stores. */
function keptSecrets(page) {
  return page.evaluate(async () => {
    let files = '';
    for await (const entry of (await navigator.storage.getDirectory()).values()) {
      if (entry.kind === 'file') files += `${entry.name} ${await (await entry.getFile()).text()}\n`;
    }
    return { files, stores: JSON.stringify([{ ...localStorage }, { ...sessionStorage }]) };
  });
}

async function signInOnStep3(app, google) {
  const listId = google.account.addList('Work');
  await app.open({ tasks: FOUR, draft: { step: 3 } });
  await app.button('Profile').click();
  await app.signIn();
  return listId;
}

test('a sign-in outlives a killed browser', async ({ launchOptions, baseURL }, testInfo) => {
  let google;
  async function launch() {
    const profile = testInfo.outputPath('profile');
    const context = await chromium.launchPersistentContext(profile, { ...launchOptions, baseURL });
    google = await routeGoogle(context, google);
    const page = await context.newPage();
    await page.goto('/profile');
    return { context, app: plannerOn(page) };
  }
  const first = await launch();
  await first.app.signIn();
  await killBrowser(first.context);

  google.accessTokens.clear();
  google.account.addList('Made since');
  const { context, app } = await launch();
  await expect(app.text('Made since')).toBeVisible();
  await context.close();
});

for (const [way, buttons] of [
  ['signing out', ['Sign out', /^Keep a local copy/]],
  ['deleting all data', ['Delete all data', 'Delete everything']],
]) {
  test(`${way} leaves no token or secret`, async ({ app, page, google }) => {
    await signInOnStep3(app, google);
    expect(await keptSecrets(page)).toEqual({
      files: expect.stringContaining('the-secret'),
      stores: expect.not.stringMatching(SECRETS),
    });
    for (const name of buttons) await page.getByRole('button', { name }).click();
    await expect(async () => expect((await keptSecrets(page)).files).toBe('')).toPass();
  });
}

test('overnight the page syncs, and an expired sign-in is renewed from the step', async ({
  app,
  page,
  google,
}) => {
  const listId = await signInOnStep3(app, google);
  await app.button('Back').click();
  await app.pickAndFinish();
  google.account.addTask(listId, { title: 'Added overnight' });
  await page.clock.fastForward('24:00:00');
  await app.writeLines();
  await expect(app.checkbox('Added overnight')).toBeVisible();

  google.revoke();
  google.account.addTask(listId, { title: 'Added while signed out' });
  await page.reload();
  await app.button('Google is not syncing').click();
  await expect(page.getByLabel('Google client secret')).toHaveAttribute('placeholder', /^Saved/);
  await app.button('Sign in with Google').click();
  await expect(app.button('Sign in with Google')).toBeHidden();
  expect(google.requests.findLast(({ body }) => body?.includes('code=')).body).toContain(
    'client_secret=the-secret',
  );
  await app.button('Back').click();
  await expect(app.checkbox('Added while signed out')).toBeVisible();
});

test('after a sign-in window is closed, the next try works and closes its own', async ({
  app,
  page,
  context,
  google,
}) => {
  await app.open({ path: '/profile' });
  await app.button('How to make a client').click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Desktop client' })).toContainText(
    '/oauthredirect',
  );
  await app.field('Google client ID').fill('123.apps.googleusercontent.com');
  await app.field('Google client ID').press('Enter');
  await expect(app.text('Enter your client’s secret first.')).toBeVisible();

  google.consents = false;
  await page.getByLabel('Google client secret').fill('the-secret');
  const opened = context.waitForEvent('page');
  await page.getByLabel('Google client secret').press('Enter');
  const window = await opened;
  await expect(window.getByText('Choose an account')).toBeVisible();
  await window.close();

  google.consents = true;
  await app.signIn();
  await expect.poll(() => context.pages().length).toBe(1);
});

test('the page that Google’s answer lands on opens no database', async ({ app, page }) => {
  await page.goto('/oauthredirect?code=stray&state=stray');
  await expect(app.text('You can close this window.')).toBeVisible();
  const stored = await page.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  );
  expect([stored, page.workers()]).toEqual([[], []]);
});
