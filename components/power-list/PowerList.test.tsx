import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { AccessibilityInfo } from 'react-native';

import { app, wait } from '@/test/app';
import { device } from '@/test/device';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, LINES, SIX, TODAY } from '@/test/seed';

const ON_STEP_3 = { tasks: SIX, draft: { step: 3 } };

test.each(['tablet', 'phone'])('acceptance 1: the first check-in, on a %s', async (size) => {
  await app.open({ size });
  for (let panel = 0; panel < 3; panel++) await app.press('Next');
  await app.writeLines();
  expect(app.text('Add 4 more tasks, then pick four.')).toBeVisible();
  for (const title of FOUR) await app.enter('Add task', title);
  expect(app.checkbox(FOUR[0])).not.toBeChecked();
  await app.pick();
  await app.press('Finish');

  await app.killAndReopen({ size });
  expect(app.heading('Today')).toBeVisible();
  for (const title of FOUR) expect(app.checkbox(title)).toBeVisible();
  for (const line of Object.values(LINES)) expect(app.text(line)).toBeVisible();
  await app.goTo('History');
  expect(app.button('Wednesday, March 10, Done')).toBeVisible();
});

test('acceptance 2: a new day closes the gate', async () => {
  await app.open(FINISHED_DAY);
  expect(app.heading('Today')).toBeVisible();
  jest.setSystemTime(Date.parse('2027-03-11T07:30Z'));
  await app.killAndReopen({ path: '/today' });
  expect(app.field('Grateful 1')).toHaveDisplayValue('');
  expect(app.heading('Today')).toBeNull();
  expect(disk.query('SELECT date, status FROM day_entries')).toEqual([
    { date: TODAY, status: 'complete' },
    { date: '2027-03-11', status: 'draft' },
  ]);
});

test('acceptance 3: white space is no answer', async () => {
  await app.open({ draft: {} });
  expect(app.button('Next')).toBeEnabled();
  await app.type('Grateful 2', '   ');
  expect(app.button('Next')).toBeDisabled();
  expect(app.text('Add one more to continue.')).toBeVisible();
});

test('acceptance 4: exactly four', async () => {
  await app.open(ON_STEP_3);
  await app.pick(SIX.slice(0, 5));
  expect(app.checkbox(SIX[4])).not.toBeChecked();
  expect(app.text('You have four. Deselect one first.')).toBeVisible();
  await app.pick([SIX[1], SIX[4]]);
  expect(app.button(`Slot 2: ${SIX[4]}. Clear`)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`Slot 2: ${SIX[4]}`);
});

test('only Profile is within reach, and it leads back to the same step', async () => {
  await app.open({ draft: { step: 2 } });
  for (const path of ['/today', '/tasks', '/calendar', '/history', '/welcome', '/nowhere']) {
    await app.killAndReopen({ path });
    expect(app.field('Daily excitement')).toBeVisible();
  }
  await app.press('Profile');
  expect(screen.queryByLabelText('Daily excitement')).toBeNull();
  expect(screen.queryByRole('link')).toBeNull();
  await app.press('Back');
  expect(app.field('Daily excitement')).toHaveDisplayValue(LINES.excitement);
});

test('Welcome is over on leaving it for the Power List, and not for Profile', async () => {
  await app.open();
  await app.press('Next');
  await app.press('Link sources');
  await app.press('Back');
  expect(app.heading('Keep one master list')).toBeVisible();
  await app.killAndReopen();
  await app.press('Skip');
  await app.killAndReopen();
  expect(app.field('Grateful 1')).toBeVisible();
});

test('midnight closes the gate, and an open form can be saved but moves nothing', async () => {
  jest.setSystemTime(Date.parse(`${TODAY}T23:59:30Z`));
  await app.open(FINISHED_DAY);
  await app.press(app.row('Order ink'));
  await app.type('Title', 'Order black ink');
  await wait(31_000);
  expect(app.text('Move to Focus 4')).toBeNull();
  await app.press('Save');
  expect(app.text('A new day has started. Yesterday is saved.')).toBeVisible();
  expect(app.heading('Today')).toBeNull();
  expect(disk.query("SELECT title FROM tasks WHERE id = 'Order ink'")).toEqual([
    { title: 'Order black ink' },
  ]);
});

test('the gate follows the zone that the system reports, both ways', async () => {
  jest.setSystemTime(Date.parse(`${TODAY}T20:00Z`));
  await app.open(FINISHED_DAY);
  device.zone = 'Asia/Tokyo';
  await app.returnToApp();
  expect(app.text('Thursday, March 11')).toBeVisible();
  expect(app.text(/Good morning/)).toBeVisible();
  device.zone = 'America/New_York';
  await app.returnToApp();
  expect(app.heading('Today')).toBeVisible();
});

test('long text stays with a counter, and only a huge paste is refused', async () => {
  await app.open({ draft: {} });
  await app.type('Grateful 1', '👩‍👩‍👧'.repeat(200));
  expect(app.text('200 / 200')).toBeVisible();
  expect(app.button('Next')).toBeEnabled();
  await app.type('Grateful 1', 'a'.repeat(203));
  expect(app.text('Grateful 1 is 3 characters over the limit of 200.')).toBeVisible();
  expect(app.button('Next')).toBeDisabled();
  await app.type('Grateful 1', 'b'.repeat(20_001));
  expect(app.text(/too much text to paste/)).toBeVisible();
  expect(app.field('Grateful 1')).toHaveDisplayValue('a'.repeat(203));
});

