import { addDays } from '@/planner/day/day';
import { FINISHED_DAY, FOUR, SIX, TODAY } from '@/test/seed';

import { fingerOn, middleOf, restingBox } from './finger';
import { expect, test } from './fixtures';

test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

const CHORES = Array.from({ length: 80 }, (_, index) => `Chore ${index}.`);
const CHOIR = { title: 'Choir', start: `${TODAY}T09:00Z`, end: `${TODAY}T10:00Z` };
const titleOf = (page) => page.getByRole('dialog').getByRole('heading').first();

/** Checks that a named sheet rises into view, and that a swipe down from its title closes it. */
async function openAndSwipe(opener) {
  const page = opener.page();
  await opener.tap();
  const title = await middleOf(titleOf(page));
  await expect(page.getByRole('dialog')).toHaveAccessibleName(await titleOf(page).innerText());
  await (await fingerOn(page)).swipe(title, 835 - title.y);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('every sheet of the check-in opens, and swipes away @twins-only', async ({ app }) => {
  const late = FOUR.map((title) => ({ title, due: addDays(TODAY, -2) }));
  await app.open({ tasks: late, events: [CHOIR], draft: { step: 3 } });
  const options = app.button(`Options: ${FOUR[0]}`);
  await openAndSwipe(options);
  await options.tap();
  await openAndSwipe(app.button('Another day'));
  await openAndSwipe(app.row('Schedule'));
  await app.row('Go through them').tap();
  await openAndSwipe(app.button('Put all off'));
});

test('every sheet of the day, the Calendar and History opens, and swipes away @twins-only', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({
    days: [...FINISHED_DAY.days, { date: addDays(TODAY, -60), focus: FOUR }],
    events: [CHOIR],
  });
  for (const name of [
    `Edit ${FOUR[0]}`,
    `Swap ${FOUR[0]}`,
    'Arrange your Focus 4',
    'Edit your lines',
  ]) {
    await openAndSwipe(app.button(name));
  }
  await app.goTo('Calendar');
  await openAndSwipe(page.getByRole('button', { name: /Choir/ }));
  await app.goTo('History');
  await openAndSwipe(app.button('Go to month'));
  await openAndSwipe(page.getByRole('button', { name: /, Done/ }).last());
});

test('Profile’s questions open, and swipe away @twins-only', async ({
  app,
  page,
  google: _google,
}) => {
  await app.openFinishedDay({ path: '/profile' });
  page.once('filechooser', (chooser) => chooser.setFiles('test/releases/2/backup.json'));
  await openAndSwipe(app.button('Restore a backup'));
  await openAndSwipe(app.button('Delete all data'));
  await app.signIn();
  await openAndSwipe(app.button('Sign out'));
});

test('from Options to Edit the sheet stays on screen, and keeps the focus @twins', async ({
  app,
  page,
}) => {
  await app.open({ tasks: SIX, draft: { step: 3 } });
  await app.button(`Options: ${FOUR[0]}`).tap();
  const start = await middleOf(titleOf(page));
  const dialog = await page.getByRole('dialog').elementHandle();
  const tops = await dialog.evaluateHandle((element) => {
    const seen = [];
    const look = () => {
      seen.push(element.querySelector('h2')?.getBoundingClientRect().top ?? Infinity);
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  await app.button('Edit').tap();
  await expect(app.heading('Edit task')).toBeFocused();
  const end = await middleOf(titleOf(page));
  expect(Math.max(...(await tops.jsonValue()))).toBeLessThan(Math.max(start.y, end.y));
  expect(await dialog.isVisible()).toBe(true);
  await page.keyboard.press('Escape');
  await expect(app.button(`Options: ${FOUR[0]}`)).toBeFocused();
});

test('a long sheet stays clear of the top and scrolls, and with unsaved words no swipe closes it @twins-only', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 660 });
  await app.openFinishedDay();
  const finger = await fingerOn(page);
  await app.button(`Edit ${FOUR[0]}`).tap();
  const title = await middleOf(titleOf(page));
  expect(title.y).toBeGreaterThan(80);
  await finger.swipe({ x: 10, y: 640 }, -600);
  await expect(app.button('Delete')).toBeInViewport();
  await restingBox(titleOf(page));
  await finger.swipe({ x: 10, y: 60 }, 580);
  await expect.poll(() => middleOf(titleOf(page))).toEqual(title);

  await app.field('Title').fill('Not saved yet');
  await finger.swipe(title, 300);
  expect(await middleOf(titleOf(page))).toEqual(title);
  await page.touchscreen.tap(195, 6);
  await expect(app.heading('Discard changes?')).toBeInViewport();
});

