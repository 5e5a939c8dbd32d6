import { FOUR, LINES, SIX, TODAY } from '@/test/seed';

import { expect, test } from './fixtures';

const ON_STEP_3 = { tasks: SIX, draft: { step: 3 } };

test('acceptance 1: from an empty install to Today, and still there after a reload', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(page).toHaveURL('/welcome');
  for (let panel = 0; panel < 3; panel++) await app.button('Next').click();
  await app.writeLines();
  await expect(app.text('Add 4 more tasks, then pick four.')).toBeVisible();
  await app.addTasks(FOUR);
  await app.pickAndFinish();

  await page.reload();
  await expect(page).toHaveURL('/today');
  for (const title of FOUR) await expect(app.checkbox(title)).not.toBeChecked();
  for (const line of Object.values(LINES)) await expect(app.text(line)).toBeVisible();
  await app.goTo('History');
  await expect(page.getByRole('button', { name: /Done$/ })).toHaveCount(1);
});

test('acceptance 2: a new day closes the gate, for every route', async ({ app, page }) => {
  await app.openFinishedDay();
  await page.clock.setSystemTime('2027-03-11T07:30Z');
  for (const path of ['/today', '/tasks', '/history', '/no/such/page']) {
    await page.goto(path);
    await expect(app.field('Grateful 1')).toBeFocused();
    await expect(page).toHaveURL(/\/power-list/);
  }
});

test('acceptance 3: white space is no answer', async ({ app }) => {
  await app.open({ draft: {} });
  await expect(app.button('Next')).toBeEnabled();
  await app.field('Grateful 2').fill('   ');
  await expect(app.button('Next')).toBeDisabled();
});

test('acceptance 4: exactly four', async ({ app }) => {
  await app.open(ON_STEP_3);
  for (const title of SIX.slice(0, 5)) await app.checkbox(title).click();
  await expect(app.text('You have four. Deselect one first.')).toBeVisible();
  await expect(app.checkbox(SIX[4])).not.toBeChecked();
  await app.row('Slot 2').click();
  await app.checkbox(SIX[4]).click();
  await expect(app.row('Slot 2')).toHaveAccessibleName(`Slot 2: ${SIX[4]}. Clear`);
});

test('a whole morning with Return alone, as fast as keys can come', async ({ app, page }) => {
  await app.open({ tasks: SIX });
  await expect(app.field('Grateful 1')).toBeFocused();
  await page.keyboard.type(`${Object.values(LINES).join('\n')}\n`);
  await expect(app.checkbox(SIX[0])).toBeVisible();
  await page.keyboard.type('fern\ninvce\nFly a kite\nINK\n\n');
  await expect(app.heading('Today')).toBeVisible();
  for (const title of [SIX[0], SIX[1], 'Fly a kite', SIX[5]])
    await expect(app.checkbox(title)).toBeVisible();
  await expect(app.text(LINES.grateful3)).toBeVisible();
});

test('arrows, Space and Tab follow the rows as shown, however far down', async ({ app, page }) => {
  await app.open({
    ...ON_STEP_3,
    tasks: Array.from({ length: 80 }, (_, index) => `Chore ${index}.`),
  });
  await expect(app.checkbox('Chore 0.')).toBeVisible();
  async function moveTo(row, keys) {
    // The list draws its next rows a frame after it scrolls, and these keys can come sooner.
    await expect(app.checkbox(`Chore ${row}.`)).toBeAttached();
    for (const key of keys) await page.keyboard.press(key);
    await expect(app.checkbox(`Chore ${row}.`)).toBeFocused();
  }
  for (let row = 0; row <= 40; row++) await moveTo(row, ['ArrowDown']);
  await page.keyboard.press('Space');
  await expect(app.checkbox('Chore 40.')).toBeChecked();
  await expect(page.locator('#announcements')).toHaveText('Slot 1: Chore 40.');
  for (let row = 41; row <= 60; row++) await moveTo(row, ['Tab', 'Tab']);
});

test('the Return that confirms a conversion does not advance', async ({ app, page }) => {
  await app.open();
  await expect(app.field('Grateful 1')).toBeFocused();
  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', { text: 'ねこ', selectionStart: 2, selectionEnd: 2 });
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await input.send('Input.insertText', { text: '猫' });
  await expect(app.field('Grateful 1')).toHaveValue('猫');
  await expect(app.field('Grateful 1')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.field('Grateful 2')).toBeFocused();
});

test('a double tap on Next moves one step @phone', async ({ app, page }) => {
  await app.open({ ...ON_STEP_3, draft: {} });
  const { x, y } = await app.button('Next').boundingBox();
  await page.clock.pauseAt(`${TODAY}T08:00Z`);
  await page.mouse.dblclick(x + 100, y + 30);
  await expect(app.field('Daily excitement')).toBeFocused();
});

test('a real paste adds a list, Undo takes it back, and the field keeps the focus', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-write']);
  await app.open(ON_STEP_3);
  await app.field('Add task').click();
  await page.evaluate(() => navigator.clipboard.writeText('• <b>Buy</b> milk\r\n• Ring Mum\r\n'));
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('<b>Buy</b> milk, Local');
  await expect(app.field('Add task')).toBeFocused();
  await app.button('Undo').click();
  await expect(page.getByRole('checkbox')).toHaveCount(SIX.length);
});

test('a field grows with its text, and a pick moves no row @phone', async ({ app }) => {
  await app.open({ ...ON_STEP_3, draft: { step: 2 } });
  const field = app.field('Daily excitement');
  await field.fill('A long walk. '.repeat(22));
  expect(await field.evaluate((area) => area.scrollHeight - area.clientHeight)).toBe(0);
  await app.button('Next').click();

  await app.checkbox(SIX[0]).click();
  const before = await app.checkbox(SIX[2]).boundingBox();
  await app.checkbox(SIX[1]).click();
  await app.button(`Options: ${SIX[0]}`).click();
  await app.button('Already done').click();
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.button(`Options: ${SIX[0]}`)).toBeFocused();
  expect(await app.checkbox(SIX[2]).boundingBox()).toEqual(before);
});
