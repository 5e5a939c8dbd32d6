import { readDateWords } from './date-words';

const WEDNESDAY = '2027-01-06';
const read = (text, { today = WEDNESDAY, tag = 'en-US' } = {}) =>
  readDateWords(text, today, { tag, uses24Hours: null, firstWeekday: 0 });

test.each([
  ['Return parcel tomorrow', 'Return parcel', '2027-01-07'],
  ['Tomorrow, call Ann', 'call Ann', '2027-01-07'],
  ['Call Ann today about the roof', 'Call Ann about the roof', WEDNESDAY],
  ['Bins tonight!', 'Bins!', WEDNESDAY],
  ['Bins this morning', 'Bins', WEDNESDAY],
  ['Bins the day after tomorrow', 'Bins', '2027-01-08'],
  ['Dentist tomorrow at 3pm', 'Dentist at 3pm', '2027-01-07'],
  ['Dentist at 15:30 on Friday', 'Dentist at 15:30', '2027-01-08'],
  ['Dentist at 3 March 5', 'Dentist at 3', '2027-03-05'],
  ['Run tomorrow morning', 'Run in the morning', '2027-01-07'],
  ['Report, due by Monday', 'Report', '2027-01-11'],
  ['Report (due Fri)', 'Report', '2027-01-08'],
  ['Report - next Friday', 'Report', '2027-01-15'],
  ['Report Tuesday next week', 'Report', '2027-01-12'],
  ['Report next week on Tuesday', 'Report', '2027-01-12'],
  ['Buy sun cream on Sat', 'Buy sun cream', '2027-01-09'],
  ['Mow at the weekend', 'Mow', '2027-01-09'],
  ['Call May on May 3', 'Call May', '2027-05-03'],
  ['Party Friday, 5th of March', 'Party', '2027-03-05'],
  ['Party March the 5th', 'Party', '2027-03-05'],
  ['Party next Weds', 'Party', '2027-01-13'],
  ['Party 3 days from now', 'Party', '2027-01-09'],
  ['Tax Jan 6', 'Tax', WEDNESDAY],
  ['Tax Oct 15', 'Tax', '2027-10-15'],
  ['Passport 2028-02-29', 'Passport', '2028-02-29'],
  ['Rent on the 1st', 'Rent', '2027-02-01'],
  ['Invoice by the end of the month', 'Invoice', '2027-01-31'],
  ['Chase Bo in two weeks', 'Chase Bo', '2027-01-20'],
  ['Chase Bo in 3 months', 'Chase Bo', '2027-04-06'],
  ['Chase Bo a week from tomorrow', 'Chase Bo', '2027-01-14'],
  ['Weekly report tomorrow', 'Weekly report', '2027-01-07'],
  ['牛乳を買う 🥛 tomorrow', '牛乳を買う 🥛', '2027-01-07'],
])('%j offers %j on %s', (text, title, due) => {
  expect(read(text)).toEqual({ title, due, repeat: null });
});

test.each([
  ['daily', WEDNESDAY, 'day', []],
  ['every day starting tomorrow', '2027-01-07', 'day', []],
  ['every weekday from Saturday', '2027-01-11', 'weekday', []],
  ['every Mon-Fri', WEDNESDAY, 'weekday', []],
  ['weekly', WEDNESDAY, 'week', []],
  ['every Tuesday', '2027-01-12', 'week', [2]],
  ['every Mon and Thu', '2027-01-07', 'week', [1, 4]],
  ['every week on Mon, Wed, and Fri', WEDNESDAY, 'week', [1, 3, 5]],
  ['on Sundays', '2027-01-10', 'week', [0]],
  ['every weekend', '2027-01-09', 'week', [0, 6]],
  ['every other week', WEDNESDAY, 'two weeks', []],
  ['every other Monday', '2027-01-11', 'two weeks', []],
  ['every 2 weeks on Friday starting March 1', '2027-03-05', 'two weeks', []],
  ['every month on the 31st', '2027-01-31', 'month', []],
  ['on the 1st of every month', '2027-02-01', 'month', []],
  ['monthly on the first', '2027-02-01', 'month', []],
  ['every month on the 15th starting March 1', '2027-03-15', 'month', []],
  ['every 15th', '2027-01-15', 'month', []],
  ['every year on 5 March', '2027-03-05', 'year', []],
  ['every year on Jan 2', '2028-01-02', 'year', []],
  ['every Feb 29', '2027-02-28', 'year', []],
])('%j repeats from %s', (words, due, every, weekdays) => {
  expect(read(`Bins ${words}`)).toMatchObject({ title: 'Bins', due, repeat: { every, weekdays } });
});

