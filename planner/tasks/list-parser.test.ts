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
  '1️⃣ Milk\n2️⃣ Mum\n3\u20E3Tax',
  '9️⃣ Milk\n🔟 Mum\n1️⃣1️⃣ Tax',
  ' 1.\u2060 \u2060Milk\n 2.\u2060 \u2060_Mum_\n 3.\u2060 \u2060*Tax*',
  '•\u2060  \u2060Milk\n-\u2060 \u2060Mum\n\u200F- [ ]\u200B Tax',
  '**1. Milk**\n2. ***Mum***\n**3.** `Tax`',
  '- [/] __Milk__\n* [>] *Mum*\n+ [?] Tax',
  '```text\nMilk\nMum\nTax\n```',
  '| Task |\r\n|:--|\r\n| Milk |\r\n| Mum |\r\nTax',
  'Shop\n====\nMilk\nMum\n====\nTax',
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
  [['-5 degrees', '2027 goals', '#3 bus', 'o clock', '10:30 dentist']],
  [['A. Smith call back', 'I owe Tom', 'E. coli test']],
  [['"Dune" back to the library', '"Emma"', 'Buy a 5" nail']],
  [['"Unclosed quote', 'Second line']],
  [['3. Oktober planen']],
  [['2*3*4', '2 * 3 * 4', '2**3**4', '(a+b)*(c+d)*(e)', 'Delete *.js,*.ts', '3~5 or 8~9 days']],
  [['Rename snake_case_name', 'Fix __init__.py', 'Call rows[0](x)', '[1] Read', '[WIP] Draft']],
  [['Explain <b> and </b>', 'Type &amp; or &#38;', 'Ann <ann@example.com>', 'It`s Bo`s']],
  [['C:\\Users\\_ann_\\*.txt', '\\\\server\\share\\[old]', 'D:\\.cache\\']],
  [['https://example.com/_a_/*b*?c=1&amp;d=~e~', 'See www.example.com/a_b_c']],
  [['3️⃣ lemons', '6️⃣ eggs']],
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

test('a cancelled line makes no task, and is counted', () => {
  expect(describePaste(parseList('- [-] Eggs\n- [/] Milk\n1. [-] Dust\n2. [x] Cook'))).toBe(
    'Added 1 task and 1 done task. Left out 2 cancelled tasks.',
  );
  expect(describePaste(parseList('# Shop\n- [-] Eggs'))).toBe(
    'Added no tasks. Left out 1 heading and 1 cancelled task.',
  );
});

test.each([
  [
    '- Read [the **guide**](https://a.example/b_(c)?d&e "Guide") first',
    'Read the guide first',
    'https://a.example/b_(c)?d&e',
  ],
  [
    '[x](https://a.example) or [y](https://b.example)',
    'x or y',
    'https://a.example\nhttps://b.example',
  ],
  ['[https://a.example](https://a.example)', 'https://a.example', null],
  ['![](https://a.example/cat.png)', 'https://a.example/cat.png', null],
  ['これは**大事**な[本](https://a.example/本)', 'これは大事な本', 'https://a.example/本'],
])(
  'a link leaves its words in the title and its address in the notes: %j',
  (line, title, notes) => {
    const task = { title, notes, done: false };
    expect(parseList(line).tasks).toEqual([task]);
    expect(parseList(`${line}\n${line}`).tasks).toEqual([task, task]);
  },
);

test.each([
  '| Task | Who |\n|---|:-:|\n| **Paint** | Ann \\| Bo |\n| - | - |\n| [x] Sand | [Shop](https://a.example) |',
  'Task | Who\n--- | ---\nPaint | Ann \\| Bo\n[x] | Sand | [Shop](https://a.example)',
])('a Markdown table gives a task for each row under its heading: %j', (text) => {
  expect(parseList(text)).toEqual({
    tasks: [
      { title: 'Paint', notes: 'Ann | Bo', done: false },
      { title: 'Sand', notes: 'Shop\nhttps://a.example', done: true },
    ],
    headings: 1,
    cancelled: 0,
  });
});

test('a line with thousands of marks is taken as it is', () => {
  const lines = ['*', '[', '*a _', '[a]('].map(
    (mark) => `x ${mark.repeat(2000)}x${mark.repeat(2000)}`,
  );
  expect(titles(lines.join('\n'))).toEqual(lines);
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
