import fc from 'fast-check';

import { cleanCredential, cleanLine, counterFor, excessOver, isBlank } from './text';

test.each([
  '',
  '   ',
  '\t\n',
  '\u00A0\u3000',
  '\u200B\u200D\uFEFF',
  '\u2800',
  '\u3164',
  '\uFE0F',
  '\0',
])('%j is empty', (text) => expect([isBlank(text), cleanLine(text)]).toEqual([true, '']));

test.each(['a', '.', '0', '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '猫', 'അവന്‍'])('%j is an answer, kept whole', (text) => {
  expect(cleanLine(`\u200B ${text} \u2060`)).toBe(text);
});

test.each(['👩‍👩‍👧‍👦', 'e\u0301', '🇯🇵', '한'.normalize('NFD')])('%j is one character', (text) => {
  expect(excessOver(`  ${text.repeat(200)}  `, 200)).toBe(0);
  expect(excessOver(text.repeat(201), 200)).toBe(1);
});

test('the counter appears near the limit', () => {
  expect([159, 160].map((length) => counterFor('x'.repeat(length), 200))).toEqual([
    null,
    '160 / 200',
  ]);
});

test('each run of line breaks becomes one space', () => {
  expect(cleanLine('one \r\n\r\n two\u2028three\tfour')).toBe('one two three four');
});

test('cleaning twice changes nothing, and only blank text cleans to nothing', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const clean = cleanLine(text);
    expect([cleanLine(clean), clean === '']).toEqual([clean, isBlank(text)]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a credential is the same however it was copied', () => {
  for (const copied of [' "12-ab.apps.example",\n', 'http://12-ab.apps.\nexample\u200B']) {
    expect(cleanCredential(copied)).toBe('12-ab.apps.example');
  }
});
