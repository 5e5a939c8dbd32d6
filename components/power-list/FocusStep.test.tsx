import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { addDays } from '@/planner/day/day';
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
    [['Tomorrow'], '“File the report” waits until tomorrow.', { due: '2027-03-11' }],
    [['Next week'], '“File the report” waits until Mar 17.', { due: '2027-03-17' }],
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

const picks = () =>
  screen
    .getAllByRole('button', { name: /^Slot \d/ })
    .map(({ props }) => props.accessibilityLabel.replace(/^Slot \d: |\. Clear$/g, ''));
const titlesWhere = (where) =>
  disk.query(`SELECT title FROM tasks WHERE NOT deleted AND ${where}`).map(({ title }) => title);

async function choose(title, ...buttons) {
  for (const name of [`Options: ${title}`, ...buttons]) await app.press(name);
}

test('Undo goes back through every change, also after a rotation, and a task deleted from its form gets its slot again', async () => {
  await app.open(ON_STEP_3);
  await app.pick(FOUR.slice(0, 2));
  await choose(SIX[5], 'Delete');
  await wait(11_000);
  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));
  await choose(FOUR[1], 'Edit', 'Delete', 'Delete task');
  await app.press('Undo');
  expect(picks()).toEqual([FOUR[0], FOUR[1], 'empty', 'empty']);
  expect(app.text(/no longer open/)).toBeNull();
  await app.press('Undo');
  expect(app.checkbox(SIX[5])).toBeVisible();
  expect(app.text('Undo')).toBeNull();
});

test('“Pick these” takes the four that stand under it, and not an earlier paste', async () => {
  await app.open({ draft: { step: 3 } });
  await app.type(
    'Add task',
    Array.from({ length: 30 }, (_, index) => `Pasted ${index}`).join('\n'),
  );
  for (const title of FOUR) await app.enter('Add task', title);
  await app.press(app.row('Pick these'));
  expect(picks()).toEqual(FOUR);
});

test('before a late day’s start, “today” and “tomorrow” speak of the planner’s day', async () => {
  jest.setSystemTime(Date.parse('2027-03-11T00:30Z'));
  await app.open({ ...ON_STEP_3, settings: { dayStartHour: 4 } });
  expect(app.checkbox(REPORT.title)).toHaveAccessibleName(/Due today$/);
  await choose(REPORT.title, 'Tomorrow');
  await app.press(app.row('Later'));
  expect(app.checkbox(REPORT.title)).toHaveAccessibleName(/Due tomorrow$/);
});

test('a task that is put off waits under Later through a restart, and a pick brings it back', async () => {
  await app.open(ON_STEP_3);
  await choose(SIX[4], 'Someday');
  await choose(SIX[5], 'Another day');
  await app.pickInstant('Put off until', '2027-04-01T12:00Z');
  await app.press('Put off');
  await app.killAndReopen();
  expect([...app.checkboxes(SIX[4]), ...app.checkboxes(SIX[5])]).toEqual([]);
  await app.enter('Search tasks', SIX[4]);
  expect(app.checkbox(SIX[4])).toBeChecked();
  await app.press(app.row('Later'));
  expect(app.checkbox(`${SIX[5]}, Local, Back Apr 1`)).toBeVisible();
});

test('going through the overdue takes one tap each, with Undo, and the rest go together', async () => {
  const late = Array.from({ length: 18 }, (_, index) => ({
    title: `Late ${index}.`,
    due: addDays(TODAY, -1 - index),
  }));
  await app.open({ draft: { step: 3 }, tasks: late, size: 'phone' });
  await choose('Late 1.', 'Next week');
  await app.press('Go through them: Overdue');
  for (const name of ['Pick it', 'Leave it', 'Already done', 'Delete', 'Undo'])
    await app.press(name);
  expect(app.heading('Late 4.')).toBeVisible();
  for (const name of ['Tomorrow', 'Put all off']) await app.press(name);
  await app.press(screen.getAllByRole('button', { name: 'Someday' }).at(-1));
  expect(app.text('13 tasks wait under Later.')).toBeVisible();
  expect(titlesWhere('putOff IS NULL AND NOT done')).toEqual(['Late 2.', 'Late 0.']);
  expect(picks()[0]).toBe('Late 0.');
});

test('a task noted on step 1 is kept like a draft, shows nowhere, and is just added on step 3', async () => {
  await app.open({ tasks: SIX });
  await app.press('Note a task');
  await app.type('Add task', 'Buy stamps');
  await app.killAndReopen();
  await app.enter('Add task');
  expect([app.text(/Buy stamps/), app.heading('Today')]).toEqual([null, null]);
  await app.writeLines();
  await app.press('Pick these: Just added');
  expect(picks()[0]).toBe('Buy stamps');
});

test('a task goes to the chosen list, and its words become a date or a repeat only by a tap', async () => {
  await app.open(ON_STEP_3);
  await app.enter('Add task', 'Ring Ann tomorrow');
  await app.type('Add task', 'Bins out every Wednesday');
  await app.press(app.row('Repeat'));
  await app.press(screen.getByRole('radio', { name: /^Work/ }));
  expect(app.field('Add task').props.placeholder).toMatch('Add to Work');
  await app.type('Add task', 'Stand-up every day');
  expect(screen.queryByRole('button', { name: /^Repeat/ })).toBeNull();
  await app.type('Add task', 'Return parcel tomorrow');
  await app.press(app.row('Due tomorrow'));
  for (const name of [
    'Ring Ann tomorrow, Local',
    'Bins out, Local, Every Wednesday',
    'Return parcel, Google Tasks, Work, Due tomorrow',
  ]) {
    expect(screen.getByRole('checkbox', { name })).toBeVisible();
  }
  expect(titlesWhere("pendingSync = 'create'")).toEqual(['Return parcel']);
});

test('search finds a finished task, and offers to do it again', async () => {
  await app.open({
    ...ON_STEP_3,
    tasks: [...SIX, { title: 'Descale the kettle', notes: 'Vinegar', done: true }],
  });
  await app.type('Search tasks', 'kettle');
  await app.press('Do again: Descale the kettle');
  expect(picks()[0]).toBe('Descale the kettle');
  expect(disk.query("SELECT done FROM tasks WHERE notes = 'Vinegar'")).toEqual([
    { done: 1 },
    { done: 0 },
  ]);
});
