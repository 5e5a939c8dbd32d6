import { FOUR, LINES, SIX } from '@/test/seed';

import { fingerOn, middleOf, restingBox, tapInTurn, tapTwice } from './finger';
import { expect, test } from './fixtures';

test.use({ hasTouch: true });

const CHORES = Array.from({ length: 40 }, (_, index) => `Chore ${index}.`);

test('Welcome’s Next and Back count every tap, and a second tap on Skip reaches nothing @twins', async ({
  app,
}) => {
  await app.open({ settings: { onboarded: false } });
  for (const gap of [80, 300]) {
    await tapTwice(app.button('Next'), gap);
    await expect(app.heading('Bring what you already use')).toBeVisible();
    await tapTwice(app.button('Back'), gap);
    await expect(app.heading('Begin with the Power List')).toBeVisible();
  }
  await tapTwice(app.button('Skip'), 500);
  await expect(app.field('Grateful 1')).toBeFocused();
});

test('Back twice goes back two steps, and a double tap on Next goes on by one @twins', async ({
  app,
}) => {
  await app.open({ draft: { ...LINES, step: 3 } });
  await tapTwice(app.button('Back'), 300);
  await expect(app.field('Grateful 1')).toBeVisible();
  await tapTwice(app.button('Next'), 300);
  await expect(app.field('Daily excitement')).toBeFocused();
});

test('a second tap that lands on a disabled button leaves the focus in the field', async ({
  app,
}) => {
  await app.open({ draft: { ...LINES, excitement: '', step: 1 } });
  await tapTwice(app.button('Next'), 300);
  await expect(app.field('Daily excitement')).toBeFocused();
});

test('a row ignores a bounce, and takes a second thought and its neighbour’s tap @twins', async ({
  app,
  page,
}) => {
  await app.open({ tasks: SIX, draft: { step: 3 } });
  const row = (index) => page.getByRole('checkbox').nth(index);
  await tapTwice(row(0), 100);
  await expect(row(0)).toBeChecked();
  await tapTwice(row(1), 350);
  await expect(row(1)).not.toBeChecked();

  const [upper, lower] = [await restingBox(row(2)), await restingBox(row(3))];
  const x = upper.x + 150;
  await tapInTurn(
    page,
    [
      { x, y: upper.y + upper.height - 2 },
      { x, y: lower.y + 2 },
    ],
    100,
  );
  await expect(row(2)).toBeChecked();
  await expect(row(3)).toBeChecked();
});

test('a swipe from the spot that was just tapped scrolls the list @twins', async ({
  app,
  page,
}) => {
  await app.open({ tasks: CHORES, draft: { step: 3 } });
  const finger = await fingerOn(page);
  const spot = await middleOf(page.getByRole('checkbox').nth(5));
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await page.touchscreen.tap(spot.x, spot.y);
  await finger.swipe(spot, -200);
  const scrolled = () =>
    page
      .locator('[data-list]')
      .first()
      .evaluate((list) => list.scrollTop);
  await expect.poll(scrolled).toBeGreaterThan(100);
});

test('a second tap on “Add … and pick it” or on Finish reaches nothing, and one on Options leaves its sheet open @twins', async ({
  app,
  page,
}) => {
  await app.open({ tasks: [...SIX, 'Call mum back', 'Call mum’s doctor'], draft: { step: 3 } });
  await tapTwice(app.button(`Options: ${FOUR[0]}`), 500);
  await app.button('Close').click();
  await app.field('Search tasks').fill('Call mum');
  await tapTwice(app.row('Add “Call mum”'), 500);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  for (const title of FOUR.slice(1)) await app.checkbox(title).click();
  await tapTwice(app.button('Finish'), 500);
  await expect(app.heading('Today')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});
