import { screen } from '@testing-library/react-native';

import { app, wait } from '@/test/app';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, MORNING, SIX } from '@/test/seed';
import { List } from '@/ui/List';

const ON_THE_LIST = { ...FINISHED_DAY, path: '/tasks' };

test.each(['tablet', 'phone'])('acceptance 5: Move to Focus 4, on a %s', async (size) => {
  await app.open({ ...ON_THE_LIST, size });
  await app.press(app.row('Order ink'));
  await app.press('Move to Focus 4');
  await app.press(app.row('Slot 2'));
  await app.goTo('Today');
  const cards = screen.getAllByRole('checkbox', { name: /, Local$/ });
  expect(cards[1]).toHaveAccessibleName(/^Order ink/);
  expect(app.checkboxes(FOUR[1])).toEqual([]);
  expect(app.row(FOUR[1])).toBeVisible();
});

test('a focus task has a badge, and neither it nor a done task can be moved', async () => {
  await app.open(ON_THE_LIST);
  await app.press(`${FOUR[0]}, Local, Focus 4`);
  expect(app.button('Move to Focus 4')).toBeDisabled();
  await app.press('Close');

  await app.press(app.checkbox('Done: Order ink'));
  await app.press(screen.getByRole('radio', { name: 'Done' }));
  await app.press(app.row('Order ink'));
  expect(app.button('Move to Focus 4')).toBeDisabled();
  await app.press('Close');
  await app.press(app.checkbox('Done: Order ink'));
  expect(app.checkbox('Done: Order ink')).not.toBeChecked();

  await app.goTo('Today');
  expect(app.checkboxes(`Done: ${FOUR[0]}`)).toEqual([]);
});

test('search reaches a task past the 2,000 that are shown', async () => {
  const chores = Array.from({ length: 2000 }, (_, index) => `Chore ${index}`);
  await app.open({ ...ON_THE_LIST, tasks: [...SIX, ...chores, 'Tune the piano'] });
  expect(app.text('Showing 2,000 of 2,007')).toBeVisible();
  await app.type('Search tasks', 'piano');
  expect(app.row('Tune the piano')).toBeVisible();
  expect(app.text(/^Showing/)).toBeNull();
  await app.press(screen.getByRole('radio', { name: 'Done' }));
  expect(app.text('No done task matches')).toBeVisible();
});

test('Done shows the latest first, and a reopened task keeps its place until the filter changes', async () => {
  const hoursAgo = { Old: 900, Early: 2, Yesterday: 20, Late: 1 };
  const tasks = Object.keys(hoursAgo).map((title) => ({ title, done: true }));
  disk.seed({ ...FINISHED_DAY, tasks: [...SIX, ...tasks] });
  for (const [id, hours] of Object.entries(hoursAgo)) {
    disk.exec(`UPDATE tasks SET doneAt = ${MORNING - hours * 3_600_000} WHERE id = '${id}'`);
  }
  await app.open({ path: '/tasks' });
  await app.press(screen.getByRole('radio', { name: 'Done' }));
  const shown = () =>
    screen.UNSAFE_getByType(List).props.data.flatMap(({ task }) => task?.id ?? []);
  expect(shown()).toEqual(['Late', 'Early', 'Yesterday', 'Old']);
  await app.press(app.checkbox('Done: Early'));
  await wait(60_000);
  expect(shown()).toEqual(['Late', 'Early', 'Yesterday', 'Old']);
  for (const name of ['Open', 'Done']) await app.press(screen.getByRole('radio', { name }));
  expect(shown()).toEqual(['Late', 'Yesterday', 'Old']);
});

test('an empty or overlong title gets a message, and the form keeps its text', async () => {
  await app.open(ON_THE_LIST);
  await app.press('New task');
  await app.type('Notes', 'Two\nlines ');
  await app.press('Save');
  expect(app.text('Give the task a title.')).toBeOnTheScreen();
  await app.type('Title', 'x'.repeat(501));
  expect(app.text('The title is 1 character over the limit of 500.')).toBeOnTheScreen();
  expect(app.button('Save')).toBeDisabled();

  await app.press('Close');
  await app.press('Keep editing');
  await app.type('Title', ' Book the ferry\n');
  await app.press('Set a due date');
  await app.pickInstant('Due date', '2027-04-01T12:00Z');
  await app.press('Save');
  expect(app.button('Book the ferry, Local, Due Apr 1')).toBeVisible();
  expect(disk.query("SELECT notes FROM tasks WHERE title = 'Book the ferry'")).toEqual([
    { notes: 'Two\nlines' },
  ]);

  await app.press(app.row('Book the ferry'));
  await app.press('Clear due date');
  await app.press('Save');
  expect(app.button('Book the ferry, Local')).toBeVisible();
});

