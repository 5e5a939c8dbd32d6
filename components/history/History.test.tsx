import { screen, within } from '@testing-library/react-native';

import { app } from '@/test/app';
import { device } from '@/test/device';
import { FOUR, LINES, SIX, TODAY } from '@/test/seed';

const outcomes = () =>
  screen
    .getAllByText(/^(Completed|Removed|Still open|Left open)$/)
    .map(({ props }) => props.children);

const marksOf = (name) =>
  within(app.button(name))
    .getAllByTestId(/^mark-/, { includeHiddenElements: true })
    .map(({ props }) => props.testID.slice('mark-'.length));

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
  expect(marksOf('Wednesday, March 10, Done')).toEqual(['open', 'done', 'removed', 'open']);
  expect(app.button('Sunday, March 7, Done')).toHaveTextContent(/The first crocus/);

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
  expect(marksOf('Tuesday, March 9, Done')).toEqual(['done', 'open', 'open', 'open']);
});
