import { promptsFor } from './prompts';
import { suggestionsFor } from './suggestions';
import { addDays } from '../day/day';

test('no prompt repeats within a month', () => {
  for (const first of ['2027-03-10', '2027-12-20']) {
    const month = Array.from({ length: 31 }, (_, day) => promptsFor(addDays(first, day)));
    expect(new Set(month.flatMap(Object.values)).size).toBe(31 * 4);
  }
});

test('step 2 offers at most three events that are still ahead, and pleasures to everyone', () => {
  const at = (title, start) => ({ event: { title, time: { allDay: false, start } } });
  const timed = [
    at('Run', 5),
    at('Lunch', 12),
    at('Lunch', 13),
    at(' ', 14),
    at('Choir', 18),
    at('Film', 20),
    at('Bar', 22),
  ];
  const offered = (schedule, kind) =>
    suggestionsFor('2027-03-10', { allDay: [], timed: [], ...schedule }, 8)
      .filter((suggestion) => suggestion.kind === kind)
      .map(({ text }) => text);
  expect(offered({ timed }, 'event')).toEqual(['Lunch', 'Choir', 'Film']);
  expect(offered({ allDay: [{ title: 'Holiday' }] }, 'event')).toEqual(['Holiday']);
  expect(offered({}, 'pleasure')).toHaveLength(3);
});
