import { fireEvent, screen } from '@testing-library/react-native';

import { app, wait } from '@/test/app';
import { disk } from '@/test/disk';
import { FOUR, SIX, TODAY } from '@/test/seed';

const REPORT = {
  title: 'File the report',
  listId: 'Work',
  notes: 'The figures are in the blue folder',
  due: TODAY,
};
const ON_STEP_3 = {
  lists: [{ id: 'Work', source: 'google' }],
  tasks: [...SIX, REPORT],
  draft: { step: 3 },
};
const stored = () =>
  disk.query(`SELECT due, done, deleted FROM tasks WHERE id = '${REPORT.title}'`)[0];

test('a task is dealt with on the spot, and each Undo gives back its state and its slot', async () => {
  await app.open(ON_STEP_3);
  await app.press(
    screen.getByRole('checkbox', { name: 'File the report, Google Tasks, Work, Due today' }),
  );
  const before = stored();
  for (const [tiles, toast, change] of [
    [['Already done'], '“File the report” is done.', { done: 1 }],
    [['Tomorrow'], '“File the report” is due tomorrow.', { due: '2027-03-11' }],
    [['Next week'], '“File the report” is due Mar 17.', { due: '2027-03-17' }],
    [['Delete', 'Delete task'], 'Deleted “File the report”.', { deleted: 1 }],
  ]) {
    await app.press(`Options: ${REPORT.title}`);
    expect(app.text(REPORT.notes)).toBeOnTheScreen();
    for (const tile of tiles) await app.press(tile);
    expect(app.text(toast)).toBeOnTheScreen();
    expect(stored()).toEqual({ ...before, ...change });
    expect(app.button('Slot 1: empty')).toBeDisabled();
    await app.press('Undo');
    expect(stored()).toEqual(before);
    expect(app.button(`Slot 1: ${REPORT.title}. Clear`)).toBeVisible();
  }
});

test('a typo is fixed from a long press, and a task marked done is found and reopened', async () => {
  await app.open(ON_STEP_3);
  fireEvent(app.checkbox(SIX[5]), 'longPress');
  await wait();
  await app.press('Edit');
  await app.enter('Title', 'Order black ink');
  await app.press('Options: Order black ink');
  await app.press('Already done');
  await app.type('Search tasks', 'ferns');
  await wait(11_000);
  await app.type('Search tasks', 'black');
  expect(app.checkboxes('Order black ink')).toEqual([]);
  await app.press('Options: Order black ink');
  await app.press('Reopen');
  await app.pick(['Order black ink']);
  expect(app.button('Slot 1: Order black ink. Clear')).toBeVisible();
});

test('search says why a task matched, and offers no twin of a pick', async () => {
  await app.open(ON_STEP_3);
  await app.type('Search tasks', 'blue');
  expect(app.text('…are in the blue folder')).toBeVisible();
  await app.enter('Search tasks', 'work');
  expect(app.checkbox(REPORT.title)).toBeChecked();
  await app.press(screen.getByRole('radio', { name: 'My list' }));
  expect(app.checkboxes(REPORT.title)).toEqual([]);
  await app.enter('Search tasks', ' file  THE report');
  expect(app.text(/and pick it/)).toBeNull();
  expect(disk.query('SELECT id FROM tasks')).toHaveLength(7);
});

test('with one real task, three chips and “Pick these” finish the check-in', async () => {
  await app.open({ draft: { step: 3 }, tasks: [{ title: 'Run round the park', done: true }] });
  await app.enter('Add task', FOUR[0]);
  await app.press(app.row('Pick these'));
  const chips = ['Run round the park', 'Clear one small surface', 'Read a few pages'];
  for (const chip of chips) await app.press(chip);
  await app.press('Finish');
  expect(disk.query('SELECT titleAtSelection AS title FROM focus_snapshots')).toEqual(
    [FOUR[0], ...chips].map((title) => ({ title })),
  );
});

test('a subtask’s row names its parent, also once that is renamed', async () => {
  disk.seed({ ...ON_STEP_3, tasks: [REPORT, { title: 'Reserve a room', listId: 'Work' }] });
  disk.exec(`UPDATE tasks SET parentExternalId = '${REPORT.title}' WHERE id = 'Reserve a room'`);
  await app.open();
  await app.press(`Options: ${REPORT.title}`);
  await app.press('Edit');
  await app.enter('Title', 'Present the report');
  expect(
    app.checkbox('Reserve a room, Google Tasks, Work, Part of Present the report'),
  ).toBeVisible();
});

test('“Pick these” goes in typed order and passes over what was put off, and Undo returns a pick to its own slot', async () => {
  await app.open({ draft: { step: 3 } });
  for (const title of SIX.slice(0, 5)) await app.enter('Add task', title);
  await app.press(`Options: ${SIX[1]}`);
  await app.press('Next week');
  await app.press(app.row('Pick these'));
  [SIX[0], SIX[2], SIX[3], SIX[4]].forEach((title, index) =>
    expect(app.button(`Slot ${index + 1}: ${title}. Clear`)).toBeVisible(),
  );

  await app.press(`Options: ${SIX[3]}`);
  await app.press('Already done');
  await app.press(app.row('Slot 1'));
  await app.press('Undo');
  expect(app.button(`Slot 3: ${SIX[3]}. Clear`)).toBeVisible();
});