test('closing a sheet scrolls no list, even if its row has left the screen @twins', async ({
  app,
  page,
}) => {
  await app.openFinishedDay({ tasks: [...SIX, ...CHORES], path: '/tasks' });
  const list = page.locator('[data-list]').filter({ visible: true }).first();
  const scrollTo = (top) => list.evaluate((element, y) => (element.scrollTop = y), top);
  const scrolled = () => list.evaluate((element) => element.scrollTop);
  const openRow = async () => {
    await page.waitForTimeout(700);
    const label = await page.evaluate(
      () =>
        document.elementFromPoint(200, 500).closest('[data-cell]').querySelector('button')
          .ariaLabel,
    );
    await app.button(label).click();
    await middleOf(titleOf(page));
  };
  await expect(app.row('Chore').first()).toBeVisible();
  await scrollTo(1000);
  await openRow();
  await scrollTo(1500);
  await app.button('Close').click();
  await openRow();
  expect(await scrolled()).toBe(1500);
  await app.button('Delete').click();
  await app.button('Delete task').click();
  await expect(app.button('Undo')).toBeVisible();
  await restingBox(app.button('Undo'));
  expect(await scrolled()).toBe(1500);
});

test.describe('arranging the four', () => {
  const [A, B, C, D] = FOUR;
  const grip = (page, title) =>
    page.getByRole('dialog').getByRole('button', { name: `Move ${title}` });

  async function expectOrder(page, titles) {
    const shown = () =>
      grip(page, '').evaluateAll((grips) =>
        grips
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map(({ ariaLabel }) => ariaLabel.replace('Move ', '')),
      );
    await expect.poll(shown).toEqual(titles);
  }

  async function expectSaved({ app, page }, titles) {
    await expectOrder(page, titles);
    await expect(app.row('To position')).toHaveCount(0);
    await app.button('Close').click();
    await app.button('Arrange your Focus 4').click();
    await expectOrder(page, titles);
  }

  /** The first grip's place, and the distance to the third. */
  async function measure(page) {
    // sortables ignores a press until it has measured its items and placed them itself.
    await expect
      .poll(() =>
        grip(page, A).evaluate((element) => {
          let item = element;
          while (item.parentElement.querySelectorAll('[aria-label^="Move "]').length === 1)
            item = item.parentElement;
          return getComputedStyle(item).position;
        }),
      )
      .toBe('absolute');
    const from = await middleOf(grip(page, A));
    return [from, (await middleOf(grip(page, C))).y - from.y];
  }

  test.beforeEach(async ({ app }) => {
    await app.openFinishedDay();
    await app.button('Arrange your Focus 4').click();
  });

  test('a finger drags a task down its column, and never sideways @twins', async ({
    app,
    page,
  }) => {
    const finger = await fingerOn(page);
    const [from, distance] = await measure(page);
    await finger.down(from);
    await finger.moveBy(from.x > 195 ? -150 : 150, distance);
    expect(Math.abs((await middleOf(grip(page, A))).x - from.x)).toBeLessThan(8);
    await finger.up();
    await expectSaved({ app, page }, [B, C, A, D]);
  });

  test('a drag that is given up, or that the system cancels, changes nothing @twins', async ({
    app,
    page,
  }) => {
    const finger = await fingerOn(page);
    const [from, distance] = await measure(page);
    await finger.down(from);
    await finger.moveBy(0, 24);
    await finger.moveBy(0, -24);
    await finger.up();
    await expectSaved({ app, page }, FOUR);
    await finger.down(await middleOf(grip(page, A)));
    await finger.moveBy(0, distance);
    await expectOrder(page, [B, C, A, D]);
    await finger.cancel();
    await expectSaved({ app, page }, FOUR);
  });

  test('Escape cancels a mouse’s drag and leaves the sheet open for the next @twins', async ({
    app,
    page,
  }) => {
    for (const escapes of [true, false]) {
      const [{ x, y }, distance] = await measure(page);
      await page.mouse.move(x, y);
      await page.mouse.down();
      // A drag counts from where it starts, which is a moment after the press.
      await restingBox(grip(page, A));
      await page.mouse.move(x, y + distance, { steps: 12 });
      await expectOrder(page, [B, C, A, D]);
      if (escapes) await page.keyboard.press('Escape');
      await page.mouse.up();
      if (escapes) await expectOrder(page, FOUR);
    }
    await expectSaved({ app, page }, [B, C, A, D]);
  });

  test('a tap on a grip offers the other positions in the same sheet, and moves no row @twins', async ({
    app,
    page,
  }) => {
    const place = await middleOf(grip(page, B));
    await grip(page, A).tap();
    await expect(app.row('To position')).toHaveCount(3);
    expect(await middleOf(grip(page, B))).toEqual(place);
    await app.row('To position 4').tap();
    await grip(page, C).click();
    await app.row('To position 1').click();
    await expectSaved({ app, page }, [C, B, D, A]);
  });

  test('keys move a task, and its grip keeps the focus', async ({ app, page }) => {
    await grip(page, A).press('ArrowDown');
    await page.keyboard.press('ArrowDown');
    await expectOrder(page, [B, C, A, D]);
    await page.keyboard.press('Enter');
    await restingBox(grip(page, A));
    await app.expectAccessible();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expectOrder(page, FOUR);
    await expect(grip(page, A)).toBeFocused();
  });
});
