const PLAIN = /^[ -~]*$/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and what cannot be seen.
const IGNORED =
  /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u0652\p{Default_Ignorable_Code_Point}]/gu;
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
