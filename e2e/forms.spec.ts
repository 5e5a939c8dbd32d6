import { expect, test } from './fixtures';

test('a half-typed, impossible or two-digit due date is asked about', async ({ app, page }) => {
  await app.openFinishedDay({ path: '/tasks' });
  await app.row('Order ink').click();
  await app.button('Set a due date').click();
  const typeDue = async (keys) => {
    await page.getByLabel('Due date', { exact: true }).click({ position: { x: 20, y: 20 } });
    await page.keyboard.type(keys);
  };

  await typeDue('03/15/27');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.button('Save').click();
  await expect(app.text('Do you mean 2027? Type all four digits of the year.')).toBeVisible();

  await typeDue('02/30/2027');
  await app.button('Save').click();
  await expect(app.text(/unfinished, or not in the calendar/)).toBeVisible();

  await typeDue('03/15/2027');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.keyboard.press('Backspace');
  await expect(app.text(/unfinished, or not in the calendar/)).toBeVisible();

  await typeDue('03/15/2027');
  await app.button('Save').click();
  await expect(app.row('Order ink')).toHaveAccessibleName(/Due Mar 15$/);
});

test('a reload brings a form’s text back until it is saved', async ({ app, page }) => {
  await app.openFinishedDay({ path: '/tasks' });
  await app.button('New task').click();
  await expect(app.field('Title')).toBeFocused();
  await page.keyboard.type('Book the ferry');
  await page.reload();
  await expect(app.field('Title')).toHaveValue('Book the ferry');

  await app.button('Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(app.row('Book the ferry')).toHaveCount(1);
  await app.button('New task').click();
  await expect(app.field('Title')).toHaveValue('');
});

test('each page of a sheet starts at its top', async ({ app, page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await app.openFinishedDay({ path: '/tasks' });
  await app.row('Order ink').click();
  await app.button('Move to Focus 4').click();
  await expect(app.heading('Which slot?')).toBeInViewport();
});
