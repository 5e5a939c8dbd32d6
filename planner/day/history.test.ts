import { foundLines, searchable, searchDays } from '../search/days';
import { addDays } from './day';
import { historyRows } from './history';
import { firstOfMonth } from './months';

const ENGLISH = { tag: 'en-US' };

test('each run of skipped dates is one row, under the month in which it ends', () => {
  const rows = historyRows(
    ENGLISH,
    [{ date: '2027-03-10' }, { date: '2027-02-26' }],
    '2027-03-10',
    '2027-02-25',
  );
  expect(rows).toMatchObject([
    { kind: 'month', date: '2027-03-10' },
    { kind: 'day', date: '2027-03-10' },
    { kind: 'skipped', date: '2027-03-09', since: '2027-02-27' },
    { kind: 'month', date: '2027-02-26' },
    { kind: 'day', date: '2027-02-26' },
    { kind: 'skipped', date: '2027-02-25', since: '2027-02-25' },
  ]);
});

test('a month starts where the locale’s calendar starts it', () => {
  for (let day = 0; day < 70; day++) {
    const date = addDays('2028-01-01', day);
    expect(firstOfMonth(ENGLISH, date)).toBe(`${date.slice(0, 8)}01`);
  }
  expect(firstOfMonth({ tag: 'fa-IR' }, '2027-03-10')).toBe('2027-02-20');
});

describe('a search of the days', () => {
  const journal = [
    {
      date: 3,
      gratitudes: ['A steady hand', 'Rain'],
      excitement: 'Choir',
      titles: ['Call the dentist'],
    },
    {
      date: 2,
      gratitudes: ['Tea at the Café'],
      excitement: '東京の朝',
      titles: ['Pay bill #2041'],
    },
    { date: 1, gratitudes: ['A kind dentust'], excitement: '', titles: [] },
  ].map(searchable);

  test.each([
    ['CAFE', ['2 Tea at the Café']],
    ['京', ['2 東京の朝']],
    ['tea', ['2 Tea at the Café', '3 A steady hand']],
    ['dentust', ['1 A kind dentust', '3 Call the dentist']],
    ['choir rain', ['3 Rain, Choir']],
    ['dentst rain', ['3 Rain, Call the dentist']],
    ['#2014', []],
  ])('for “%s” gives its days, best first, with the lines that matched', (query, expected) => {
    const found = searchDays(journal, query).map(
      (day) =>
        `${day.date} ${foundLines(day, query)
          .map(({ text }) => text)
          .join(', ')}`,
    );
    expect(found).toEqual(expected);
  });
});
