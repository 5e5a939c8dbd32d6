import { deletionText } from './deletion';
import { changesFrom, changesProblem, formValuesOf } from './task-form';

const BLANK = formValuesOf(undefined);

test.each([
  ['0027-03-15', 'Do you mean 2027? Type all four digits of the year.'],
  ['0202-03-15', 'The year 202 is too early. Type all four digits, from 1900 on.'],
  ['', 'That date is unfinished, or not in the calendar. Correct it or clear it.'],
  ['2027-03-15', null],
  [null, null],
])('a due date is saved only as what was meant: %j', (due, problem) => {
  expect(changesProblem({ due })).toBe(problem);
});

test('a field is held to the rules once it is edited, and always in a new task', () => {
  const odd = { ...BLANK, due: '0027-03-15' };
  expect(changesFrom(odd, { ...odd, notes: ' A note ' })).toEqual({ notes: 'A note' });
  expect(changesProblem(changesFrom(null, BLANK))).toBe('Give the task a title.');
});

test('the question names ten subtasks, and counts the rest', () => {
  const subtasks = Array.from({ length: 12 }, (_, index) => ({ title: `Box ${index + 1}` }));
  expect(deletionText({ title: 'Move', source: 'google' }, subtasks)).toMatch(
    /along with its 12 subtasks: “Box 1”, .*“Box 10” and 2 more\.$/,
  );
});
