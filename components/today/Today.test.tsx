import { fireEvent, screen } from '@testing-library/react-native';

import * as wording from '@/planner/tasks/wording';
import { app, wait } from '@/test/app';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, SIX, TODAY } from '@/test/seed';

const slots = () =>
  disk.query('SELECT taskId FROM focus_snapshots ORDER BY slot').map(({ taskId }) => taskId);

const ALL_DONE = /All four are done/;

test('the quiet note needs four existing, done tasks', async () => {
  await app.open(FINISHED_DAY);
  await app.pick(FOUR.slice(0, 3));
  expect(app.text(ALL_DONE)).toBeNull();
  await app.pick([FOUR[3]]);
  expect(app.text(ALL_DONE)).toBeVisible();

  fireEvent(app.checkbox(FOUR[1]), 'longPress');
  await wait();
  await app.press('Delete');
  await app.press('Delete task');
  expect(app.text(ALL_DONE)).toBeNull();
  expect(app.text('Task removed')).toBeVisible();
});

test('a removed task’s slot takes a replacement, found or new', async () => {
  disk.seed(FINISHED_DAY);
  disk.exec(`UPDATE tasks SET deleted = 1 WHERE id IN ('${FOUR[0]}', '${FOUR[2]}')`);
  await app.open();
  await app.press(screen.getAllByRole('button', { name: 'Pick replacement' })[1]);
  await app.enter('Search tasks', 'ink');
  await app.press('Pick replacement');
  await app.enter('Search tasks', 'Fly a kite');
  expect(disk.query('SELECT titleAtSelection AS title FROM focus_snapshots')).toEqual(
    ['Fly a kite', FOUR[1], 'Order ink', FOUR[3]].map((title) => ({ title })),
  );
});

test('a tick that cannot be saved goes back, and Retry saves it', async () => {
  await app.open(FINISHED_DAY);
  disk.beforeWrite = () => {
    throw new Error('The disk is full');
  };
  await app.pick([FOUR[0]]);
  expect(app.checkbox(FOUR[0])).not.toBeChecked();
  disk.beforeWrite = () => {};
  await app.press(app.text('Retry'));
  expect(app.checkbox(FOUR[0])).toBeChecked();
});

test('a tick draws no other card or row again', async () => {
  await app.open(FINISHED_DAY);
  await wait();
  expect(app.row('Order ink')).toBeVisible();
  const drawn = jest.spyOn(wording, 'taskWords');
  await app.pick([FOUR[1]]);
  await wait(1000);
  expect(new Set(drawn.mock.calls.map(([task]) => task.id))).toEqual(new Set([FOUR[1]]));
  drawn.mockRestore();
});

test('a card moves without a drag, and its Swap takes two taps and can be undone', async () => {
  await app.open({ ...FINISHED_DAY, size: 'phone' });
  await app.press('Arrange your Focus 4');
  await app.press(`Move ${FOUR[3]}`);
  await app.press(app.row('To position 1'));
  const reordered = [FOUR[3], ...FOUR.slice(0, 3)];
  expect(slots()).toEqual(reordered);

  await app.press('Close');
  await app.press(`Swap ${FOUR[3]}`);
  await app.type('Search tasks', 'ink');
  await app.press(app.checkbox('Order ink'));
  expect(slots()).toEqual(['Order ink', ...FOUR.slice(0, 3)]);
  await app.press(app.text('Undo'));
  expect(slots()).toEqual(reordered);
});

test('the list leads with what is due today, and a gratitude comes back until it is switched off', async () => {
  const lines = { grateful1: 'Then 1', grateful2: 'Then 2', grateful3: 'Then 3', excitement: 'x' };
  await app.open({
    tasks: [...SIX, { title: 'Pay the rent', due: TODAY }],
    days: [
      ...FINISHED_DAY.days,
      { date: '2027-03-03', lines, focus: FOUR },
      { date: '2027-02-10', lines: { ...lines, grateful2: '' } },
    ],
  });
  await wait();
  const rows = screen.getAllByRole('checkbox', { name: /^Done: / });
  expect(rows[0]).toHaveAccessibleName('Done: Pay the rent');
  expect(screen.getAllByText(/^Then \d/)).toHaveLength(1);
  expect(app.text('On Mar 3 you were grateful for')).toBeVisible();

  await app.goTo('Profile');
  await app.press(screen.getByRole('switch', { name: /gratitude/i }));
  await app.goTo('Today');
  expect(app.text(/^Then \d/)).toBeNull();
});

test('History shows each day as it ended', async () => {
  const unfinished = { grateful1: 'Half a thought', grateful2: '', grateful3: '', excitement: '' };
  await app.open({
    ...FINISHED_DAY,
    days: [...FINISHED_DAY.days, { date: '2027-03-05', lines: unfinished }],
  });
  await app.pick([FOUR[0]]);
  await app.press(`Edit ${FOUR[1]}`);
  await app.enter('Title', 'Send the late invoice');
  expect(app.checkbox('Send the late invoice')).toBeVisible();

  jest.setSystemTime(Date.parse('2027-03-13T08:00Z'));
  await app.returnToApp();
  await app.writeLines();
  await app.pick([FOUR[2], FOUR[3], 'Mend the gate', 'Order ink']);
  await app.press('Finish');
  await app.pick([FOUR[2]]);
  await app.goTo('History');
  expect(app.text('11–12')).toBeVisible();
  expect(app.text('6–9')).toBeVisible();
  expect(disk.query('SELECT date FROM day_entries')).toHaveLength(3);

  await app.press('Wednesday, March 10, Done');
  expect(app.text(FOUR[1])).toBeOnTheScreen();
  expect(screen.getAllByText('Completed')).toHaveLength(1);
  expect(screen.getAllByText('Left open')).toHaveLength(3);
  await app.press('Close');
  await app.press('Friday, March 5, No check-in');
  expect(app.text('Half a thought')).toBeOnTheScreen();
});

test('the timeline and the calendar show an event across midnight on both days', async () => {
  const night = { title: 'Night train', start: `${TODAY}T22:00Z`, end: '2027-03-11T06:00Z' };
  await app.open({ ...FINISHED_DAY, events: [{ ...night, location: 'Platform 9' }] });
  await app.press(app.row('Night train'));
  for (const fact of ['Platform 9', 'Personal', /Thursday, March 11, 6:00\sAM/]) {
    expect(app.text(fact)).toBeOnTheScreen();
  }
  await app.press('Close');

  await app.goTo('Calendar');
  expect(app.text(/Updated 5:00\sAM/)).toBeVisible();
  await app.press(screen.getByRole('radio', { name: 'Week' }));
  expect(screen.getAllByRole('button', { name: /^Night train/ })).toHaveLength(2);
  await app.press('Previous week');
  expect(screen.getAllByText('Not loaded')).toHaveLength(2);
});

test('“Tomorrow” in the evening takes a task off Today, and has it first thing in the morning', async () => {
  await app.open(FINISHED_DAY);
  await app.press(app.row('Order ink'));
  await app.press(screen.getAllByRole('button', { name: 'Tomorrow' }).at(-1));
  expect(app.checkboxes('Done: Order ink')).toEqual([]);
  await app.enter('Add task', 'Email the landlord');

  jest.setSystemTime(Date.parse('2027-03-11T07:00Z'));
  await app.returnToApp();
  await app.writeLines();
  expect(app.text('New since yesterday')).toBeVisible();
  await app.press('Pick these: For today');
  expect(app.button('Slot 1: Order ink. Clear')).toBeVisible();
});
