import { addDays } from '../day/day';
import { promptsFor } from './prompts';
import { suggestionsFor } from './suggestions';

test('no prompt repeats within a month', () => {
  for (const first of ['2027-03-10', '2027-12-20']) {
    const month = Array.from({ length: 31 }, (_, day) => promptsFor(addDays(first, day)));
    expect(new Set(month.flatMap(Object.values)).size).toBe(31 * 4);
  }
});

describe('step 2', () => {
  const TODAY = '2027-03-10';
  const at = (title, hour, days = [0]) =>
    days.map((day) => {
      const start = Date.parse(`${addDays(TODAY, day)}T${hour}:00Z`);
      return { title, time: { allDay: false, start, end: start + 1_800_000 } };
    });
  const offered = (events, kind = 'event') =>
    suggestionsFor(TODAY, events.flat(), { now: Date.parse(`${TODAY}T07:00Z`), zone: 'UTC' })
      .filter((suggestion) => suggestion.kind === kind)
      .map(({ text }) => text);

  test('leaves out what is over and what recurs on most days, and has pleasures for everyone', () => {
    const weekdays = [-2, -1, 0, 1, 2];
    const events = [at('Run', '05'), at('School run', '08', weekdays), at(' ', '14')];
    expect(offered(events)).toEqual([]);
    expect(offered(events, 'pleasure')).toHaveLength(3);
  });

  test('offers three events at most, and prefers one-off, all-day and later ones', () => {
    const birthday = { title: 'Birthday', time: { allDay: true, first: TODAY, last: TODAY } };
    const work = [at('Budget review', '10'), at('Team meeting', '15', [0, 7, 14])];
    expect(offered(work)).toEqual(['Budget review', 'Team meeting']);
    const evening = [at('Choir', '20', [-7, 0, 7]), at('Dinner', '18')];
    expect(offered([...work, ...evening, birthday])).toEqual(['Birthday', 'Dinner', 'Choir']);
  });
});
