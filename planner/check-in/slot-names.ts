import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The most that is kept of a word's shared beginning. */
const WORD_START = 6;

// East Asian letters and emoji are about twice as wide as others.
const WIDE = /[\u2E80-\uFFFF]/;

function widthOf(characters: readonly string[]): number {
  return characters.length + characters.filter((character) => WIDE.test(character)).length;
}

function sharedStart(a: readonly string[], b: readonly string[]): number {
  const differs = a.findIndex((character, index) => character !== b[index]);
  // One that the other merely continues has nothing of its own to show.
  return differs < 0 ? 0 : differs;
}

/** For slots with `room` for so many characters: titles that would look alike start where they differ. */
export function tellApart(titles: readonly (string | null)[], room: number): (string | null)[] {
  const split = titles.map((title) => [...splitGraphemes(title ?? '')]);
  return split.map((characters, index) => {
    const shared = Math.max(...split.map((other) => sharedStart(characters, other)));
    if (widthOf(characters.slice(0, shared)) < room) return titles[index] ?? null;
    const wordStart = characters.lastIndexOf(' ', shared) + 1;
    return `…${characters.slice(shared - wordStart < WORD_START ? wordStart : shared).join('')}`;
  });
}
