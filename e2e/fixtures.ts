import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';

import { startingWith } from '@/test/names';
import { FINISHED_DAY, FOUR, LINES, MORNING } from '@/test/seed';

import { makeClicksDeliberate } from './deliberate-clicks';
import { routeGoogle } from './google';
import { storePlanner } from './stored-data';

export { expect };

/** The app as a person drives it, by the names that a screen reader would say. */
export function plannerOn(page) {
  makeClicksDeliberate(page);
  const app = {
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    button: (name) => page.getByRole('button', { name, exact: true }),
    row: (title) => page.getByRole('button', { name: startingWith(title) }),
    checkbox: (title) => page.getByRole('checkbox', { name: startingWith(title) }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    text: (text) => page.locator('#root, [role=dialog]').getByText(text).filter({ visible: true }),

    async open({ path = '/', now = MORNING, ...data } = {}) {
      await storePlanner(page, data);
      if (now) await page.clock.install({ time: now });
      await page.goto(path);
    },

    async openFinishedDay(data) {
      await app.open({ ...FINISHED_DAY, ...data });
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    },

    async goTo(name) {
      if (await app.button('Menu').isVisible()) await app.button('Menu').click();
      await page.getByRole('link', { name, exact: true }).click();
      await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    },

    async writeGratitudes() {
      for (const number of [1, 2, 3]) {
        await app.field(`Grateful ${number}`).fill(LINES[`grateful${number}`]);
      }
      await app.button('Next').click();
    },

    async writeLines() {
      await app.writeGratitudes();
      await app.field('Daily excitement').fill(LINES.excitement);
      await app.button('Next').click();
    },

    async addTasks(titles) {
      for (const title of titles) {
        await app.field('Add task').fill(title);
        await app.field('Add task').press('Enter');
        await expect(app.checkbox(title).first()).toBeVisible();
      }
    },

    async pickAndFinish(titles = FOUR) {
      for (const title of titles) await app.checkbox(title).click();
      await app.button('Finish').click();
      await expect(app.heading('Today')).toBeVisible();
    },

    async signIn() {
      await app.field('Google client ID').fill('123.apps.googleusercontent.com');
      await page.getByLabel('Google client secret').fill('the-secret');
      await app.button('Sign in with Google').click();
      await expect(app.text(/Last synced/)).toBeVisible();
    },

    async expectAccessible() {
      const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
      // The default mode opens a second page for the sake of frames, and the app has none.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(tags)
        .analyze();
      const found = violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
      );
      expect(found).toEqual([]);
    },
  };
  return app;
}

export const test = base.extend({
  // Every test also shows that the app threw nothing, and asked nobody but itself and Google.
  app: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    await context.route(
      ({ origin }) => origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(plannerOn(page));
    expect(faults).toEqual([]);
  },
  // After `app`, since the route that is added last is asked first.
  google: async ({ app: _app, context }, provide) => provide(await routeGoogle(context)),
});
