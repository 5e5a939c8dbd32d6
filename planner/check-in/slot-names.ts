import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** A shared beginning this short leaves a small slot room to show the difference. */
const HARMLESS = 6;

function sharedStart(a: readonly string[], b: readonly string[]): number {
  const differs = a.findIndex((character, index) => character !== b[index]);
  // One that the other merely continues has nothing of its own to show.
  return differs < 0 ? 0 : differs;
}

/** For slots with room for a word or two: titles that begin alike start where they differ. */
export function tellApart(titles: readonly (string | null)[]): (string | null)[] {
  const split = titles.map((title) => [...splitGraphemes(title ?? '')]);
  return split.map((characters, index) => {
    const shared = Math.max(...split.map((other) => sharedStart(characters, other)));
    if (shared < HARMLESS) return titles[index] ?? null;
    const wordStart = characters.lastIndexOf(' ', shared) + 1;
    return `…${characters.slice(shared - wordStart < HARMLESS ? wordStart : shared).join('')}`;
  });
}
