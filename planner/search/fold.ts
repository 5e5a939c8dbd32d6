const PLAIN = /^[ -~]*$/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the hamza on a letter, the
// stroke that stretches an Arabic word, and what cannot be seen.
const IGNORED =
  /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u065F\u0670\u0640\p{Default_Ignorable_Code_Point}]/gu;

function spelledAs(letter: string, variants: string): Record<string, string> {
  return Object.fromEntries([...variants].map((variant) => [variant, letter]));
}

function digitsFrom(zero: number): Record<string, string> {
  return Object.fromEntries(
    [...'0123456789'].map((digit, value) => [String.fromCharCode(zero + value), digit]),
  );
}

// Letters that Unicode does not decompose, and punctuation that keyboards curl on their own.
const ALIKE: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  // Letters that Arabic and Persian keyboards, or their typists, write in more than one way.
  ...spelledAs('ا', 'ٱ'),
  ...spelledAs('ي', 'ىی'),
  ...spelledAs('ك', 'ک'),
  ...spelledAs('ه', 'ةەہھ'),
  ...digitsFrom(0x0660),
  ...digitsFrom(0x06f0),
};
const UNLIKE = new RegExp(`[${Object.keys(ALIKE).join('')}]`, 'g');

/** Plain text folds one letter to one letter. */
export function isPlain(text: string): boolean {
  return PLAIN.test(text);
}

/** Text with case, accents and character width removed, for comparing. */
export function fold(text: string): string {
  if (isPlain(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(UNLIKE, (character) => ALIKE[character] ?? character);
}
