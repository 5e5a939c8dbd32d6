import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';

import { app, wait } from '@/test/app';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, LINES, SIX, TODAY } from '@/test/seed';

const ON_THE_LIST = { ...FINISHED_DAY, path: '/tasks' };
const TOMORROW_TOO = [...FINISHED_DAY.days, { date: '2027-03-11', focus: FOUR }];

async function returnOn(date) {
  jest.setSystemTime(Date.parse(`${date}T08:00Z`));
  await app.returnToApp();
}

const titles = (where) =>
  disk.query(`SELECT title FROM tasks WHERE ${where}`).map(({ title }) => title);

const deletedIds = () =>
  disk.query('SELECT id FROM tasks WHERE deleted ORDER BY id').map(({ id }) => id);

test('an untouched form ends with its day, and an edited one saves but changes no slot', async () => {
  await app.open({ ...ON_THE_LIST, days: TOMORROW_TOO });
  await app.press(app.row('Order ink'));
  await returnOn('2027-03-11');
  expect(app.heading('Edit task')).toBeNull();

  await app.press(app.row('Order ink'));
  await app.type('Title', 'Order black ink');
  await app.press('Move to Focus 4');
  await returnOn('2027-03-12');
  expect(app.field('Title')).toHaveDisplayValue('Order black ink');
  expect(app.text('A new day has started. You can still save this task.')).toBeOnTheScreen();
  expect(app.text('Move to Focus 4')).toBeNull();
  await app.press('Save');
  expect(titles("id = 'Order ink'")).toEqual(['Order black ink']);
});

test('edited lines outlive a kill, and stay readable but unsaved once their day has ended', async () => {
  await app.open(FINISHED_DAY);
  await app.press('Edit your lines');
  await app.type('Grateful 2', 'Snow at last');
  await app.killAndReopen();
  expect(app.field('Grateful 2')).toHaveDisplayValue('Snow at last');

  await returnOn('2027-03-12');
  expect(app.heading('Wednesday, March 10')).toBeOnTheScreen();
  expect(app.text(/^This day has ended/)).toBeOnTheScreen();
  expect(app.text('Snow at last')).toHaveProp('selectable', true);
  expect(app.text('Save')).toBeNull();
  await app.press('Close');
  await app.press('Discard');
  expect(app.text('Snow at last')).toBeNull();
  expect(disk.values.get('forms')).toBe('[]');
  expect(disk.query(`SELECT grateful2 FROM day_entries WHERE date = '${TODAY}'`)).toEqual([
    { grateful2: LINES.grateful2 },
  ]);
});

test('Retry checks and saves what the form holds now', async () => {
  await app.open(ON_THE_LIST);
  await app.press('New task');
  disk.beforeWrite = () => {
    throw new Error('disk full');
  };
  await app.type('Title', 'Book the ferry');
  expect(
    app.text(/will be lost if the app closes before you save \(disk full\)/),
  ).toBeOnTheScreen();
  await app.press('Save');
  disk.beforeWrite = () => {};
  await app.type('Title', ' ');
  await app.press('Retry');
  expect(app.text('Give the task a title.')).toBeOnTheScreen();
  await app.type('Title', 'Book the train');
  await app.press('Retry');
  expect(titles('id <> title')).toEqual(['Book the train']);
  expect(app.heading('New task')).toBeNull();
});

test('typed words outlast another sheet, and the deletion of their task', async () => {
  await app.open({ ...ON_THE_LIST, size: 'phone' });
  const menu = app.button('Menu');
  await app.press(app.row('Order ink'));
  await app.type('Notes', 'Black, two bottles');
  await app.press(menu);
  expect(app.heading('Edit task')).toBeNull();
  await app.press(screen.getByRole('link', { name: 'History' }));
  expect(app.field('Notes')).toHaveDisplayValue('Black, two bottles');

  disk.exec("UPDATE tasks SET deleted = 1 WHERE id = 'Order ink'");
  await app.press('Save');
  await app.press('Save as a new task');
  expect(titles("notes = 'Black, two bottles' AND NOT deleted")).toEqual(['Order ink']);
});

test('deleting a synced task names its subtasks, and Undo brings them all back', async () => {
  const family = ['Move house', 'Pack', 'Hire a van'];
  const remote = family.map((title) => ({ title, listId: 'Work', done: title === 'Pack' }));
  disk.seed({
    ...FINISHED_DAY,
    tasks: [...remote, ...SIX],
    lists: [{ id: 'Work', source: 'google' }],
  });
  disk.exec("UPDATE tasks SET parentExternalId = 'Move house' WHERE id IN ('Pack', 'Hire a van')");
  await app.open({ path: '/tasks' });
  await app.press(app.row('Move house'));
  await app.press('Delete');
  expect(
    app.text(
      '“Move house” will be deleted here and in Google Tasks, along with its 2 subtasks: “Hire a van”, “Pack” (done).',
    ),
  ).toBeOnTheScreen();
  await app.press('Delete task');
  expect(deletedIds()).toEqual([...family].sort());
  await app.press('Undo');
  expect(titles("listId = 'Work' AND NOT deleted").sort()).toEqual([...family].sort());
});

test('behind the gate, the form offers no slot, and only a synced task’s deletion asks first', async () => {
  await app.open({
    tasks: [{ title: 'Move house', listId: 'Work' }, ...SIX],
    lists: [{ id: 'Work', source: 'google' }],
    draft: { step: 3 },
  });
  const choose = async (title, option) => {
    await app.press(`Options: ${title}`);
    await app.press(option);
  };
  await choose('Order ink', 'Edit');
  expect(app.heading('Edit task')).toBeOnTheScreen();
  expect(app.text('Move to Focus 4')).toBeNull();
  await app.press('Close');

  await choose('Order ink', 'Delete');
  expect(app.button('Undo')).toBeOnTheScreen();
  await choose('Move house', 'Delete');
  expect(app.text('“Move house” will be deleted here and in Google Tasks.')).toBeOnTheScreen();
  expect(deletedIds()).toEqual(['Order ink']);
});

test('a new task’s title takes the focus, and a screen reader can leave the sheet', async () => {
  await app.open(ON_THE_LIST);
  await app.press('New task');
  const { focus } = TextInput.prototype;
  focus.mockClear();
  act(() => screen.UNSAFE_getByType(Modal).props.onShow());
  await wait(200);
  const waitsForWindow = Platform.OS === 'android';
  expect(app.field('Title')).toHaveProp('autoFocus', !waitsForWindow);
  expect(focus).toHaveBeenCalledTimes(waitsForWindow ? 1 : 0);

  expect(screen.queryByLabelText(/bottom sheet/i)).toBeNull();
  fireEvent(app.field('Title'), 'accessibilityEscape');
  await wait();
  expect(app.heading('New task')).toBeNull();
});

test('a form that is edited while a swipe carries it away rises again, to ask', async () => {
  await app.open(ON_THE_LIST);
  await app.press(app.row('Order ink'));
  await app.type('Title', 'Order inks');
  const frame = screen.UNSAFE_getByType(BottomSheet.type).props;
  act(() => {
    frame.onAnimate(0, -1);
    frame.onClose();
  });
  const snapToIndex = jest.spyOn(frame.ref.current, 'snapToIndex');
  await wait(100);
  expect(app.button('Keep editing')).toBeOnTheScreen();
  expect(snapToIndex).toHaveBeenCalledWith(0);
});
