import fc from 'fast-check';

import { task, titlesOf } from '@/test/tasks';

import { markMatches, noteSnippet } from './marks';
import { returnTarget, searchTasks } from './search';

const found = (titles, query) =>
  titlesOf(
    searchTasks(
      titles.map((title) => task(title)),
      query,
    ),
  );

test.each([
  ['Book the Café', 'CAFE'],
  ['Book the cafe', 'café'.normalize('NFD')],
  ['ＡＢＣ report', 'abc'],
  ['カタログを送る', 'ｶﾀﾛｸﾞ'],
  ['東京の会議', '会議'],
  ['회의 준비', '회ㅇ'],
  ['Позвонить Алёне', 'алене'],
  ['ΟΔΌΣ', 'οδος'],
  ['Straße fegen', 'strasse'],
  ['Łódź trip', 'lodz'],
  ['Mum’s present', "mum's"],
  ['اتصل بأمل', 'امل'],
  ['ايمان', 'إيمان'],
  ['مستشفى', 'مستشفي'],
  ['خرید کتاب', 'خريد كتاب'],
  ['مدرسة', 'مدرسه'],
  ['خانۀ مادر', 'خانه'],
  ['مـــحمد', 'محمد'],
  ['فاتورة ٤٥٦', '۴۵۶'],
  ['قبض ۱۴۰۵', '1405'],
  ['Proofread', 'ofre'],
  ['Learn C++ (again)', 'c++ ('],
  ['Call the dentist', '  dentist   call '],
  ['Reply to the dentist before the weekend', 'dentst'],
  ['Call the dentist', 'dentsit'],
  ['Water the plants', 'wtr plnts'],
  ['Call the dentist', 'ctd'],
])('“%s” is found by “%s”', (title, query) => {
  expect(found([title, 'Something else'], query)).toEqual([title]);
});

test.each([
  ['100 things', '100%'],
  ['abc', 'a.c'],
  ['Invoice 2014', 'invoice 2041'],
  ['Call Anne', 'call anna'],
  ['Call the plumber for the museum', 'call mum'],
  ['Water the black ferns', 'walk'],
])('“%s” is not found by “%s”', (title, query) => {
  expect(found([title], query)).toEqual([]);
});

test('exact matches rank above notes, and notes above loose ones', () => {
  const tasks = [
    task('Repaint'),
    task('Go to the shop', { notes: 'White paint' }),
    task('Print the map'),
    task('Buy paint'),
    task('Paint the shed'),
    task('Paint'),
  ];
  expect(titlesOf(searchTasks(tasks, 'paint'))).toEqual([
    'Paint',
    'Paint the shed',
    'Buy paint',
    'Repaint',
    'Go to the shop',
    'Print the map',
  ]);
});

test('Return takes the first result that is free, and adds what only resembles a pick', () => {
  const results = [task('Call Ann'), task('Call the bank')];
  expect(returnTarget(results, 'call', ['Call Ann'])).toBe(results[1]);
  expect(returnTarget(results, 'call ann', ['Call Ann'])).toBe(results[0]);
  expect(returnTarget([task('Print the map')], 'paint', ['Print the map'])).toBeNull();
  expect(returnTarget([], 'paint', [])).toBeNull();
});

test('a match is marked in the title as it was written', () => {
  const marked = markMatches('ﬁx the Café'.normalize('NFD'), 'cafe').filter(
    ({ matched }) => matched,
  );
  expect(marked).toEqual([{ text: 'Café'.normalize('NFD'), matched: true }]);
});

test('a match is marked whole through stretched and variant Arabic letters', () => {
  expect(markMatches('إلى أمـــل غداً', 'امل').filter(({ matched }) => matched)).toEqual([
    { text: 'أمـــل', matched: true },
  ]);
});

test('marking never loses or changes a character', () => {
  const text = fc.string({ unit: 'grapheme' });
  const property = fc.property(text, text, (title, query) => {
    expect(
      markMatches(title + query, query)
        .map((part) => part.text)
        .join(''),
    ).toBe(title + query);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('search covers lists, parents and notes, in that rank below titles', () => {
  const tasks = [
    task('Noted', { notes: 'For the garden' }),
    task('Listed', { listName: 'Gärden' }),
    task('Child', { parent: { id: 'p', title: 'Garden party' } }),
    task('Rake the garden'),
    task('Gardn shears'),
  ];
  expect(titlesOf(searchTasks(tasks, 'garden'))).toEqual([
    'Rake the garden',
    'Listed',
    'Child',
    'Noted',
    'Gardn shears',
  ]);
  expect(titlesOf(searchTasks(tasks, 'party child'))).toEqual(['Child']);
});

test.each([
  ['Open 9–5\nThe reference is in the blue folder', 'BLUE', '…is in the blue folder'],
  ['Café on the corner', 'cafe', 'Café on the corner'],
  [`${'あ'.repeat(40)}東京${'い'.repeat(3)}`, '東京', `…${'あ'.repeat(16)}東京いいい`],
  ['Call before noon', 'call', null],
])('the note %j shows its part that matched %j', (notes, query, snippet) => {
  expect(noteSnippet(task('Call the bank', { notes }), query)).toBe(snippet);
});
