import { addDays } from '@/planner/day/day';
import { SAMPLE_LISTS, sampleDays, sampleEvents, sampleTasks } from '@/test/sample-life';
import { TODAY } from '@/test/seed';

import { expect, test } from './fixtures';

const LIFE = {
  lists: SAMPLE_LISTS,
  tasks: sampleTasks(60, TODAY),
  days: sampleDays(3, addDays(TODAY, -2)),
  events: sampleEvents(TODAY),
  settings: { onboarded: false },
};

/** Walks through every screen and sheet, and calls `inspect` on each. */
async function tour({ app, page }, inspect) {
  const at = async (landmark) => {
    await expect(landmark).toBeVisible();
    await inspect();
  };
  await app.open(LIFE);
  await at(app.button('Skip'));
  await app.button('Skip').click();
  await app.field('Grateful 1').fill('x '.repeat(105));
  await app.button('Note a task').click();
  await app.field('Add task').fill('Ring Ann tomorrow');
  await at(app.text('209 / 200'));
  await app.writeGratitudes();
  await at(app.button('Design review'));
  await app.button('Design review').click();
  await app.button('Next').click();
  await page.getByRole('checkbox').nth(1).click();
  await at(app.button('Finish'));
  await app.row('Options').first().click();
  await at(app.button('Tomorrow'));
  await app.button('Tomorrow').click();
  await at(app.button('Undo'));
  await app.row('Go through them').first().click();
  await at(app.button('Leave it'));
  await app.button('Back').click();
  await app.field('Search tasks').fill('the');
  await at(app.button('Clear search'));
  await page.keyboard.type('\nthe\nthe\n\n');
  await at(app.heading('Today'));
  await app.row('Swap').first().click();
  await at(app.field('Search tasks'));
  await page.keyboard.press('Escape');
  await app.button('Arrange your Focus 4').click();
  await at(app.row('Move').first());
  await page.keyboard.press('Escape');
  await app.button('Edit your lines').click();
  await at(app.button('Save'));
  await page.keyboard.press('Escape');
  await app.goTo('Master list');
  await at(page.getByRole('checkbox').first());
  await page
    .getByRole('button', { name: /, Local/ })
    .first()
    .click();
  await at(app.button('Save'));
  await page.keyboard.press('Escape');
  await app.goTo('Calendar');
  await at(app.row('Design review'));
  await page.getByRole('radio', { name: 'Week' }).click();
  await at(app.row('Dentist'));
  await app.goTo('History');
  await at(app.text('No check-in'));
  await page.getByRole('button', { name: /Done$/ }).first().click();
  await at(app.button('Close'));
  await page.keyboard.press('Escape');
  await app.goTo('Profile');
  await at(app.button('Sign in with Google'));
}

for (const [colorScheme, tag] of [
  ['light', ''],
  ['dark', '@phone-only'],
]) {
  test(`axe finds nothing at WCAG 2.2 AA in the ${colorScheme} theme ${tag}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour({ app, page }, app.expectAccessible);
  });
}

test('nothing sticks out at 320 points with text at 200%, and nothing moves under Reduce Motion', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 720 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await tour({ app, page }, async () => {
    const faults = await page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto], button, [role=checkbox], [role=radio]')]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        // The list chips scroll sideways.
        .filter((element) => !element.closest('[aria-label=Lists], [aria-label^="Schedule:"]'))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > innerWidth;
        })
        .map((element) => element.textContent),
    );
    expect(faults).toEqual([]);
    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  });
});

test('screens under the top one are out of reach of Tab', async ({ app, page }) => {
  await app.openFinishedDay();
  await app.goTo('History');
  const reached = new Set();
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.getAttribute('role')));
  }
  expect(reached).toContain('link');
  expect(reached).not.toContain('checkbox');
});