test.each([
  ['this weekend', '2027-01-10', '2027-01-10'],
  ['next month', '2027-01-31', '2027-02-28'],
  ['in a month', '2027-01-31', '2027-02-28'],
])('%j, typed on %s, is %s', (words, today, due) => {
  expect(read(`Mow ${words}`, { today })?.due).toBe(due);
});

test('the 31st stays the 31st when it is typed in February', () => {
  expect(read('Rent every month on the 31st', { today: '2027-02-03' })).toMatchObject({
    due: '2027-02-28',
    repeat: { from: '2027-01-31' },
  });
});

test.each([
  ['en-US', '2027-03-04'],
  ['en-GB', '2027-04-03'],
  ['ar-EG', '2027-04-03'],
  ['ja-JP', '2027-03-04'],
])('in %s, 3/4 is %s, and other ways to write a date mean the same everywhere', (tag, due) => {
  const dues = ['3/4', 'on 3.4.2027', 'March 25', '2027-03-04'].map(
    (words) => read(`Dentist ${words}`, { tag })?.due,
  );
  expect(dues).toEqual([due, due, '2027-03-25', '2027-03-04']);
});

test.each(
  Object.entries({
    'a name': [
      'Buy sun cream',
      'Sat nav update',
      'Read USA Today',
      'Get Psychology Today',
      'Call May',
      'Email April',
      'Ask Sun',
      'Shop Black Friday',
      'Cancel monday.com',
      'Watch Pokémon',
      'Give May 2 books',
    ],
    'a word that describes another': [
      "Read today's paper",
      'Plan tomorrow’s talk',
      'Cook Sunday roast',
      'Write the weekly report',
      'Daily Mail refund',
      'Meet on the 3rd floor',
      'Check every 2nd bolt',
    ],
    'a time or a duration': [
      'Do it now',
      'Call at 3pm',
      'Lunch at noon',
      'Walk for 20 minutes',
      'Leave in 2 hours',
      'Rent a car for 3 days',
    ],
    'a number': ['Watch 3/4 of it', 'Add 1/2 cup', 'Read part 2/3', 'Support 24/7', 'Ship 1.2.3'],
    'a past day': [
      'Log yesterday',
      'File last Friday',
      'Notes from Monday',
      'Receipt Jan 3',
      'Receipt 5 March 2020',
    ],
    'a day that does not exist': [
      'Pay on 30 February',
      'Pay on 13/13',
      'Pay on Friday the 13th',
      'Pay on the 32nd',
    ],
    'more than one day': [
      'Trip 3-5 March',
      'Trip 3 - 5 March',
      'Call Monday or Tuesday',
      'Trip May 3 to May 5',
      'Trip Monday to Friday',
    ],
    'a repeat that a task cannot hold': [
      'Water every 3 days',
      'Water every 3 days starting tomorrow',
      'Water every other day',
      'Pills twice daily',
      'Pills every morning and evening',
      'Pay every 1st and 15th',
      'Pay on the 1st and 15th of every month',
      'Pills every day for 10 days',
      'Run daily except Sunday',
      'Club first Monday of every month',
      'Club first Monday every month',
      'Club monthly on the 2nd Tuesday',
      'Gym every other week on Mon and Thu',
      'Gym every Mon to Wed',
    ],
    'a date with no title': ['tomorrow', 'on Friday.', 'every day', ''],
  }),
)('%s gives no offer', (_kind, lines) => {
  expect(lines.filter((line) => read(line))).toEqual([]);
});
