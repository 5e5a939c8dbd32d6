import { addDays } from '@/planner/day/day';
import { FINISHED_DAY, FOUR, LINES, SIX, TODAY } from '@/test/seed';

import { tapTwice } from './finger';
import { expect, test } from './fixtures';

test('every button of the check-in and Today acts once when it is tapped twice @phone-only', async ({
  app,
  page,
}) => {
  test.slow();
  const twiceWithin = (gap) => async (target, outcome) => {
    const control = typeof target === 'string' ? app.button(target) : target;
    await control.scrollIntoViewIfNeeded();
    await tapTwice(control, gap);
    await expect(outcome).toBeVisible();
  };
  // A control that stays where it is takes any later tap for a second thought.
  const [bounce, twice] = [twiceWithin(150), twiceWithin(500)];
  const late = [1, 2, 3, 4].map((days) => ({
    title: `Late ${days}`,
    listId: 'Work',
    due: addDays(TODAY, -days),
  }));
  await app.open({
    settings: { onboarded: false },
    lists: [{ id: 'Work', source: 'google' }],
    tasks: [...SIX, ...late, 'Call mum back', 'Call mum’s doctor'],
    events: [{ title: 'Choir', start: `${TODAY}T18:00Z`, end: `${TODAY}T19:00Z` }],
  });

  await twice('Skip', app.field('Grateful 1'));
  await twice('Profile', app.heading('Profile'));
  await twice('Back', app.field('Grateful 1'));
  for (const number of [1, 2, 3])
    await app.field(`Grateful ${number}`).fill(LINES[`grateful${number}`]);
  await twice('Next', app.field('Daily excitement'));
  await twice('Choir', app.button('Next').and(page.locator(':enabled')));
  await twice('Next', app.button('Finish'));

  await twice(app.row('Schedule'), page.getByRole('dialog'));
  await twice('Close', app.row('Show all'));
  await twice(app.row('Show all'), app.checkbox('Late 4'));
  await twice('Options: Late 1', app.button('Tomorrow'));
  await twice('Tomorrow', app.text('“Late 1” waits until tomorrow.'));
  await twice('Undo', app.checkbox('Late 1, Google Tasks, Work, Was due yesterday'));
  await bounce(
    page.getByRole('radio', { name: 'My list' }),
    page.getByRole('radio', { name: 'My list', checked: true }),
  );
  await app.field('Search tasks').fill('Call mum');
  await twice(app.row('Add “Call mum”'), app.button('Slot 1: Call mum. Clear'));
  await expect(app.button('Slot 2: empty')).toBeVisible();
  await app.field('Search tasks').fill('zz');
  await twice('Clear search', app.checkbox(FOUR[0]));
  await app.field('Add task').fill('Only once');
  await twice('Add', app.checkbox('Only once'));
  await twice(app.row('Pick these'), app.button('Slot 2: Only once. Clear'));
  await twice(app.row('Slot 1'), app.button('Slot 1: empty'));
  await bounce(app.checkbox(FOUR[0]), app.button(`Slot 1: ${FOUR[0]}. Clear`));
  for (const title of FOUR.slice(2)) await app.checkbox(title).click();
  await twice('Finish', app.heading('Today'));

  await bounce(
    app.checkbox(FOUR[0]),
    app.checkbox(FOUR[0]).and(page.locator('[aria-checked=true]')),
  );
  await twice('Edit Only once', app.field('Title'));
  await twice('Save', app.button('Swap Only once'));
  await twice('Swap Only once', app.field('Search tasks'));
  await twice(
    page.getByRole('dialog').getByRole('checkbox', { name: /^Late 1/ }),
    app.button('Swap Late 1'),
  );
  await bounce('Undo', app.button('Swap Only once'));
  await twice('Arrange your Focus 4', page.getByRole('dialog'));
  await twice('Close', app.button('Edit your lines'));
  await twice('Edit your lines', app.field('Grateful 1'));
  await app.button('Close').click();

  await bounce(app.checkbox('Done: Late 1'), app.text('“Late 1” is done.'));
  await twice('Menu', page.getByRole('link', { name: 'History' }));
});

test('a paste’s Undo ends with step 3, so a second tap on Finish deletes nothing @phone-only', async ({
  app,
  page,
}) => {
  await app.open({ draft: { step: 3 } });
  await app.field('Add task').fill(SIX.join('\n'));
  await expect(app.button('Undo')).toBeVisible();
  await app.row('Pick these').click();
  await tapTwice(app.button('Finish'), 500);
  for (const title of FOUR) await expect(app.button(`Swap ${title}`)).toBeVisible();
  await expect(app.button('Undo')).toHaveCount(0);
});

/** The controls, headings and banners that lie under any part of the toast. */
function coveredByToast() {
  const toast = document.querySelector('[data-testid=toast]');
  const { left, top, width, height } = toast.getBoundingClientRect();
  const steps = [0.05, 0.25, 0.5, 0.75, 0.95];
  return steps
    .flatMap((x) =>
      steps.flatMap((y) => document.elementsFromPoint(left + x * width, top + y * height)),
    )
    .filter((element) => !toast.contains(element))
    .filter((element) => element.matches('[data-press], h1, h2, input, textarea, [role=alert]'))
    .map((element) => element.textContent);
}

test('a toast covers no control, heading or banner, moves no button, and ends with its screen and its day @phone', async ({
  app,
  page,
  context,
}) => {
  const tasks = [...SIX, ...Array.from({ length: 30 }, (_, index) => `Chore ${index}.`)];
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ ...FINISHED_DAY, days: [], tasks, draft: { step: 3 }, now: `${TODAY}T23:30Z` });
  await expect(app.button('Finish')).toBeVisible();
  await context.setOffline(true);
  await expect(app.text('Offline, changes saved')).toBeVisible();
  const toastCoversNothing = async () => {
    await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
    expect(await page.evaluate(coveredByToast)).toEqual([]);
  };

  const finish = await app.button('Finish').boundingBox();
  await app.field('Add task').fill('Eggs\nFlour');
  await toastCoversNothing();
  expect(await app.button('Finish').boundingBox()).toEqual(finish);

  await app.pickAndFinish();
  await app.goTo('Master list');
  await app.checkbox('Done: Eggs').click();
  await toastCoversNothing();
  await app.goTo('Today');
  await expect(app.button('Undo')).toHaveCount(0);

  await page.clock.setSystemTime(`${TODAY}T23:59:58Z`);
  await app.checkbox('Done: Flour').click();
  await toastCoversNothing();
  await page.clock.fastForward('01:00');
  await expect(app.field('Grateful 1')).toBeVisible();
  await expect(app.button('Undo')).toHaveCount(0);
});
