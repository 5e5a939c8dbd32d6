import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@/planner/day/day';
import { app } from '@/test/app';
import { device } from '@/test/device';
import { FOUR, LINES, SIX, TODAY } from '@/test/seed';

const outcomes = () =>
  screen
    .getAllByText(/^(Completed|Removed|Still open|Left open)$/)
    .map(({ props }) => props.children);

const daysBack = (count) =>
  Array.from({ length: count }, (_, ago) => ({ date: addDays(TODAY, -ago), focus: FOUR }));

test('History tells today as it stands, and an earlier day as it ended', async () => {
  const earlier = { ...LINES, grateful1: 'The first crocus' };
  await app.open({
    tasks: SIX,
    days: [
      { date: TODAY, focus: FOUR },
      { date: '2027-03-07', focus: FOUR, done: [FOUR[3]], lines: earlier },
    ],
  });
  await app.pick([FOUR[0], FOUR[1]]);
  await app.press(`Edit ${FOUR[2]}`);
  await app.press('Delete');
  await app.press('Delete task');
  await app.goTo('Master list');
  await app.press(app.row('Order ink'));
  await app.press('Move to Focus 4');
  expect(app.text(/A finished one stays in today’s record/)).toBeOnTheScreen();
  await app.press(app.row('Slot 1'));

  await app.goTo('History');
  expect(app.heading('March 2027')).toBeVisible();
  expect(screen.getByLabelText('Mar 8 – Mar 9, No check-in')).toHaveTextContent(/^8–9/);
  for (const line of Object.values(earlier)) {
    expect(app.button('Sunday, March 7, Done')).toHaveTextContent(line, { exact: false });
  }

  await app.press('Wednesday, March 10, Done');
  expect(outcomes()).toEqual(['Still open', 'Completed', 'Removed', 'Still open', 'Completed']);
  expect(app.heading('Also finished')).toBeOnTheScreen();
  expect(app.text(FOUR[0])).toBeOnTheScreen();
  expect(app.button('Next')).toBeDisabled();

  await app.press('Previous');
  expect(app.heading('Sunday, March 7')).toBeOnTheScreen();
  expect(outcomes()).toEqual(['Left open', 'Left open', 'Left open', 'Completed']);
  expect(app.button('Previous')).toBeDisabled();
  await app.press('Next');
  expect(app.heading('Wednesday, March 10')).toBeOnTheScreen();
});

test('after travel back to a date, Today and History agree about a tick', async () => {
  const days = ['2027-03-09', TODAY].map((date) => ({ date, focus: FOUR }));
  await app.open({ tasks: SIX, days });
  await app.pick([FOUR[0]]);
  device.zone = 'Pacific/Honolulu';
  await app.returnToApp();
  expect(app.checkbox(FOUR[0])).toBeChecked();
  await app.goTo('History');
  await app.press('Tuesday, March 9, Done');
  expect(outcomes()).toEqual(['Completed', 'Still open', 'Still open', 'Still open']);
});

test('a search and “Go to month” both reach a day long past', async () => {
  const old = { date: '2025-06-14', focus: SIX.slice(2) };
  await app.open({ tasks: SIX, days: [...daysBack(40), old], path: '/history' });
  await app.type('Search your days', 'zebra');
  expect(app.text('No day matches')).toBeVisible();
  await app.type('Search your days', 'gate');
  await app.press('Saturday, June 14, 2025, Done, Mend the gate');
  expect(app.heading('Saturday, June 14, 2025')).toBeOnTheScreen();
  await app.press('Close');

  await app.press('Go to month');
  await app.press(screen.getByRole('radio', { name: '2025' }));
  await app.press('June 2025');
  expect(app.button('Saturday, June 14, 2025, Done')).toBeVisible();
  await app.press('Back to today');
  expect(app.button('Wednesday, March 10, Done')).toBeVisible();
});

test('ten taps on Previous move ten days, though none of them has been read yet', async () => {
  await app.open({ tasks: SIX, days: daysBack(14), path: '/history' });
  await app.press('Wednesday, March 10, Done');
  for (let tap = 0; tap < 9; tap++) fireEvent.press(app.button('Previous'));
  expect(app.heading('Wednesday, March 10')).toBeOnTheScreen();
  await app.press('Previous');
  expect(app.heading('Sunday, February 28')).toBeOnTheScreen();
});