test('a synced task keeps its odd title, and deleting it names its source', async () => {
  const long = `Long ${'x'.repeat(700)}`;
  const remote = [long, ''].map((title, index) => ({ id: `g${index}`, title, listId: 'Work' }));
  await app.open({
    ...ON_THE_LIST,
    tasks: [...SIX, ...remote],
    lists: [{ id: 'Work', source: 'google' }],
  });
  await app.press(app.row('Long x'));
  await app.type('Notes', 'A note');
  await app.press('Save');
  expect(disk.query("SELECT title, changedFields FROM tasks WHERE id = 'g0'")).toEqual([
    { title: long, changedFields: '["notes"]' },
  ]);

  await app.press(app.row('Untitled'));
  await app.press('Delete');
  expect(app.text('“Untitled” will be deleted here and in Google Tasks.')).toBeOnTheScreen();
});

test('a local task can change lists, and keeps its id and slot', async () => {
  await app.open({ ...ON_THE_LIST, lists: [{ id: 'Work', source: 'google' }] });
  await app.press(app.row(FOUR[0]));
  await app.press(screen.getAllByRole('radio', { name: 'Work · Google Tasks' }).at(-1));
  await app.press('Save');
  expect(app.button(`${FOUR[0]}, Google Tasks, Work, Focus 4`)).toBeVisible();
  expect(disk.query("SELECT id FROM tasks WHERE pendingSync = 'create'")).toEqual([
    { id: FOUR[0] },
  ]);
});

test('a list is made in the form, takes a paste, and is renamed and deleted, with Undo', async () => {
  await app.open(ON_THE_LIST);
  await app.press('New task');
  await app.type('Title', 'Post the letter');
  await app.press('New list');
  await app.type('List name', 'Erands');
  await app.press('Save');
  await app.press('New task');
  expect(screen.getByRole('radio', { name: 'Erands', checked: true })).toBeOnTheScreen();
  await app.press('Close');

  await app.press(screen.getByRole('radio', { name: 'Erands' }));
  await app.type('Add task', '- Milk\n- Stamps');
  await app.press('Rename list');
  await app.enter('List name', 'my list');
  expect(app.text('You already have a list called “My list”.')).toBeOnTheScreen();
  await app.enter('List name', 'Errands');
  expect(screen.getAllByRole('button', { name: /, Local, Errands$/ })).toHaveLength(3);

  await app.press('Delete list');
  expect(app.button('Milk, Local')).toBeVisible();
  await app.press('Undo');
  expect(app.button('Milk, Local, Errands')).toBeVisible();
});

test('a repeat is set in the form, and the text of “Add task” outlives a kill', async () => {
  await app.open(ON_THE_LIST);
  await app.press(app.row('Order ink'));
  await app.press(screen.getByRole('radio', { name: 'Every week' }));
  await app.press(app.checkbox('Saturday'));
  await app.press('Save');
  await app.press(app.checkbox('Done: Order ink'));
  expect(app.text('“Order ink” is done. Next: Saturday.')).toBeVisible();
  await app.type('Add task', 'Buy st');
  await app.killAndReopen({ path: '/tasks' });
  expect(app.button('Order ink, Local, Every Wed, Sat, Back Saturday')).toBeVisible();
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
});

test('a list pasted as a new task’s title becomes tasks, each with the form’s date', async () => {
  await app.open(ON_THE_LIST);
  await app.press('New task');
  await app.type('Title', '- Milk\n- Stamps\n- Batteries');
  await app.press('Due tomorrow');
  await app.press('Save');
  expect(
    disk.query("SELECT title FROM tasks WHERE due = '2027-03-11' ORDER BY position DESC"),
  ).toEqual(['Milk', 'Stamps', 'Batteries'].map((title) => ({ title })));
});
