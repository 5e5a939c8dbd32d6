import { expect, test } from './fixtures';

async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a huge paste is refused before any field lays it out', async ({ app, page }) => {
  await app.open({ draft: {} });
  await page.evaluate(() => addEventListener('input', () => (window.laidOut = true), true));
  for (const name of ['Grateful 3', 'Daily excitement', 'Search tasks', 'Add task']) {
    await app.field(name).focus();
    const before = await app.field(name).inputValue();
    for (const length of [40_000, 5_000_000]) {
      await paste(page, 'a'.repeat(length));
      await expect(app.text(/too much text to paste|more than a million/).last()).toBeVisible();
      await expect(app.field(name)).toHaveValue(before);
    }
    if (before) await page.keyboard.press('Enter');
  }
  expect(await page.evaluate(() => window.laidOut)).toBeUndefined();
});

test('a large paste that fits lands at the caret, and a long list becomes tasks', async ({
  app,
  page,
}) => {
  await app.open({ draft: { step: 3 } });
  await app.field('Add task').fill('()');
  await page.keyboard.press('ArrowLeft');
  await paste(page, 'a'.repeat(3000));
  await expect(app.field('Add task')).toHaveJSProperty('selectionStart', 3001);
  await expect(app.field('Add task')).toHaveValue(`(${'a'.repeat(3000)})`);

  await page.keyboard.press('ControlOrMeta+A');
  await paste(page, Array.from({ length: 300 }, (_, row) => `Chore ${row}\tNote\r\n`).join(''));
  await expect(app.text('Added 300 tasks.')).toBeVisible();
  await expect(app.field('Add task')).toHaveValue('');
});

test('a field grows and shrinks with its text in a browser without field-sizing', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { supports } = CSS;
    CSS.supports = (...feature) => feature[0] !== 'field-sizing' && supports(...feature);
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('textarea { field-sizing: fixed !important }');
    document.adoptedStyleSheets = [sheet];
  });
  await app.open({ draft: {} });
  const field = app.field('Grateful 1');
  const height = () => field.evaluate((element) => element.clientHeight);
  const hidden = () => field.evaluate((element) => element.scrollHeight - element.clientHeight);
  const oneRow = await height();
  expect(oneRow).toBeLessThan(70);

  await field.fill('A long and happy line. '.repeat(8));
  expect([(await height()) > oneRow, await hidden()]).toEqual([true, 0]);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(hidden).toBe(0);
  await field.fill('Tea');
  expect(await height()).toBeLessThanOrEqual(oneRow);
});

test('a reload just after Add gives one task, and no text back', async ({ app, page }) => {
  await app.open({ draft: { step: 3 } });
  for (const [count, gap] of [0, 30, 100].entries()) {
    await app.addTasks(['Buy stamps']);
    await page.waitForTimeout(gap);
    await page.reload();
    await expect(app.checkbox('Buy stamps')).toHaveCount(count + 1);
    await expect(app.field('Add task')).toHaveValue('');
  }
});

test('fast typing in mid-text keeps every letter and the caret, and refused text leaves', async ({
  app,
  page,
}) => {
  await app.open({ draft: { grateful3: '()' } });
  await expect(app.field('Grateful 3')).toBeFocused();
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('the quick brown fox', { delay: 5 });
  await expect(app.field('Grateful 3')).toHaveValue('(the quick brown fox)');

  const full = 'word '.repeat(4000);
  await app.field('Grateful 1').fill(full);
  await page.keyboard.type('xy');
  await expect(app.field('Grateful 1')).toHaveValue(full);
  await page.reload();
  await expect(app.field('Grateful 3')).toHaveValue('(the quick brown fox)');
});
