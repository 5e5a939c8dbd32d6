const ADDRESS = /\bhttps?:\/\/[^\s<>"“”]+/gi;
// A sentence's own punctuation, and a bracket that the address did not open.
const TRAILING = /[.,;:!?'’。、]$/;

function trimmed(address: string): string {
  let end = address.length;
  const closes = (character: string): boolean =>
    (character === ')' && !address.includes('(')) || (character === ']' && !address.includes('['));
  while (TRAILING.test(address.charAt(end - 1)) || closes(address.charAt(end - 1))) end--;
  return address.slice(0, end);
}

/** The http and https addresses in a text. No other kind is ever opened. */
export function webAddresses(text: string): string[] {
  return [...new Set(text.match(ADDRESS)?.map(trimmed))].filter(
    (address) => !address.endsWith('://'),
  );
}