test('text is cleaned on save, and can be corrected after Finish', async () => {
  await app.open({ tasks: SIX, draft: { grateful1: '  tea \n and toast ' } });
  expect(app.field('Grateful 1').props.value).toBe('  tea \n and toast ');
  await app.enter('Grateful 3');
  await app.enter('Daily excitement');
  await app.pick();
  await app.enter('Search tasks');
  await app.press('Edit your lines');
  expect(app.field('Grateful 1').props.value).toBe('tea and toast');
  await app.type('Grateful 2', ' ');
  expect(app.button('Save')).toBeDisabled();
  await app.type('Grateful 2', ' The skylight ');
  await app.press('Save');
  expect(disk.query('SELECT status, grateful2 FROM day_entries')).toEqual([
    { status: 'complete', grateful2: 'The skylight' },
  ]);
});

test('Back and a kill keep the step, the words, the picks and a half-typed task', async () => {
  await app.open({ tasks: SIX });
  await app.writeLines();
  await app.pick([SIX[5], SIX[0]]);
  await app.type('Add task', 'Buy st');
  await app.press('Back');
  await app.killAndReopen();
  expect(app.field('Daily excitement')).toHaveDisplayValue(LINES.excitement);
  await app.press('Next');
  expect(app.button(`Slot 1: ${SIX[5]}. Clear`)).toBeVisible();
  expect(app.field('Add task')).toHaveDisplayValue('Buy st');
});

test('a failed write keeps the input, says so and offers Retry', async () => {
  await app.open({ tasks: SIX });
  disk.beforeWrite = () => {
    throw new Error('The disk is full');
  };
  await app.writeLines();
  expect(app.text(/could not be saved \(The disk is full\)/)).toBeVisible();
  await app.enter('Add task', 'Free some space');
  expect(app.field('Add task')).toHaveDisplayValue('Free some space');
  await app.pick();
  await app.press('Finish');
  expect(app.text(/The check-in could not be saved/)).toBeVisible();

  disk.beforeWrite = () => {};
  await app.press('Retry');
  expect(app.text(LINES.grateful1)).toBeVisible();
  expect(app.row('Free some space')).toBeVisible();
});

test('data from a newer version gives a message, and is left alone', async () => {
  disk.seed(FINISHED_DAY);
  disk.exec('PRAGMA user_version = 99');
  await app.open();
  expect(app.text(/saved by a newer version.*Nothing has been changed/)).toBeVisible();
  disk.exec('PRAGMA user_version = 3');
  await app.press('Retry');
  await wait();
  expect(app.checkbox(FOUR[0])).toBeVisible();
});

test('a double tap on Add or Finish acts once', async () => {
  await app.open(ON_STEP_3);
  const doubleTap = async (name) => {
    const button = app.button(name);
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await wait();
  };
  await app.type('Add task', 'Only once');
  await doubleTap('Add');
  await app.pick();
  await doubleTap('Finish');
  expect(disk.query("SELECT id FROM tasks WHERE title = 'Only once'")).toHaveLength(1);
  expect(disk.query('SELECT slot FROM focus_snapshots')).toHaveLength(4);
  expect(app.heading('Today')).toBeVisible();
});

test('a pick that is deleted, or hidden with its list, is dropped by name', async () => {
  const tasks = [...SIX, { title: 'From work', listId: 'Work' }];
  await app.open({ ...ON_STEP_3, tasks, lists: [{ id: 'Work', source: 'google' }] });
  await app.pick(['From work', FOUR[0]]);
  await app.press(`Options: ${FOUR[0]}`);
  await app.press('Delete');
  expect(app.text(`“${FOUR[0]}” is no longer open, so its slot is free again.`)).toBeVisible();

  await app.press('Profile');
  await app.press(screen.getByRole('switch', { name: 'Work' }));
  await app.press('Back');
  expect(app.text(/“From work” is no longer open/)).toBeVisible();
  expect(app.button('Slot 1: empty')).toBeDisabled();
});

test('a pasted list becomes tasks on top, with Undo', async () => {
  await app.open(ON_STEP_3);
  await app.type('Add task', '- Buy milk\r\n\r\n• Ring Mum\n');
  const titles = () => screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
  expect(titles().slice(0, 2)).toEqual(['Buy milk, Local', 'Ring Mum, Local']);
  await app.press(app.text('Undo'));
  expect(titles()).toHaveLength(SIX.length);

  await app.type('Add task', 'line\n'.repeat(5001));
  expect(app.text('That list has 5,001 lines. Paste at most 5,000 at a time.')).toBeVisible();
  expect(titles()).toHaveLength(SIX.length);
});

test('the cap limits the rows, and search still finds every task', async () => {
  const tasks = [...Array.from({ length: 2100 }, (_, index) => `Chore ${index}`), 'The last one'];
  await app.open({ ...ON_STEP_3, tasks });
  expect(app.text('Showing 2,000 of 2,101')).toBeVisible();
  await app.enter('Search tasks', 'last');
  expect(app.button('Slot 1: The last one. Clear')).toBeVisible();
  expect(app.field('Search tasks')).toHaveDisplayValue('');
});
