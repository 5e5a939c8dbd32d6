import { parseList } from './list-parser';
import { describePaste, listRefusal, tasksProblem } from './pasted-list';

const titles = (text) => parseList(text).tasks.map(({ title }) => title);

test.each([
  '- Milk\n- Mum\n- Tax',
  '•Milk\r\n\r\n  ◦ Mum\r\n\t\t▪ Tax\r\n',
  '\t•\tMilk\n\t◦\tMum\n\t⁃\tTax',
  '\uF0B7\tMilk\r\no\tMum\r\n\uF0A7\tTax',
  '·        Milk\no   Mum\n§  Tax',
  '\uFEFF* Milk\n   * Mum\n* * *\n+ Tax\n-',
  '☐ Milk\u2028- [ ] Mum\u2028⬜️ Tax',
  '1. Milk\r2. Mum\r3. Tax',
  '1. Milk\n1. Mum\n1. Tax',
  '7) Milk\n8) Mum\n9) Tax',
  '(1) Milk\n(2) Mum\n(3) Tax',
  '１．Milk\n２．Mum\n３．Tax',
  '1、Milk\n2、Mum\n3、Tax',
  '١. Milk\n٢. Mum\n٣. Tax',
  '१) Milk\n२) Mum\n३) Tax',
  '① Milk\n② Mum\n③ Tax',
  'a) Milk\n---\nb) Mum\nc) Tax',
  'A. Milk\nB. Mum\nC. Tax',
  'i. Milk\nii. Mum\niii. Tax',
  'III. Milk\nIV. Mum\nV. Tax',
  '1.\tMilk\na.\tMum\nii.\tTax',
  '1. Milk\n   a. Mum\n2. Tax',
  '1. Milk\n   a. Mum\n      i. Tax',
  '1. Milk\n   1. Mum\n2. Tax',
  '1.1 Milk\n1.2 Mum\n2.1 Tax',
  '1. Milk\n1.1 Mum\n1.2 Tax',
  '1.\tMilk\n1.1\tMum\n1.1.1.\tTax',
  '1. [ ] Milk\n2. [ ] Mum\n3. [ ] Tax',
  'Milk\n\tMum\n\t\tTax',
  'Milk\tMum\t\tTax\r\n',
  'Milk\t\t\r\nMum\t\t\r\n\t\t\r\nTax\t\t\r\n',
])('bullets and numbering go: %j', (text) => {
  expect(parseList(text).tasks).toEqual(
    ['Milk', 'Mum', 'Tax'].map((title) => ({ title, notes: null, done: false })),
  );
});

test.each([
  [['(555) 123-4567 call plumber', '(212) 555-0100 dentist']],
  [['24. Dezember Geschenke', '25. Dezember Oma', '31. Dezember Sekt']],
  [['1. Mai Ausflug', '3. Oktober planen']],
  [['1．5 kg Mehl', '2．5 kg Zucker']],
  [['1.5 kg flour', '2.5 l milk', '2 eggs', '3 lemons']],
  [['1.1 release notes', 'Call Ann']],
  [['-5 degrees', '2027 goals', '*urgent*', '#3 bus', 'o clock', '10:30 dentist']],
  [['A. Smith call back', 'I owe Tom', 'E. coli test']],
  [['"Dune" back to the library', '"Emma"', 'Buy a 5" nail']],
  [['"Unclosed quote', 'Second line']],
  [['3. Oktober planen']],
])('what belongs to a title stays: %j', (lines) => {
  expect(titles(lines.join('\n'))).toEqual(lines);
});

test('only the numbers of the list go', () => {
  expect(titles('Plan\n1. 24. Dezember\n2. (555) 123-4567\n14. Juli Feier')).toEqual([
    'Plan',
    '24. Dezember',
    '(555) 123-4567',
    '14. Juli Feier',
  ]);
});

test('a ticked line is a done task, a heading is none, and the message counts each kind', () => {
  const list = parseList(
    '# Shop\n- [x] Eggs\n- [ ] Milk\n\n## Home\n✅ Sweep\n1.\t[X] Dust\n☐ Cook',
  );
  expect(list.tasks.map(({ title, done }) => `${title} ${done}`)).toEqual([
    'Eggs true',
    'Milk false',
    'Sweep true',
    'Dust true',
    'Cook false',
  ]);
  expect(describePaste(list)).toBe('Added 2 tasks and 3 done tasks. Left out 2 headings.');
});

test('a quoted cell stays one task', () => {
  expect(titles('Milk\r\n"Call Ann\nabout ""Dune"""\r\nTax\r\n')).toEqual([
    'Milk',
    'Call Ann about "Dune"',
    'Tax',
  ]);
});

test('a table gives a task for each row, with the other cells in its notes', () => {
  expect(
    parseList('Paint\tSat\t"Two coats\nof white"\r\n\tOnly a note\t\r\n2.5\tkg of nails\t\r\n')
      .tasks,
  ).toEqual([
    { title: 'Paint', notes: 'Sat\nTwo coats\nof white', done: false },
    { title: 'Only a note', notes: null, done: false },
    { title: '2.5 kg of nails', notes: null, done: false },
  ]);
});

test('limits name their cause, and a long line by its first words', () => {
  const problem = (text) => tasksProblem(parseList(text).tasks);
  expect(listRefusal('a\n\n'.repeat(5000))).toBeNull();
  expect(listRefusal('a\n'.repeat(5001))).toMatch('5,001 lines');
  expect(listRefusal('a'.repeat(1_000_001))).toMatch('million');
  expect(listRefusal(`fine\n${'a'.repeat(40_000)}`)).toMatch(/^“a+…” is too much text/);
  expect(problem('a\t'.repeat(5001))).toMatch('5,001 tasks');
  expect(problem(`fine\nWrite to ${'x'.repeat(493)}`)).toMatch(
    /^“Write to x+…” is 2 characters over/,
  );
  expect(problem(`fine\nPaint\t${'x'.repeat(8001)}`)).toMatch('The note of “Paint” is 1 character');
});
