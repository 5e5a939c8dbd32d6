import { chromium } from '@playwright/test';

import { BROWSER } from '@/playwright.config';
import { FOUR, LINES, SIX, TODAY } from '@/test/seed';

import { expect, plannerOn, test } from './fixtures';
import { killBrowser } from './kill';
import { runSql } from './stored-data';

test('a real SIGKILL keeps the step, the words and the picks', async ({}, testInfo) => {
  async function launch() {
    const { launchOptions, ...options } = BROWSER;
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      ...options,
    });
    const page = await context.newPage();
    await page.goto('/');
    return { context, page, app: plannerOn(page) };
  }

  const first = await launch();
  await first.app.button('Skip').click();
  await first.app.writeLines();
  await first.app.addTasks(FOUR);
  await first.app.checkbox(FOUR[2]).click();
  await first.app.field('Add task').pressSequentially('Half a thou');
  // A write takes a moment to reach the disk. localStorage would take several seconds.
  await first.page.waitForTimeout(1000);
  await killBrowser(first.context);

  const { app, context } = await launch();
  await expect(app.checkbox(FOUR[2])).toBeChecked();
  await expect(app.field('Add task')).toHaveValue('Half a thou');
  await app.button('Back').click();
  await expect(app.field('Daily excitement')).toHaveValue(LINES.excitement);
  await context.close();
});

test('a reload in the same instant as a keystroke, and a rotation, lose nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.field('Grateful 1')).toBeFocused();
  await page.keyboard.type('Morning ligh');
  await page.setViewportSize({ width: 390, height: 844 });
  const reloaded = page.waitForEvent('load');
  await page.evaluate(() => {
    // From here on, nothing more reaches SQLite.
    Worker.prototype.postMessage = () => {};
    document.execCommand('insertText', false, 't');
    location.reload();
  });
  await reloaded;
  await expect(app.field('Grateful 1')).toHaveValue('Morning light');
  await expect(app.field('Grateful 2')).toBeFocused();
});

test('midnight while typing takes every keystroke along', async ({ app, page }) => {
  await app.open({ now: `${TODAY}T23:58:00Z` });
  await expect(app.field('Grateful 1')).toBeFocused();
  await page.keyboard.type('Still ');
  await Promise.all([
    page.clock.fastForward('02:00'),
    page.keyboard.type('awake at midnight', { delay: 15 }),
  ]);
  await expect(app.text('Thursday, March 11')).toBeVisible();
  await expect(app.field('Grateful 1')).toBeFocused();
  await page.reload();
  await expect(app.field('Grateful 1')).toHaveValue('Still awake at midnight');
});

test('midnight closes the gate, and Back in the browser does not open it', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ now: `${TODAY}T23:58:00Z` });
  await app.goTo('Master list');
  await page.clock.fastForward('02:00');
  await expect(app.text('A new day has started. Yesterday is saved.')).toBeVisible();
  await app.button('Profile').click();
  await expect(app.heading('Profile')).toBeVisible();
  await page.evaluate((title) => {
    const watch = () => (window.leaked ||= document.body.textContent.includes(title));
    new MutationObserver(watch).observe(document.body, { childList: true, subtree: true });
  }, SIX[0]);
  await page.goBack();
  await expect(app.field('Grateful 1')).toBeVisible();
  await page.goBack();
  // That was either yesterday's Today, which the gate replaces, or the page before the app.
  await expect(app.heading('Today')).toBeHidden();
  expect(await page.evaluate(() => window.leaked)).toBeFalsy();
});

test('an open form keeps the focus through midnight', async ({ app, page }) => {
  await app.openFinishedDay({ now: `${TODAY}T23:58:00Z` });
  await app.button('Edit Call the bank').click();
  await app.field('Title').fill('Late ');
  await page.clock.fastForward('02:00');
  await expect(page).toHaveURL(/\/power-list/);
  await page.keyboard.type('idea');
  await expect(app.field('Title')).toHaveValue('Late idea');
  await page.keyboard.press('Enter');
  await expect(app.field('Grateful 1')).toBeFocused();
});

test('a second tab explains itself, harms nothing, and carries on when the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.open({ now: null });
  await app.field('Grateful 1').fill('First tab');
  const second = await context.newPage();
  await second.goto('/');
  const other = plannerOn(second);
  await expect(other.heading('Your planner is open in another tab')).toBeVisible();
  await other.expectAccessible();
  await app.field('Grateful 2').fill('Still the first');
  await page.close({ runBeforeUnload: true });
  await expect(other.field('Grateful 1')).toHaveValue('First tab');
  await expect(other.field('Grateful 2')).toHaveValue('Still the first');
});

test.describe('while an earlier worker still holds the files', () => {
  let holder;

  test.beforeEach(async ({ app, page, context }) => {
    await app.open({ now: null });
    await app.field('Grateful 1').fill('Rain on the roof');
    await page.goto('/first-paint.js');
    holder = await context.newPage();
    const hold = () => runSql(holder, { 'planner.db': 'SELECT 1' }, { holdFiles: true });
    await expect(hold).toPass({ timeout: 15_000 });
    await page.goto('/');
  });

  test('the launch waits, and opens by itself with every word', async ({ app, page }) => {
    // Each try starts a new worker.
    await page.waitForEvent('worker');
    await holder.close();
    await expect(app.field('Grateful 1')).toHaveValue('Rain on the roof');
  });

  test('files that stay locked are reported, and Retry recovers', async ({ app }) => {
    await expect(app.text(/Another window still has its files open/)).toBeVisible({
      timeout: 30_000,
    });
    await holder.close();
    await app.button('Retry').click();
    await expect(app.field('Grateful 1')).toHaveValue('Rain on the roof');
  });
});
