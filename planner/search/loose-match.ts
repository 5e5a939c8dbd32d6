import fuzzysort from 'fuzzysort';

/** `indexes` are the letters of the title that matched. A higher score is a closer match. */
export type LooseMatch = { score: number; indexes: readonly number[] };

const SHORTEST_WORD = 3;
/** In a shorter word one wrong letter makes another word: "Anna" is not "Anne". */
const SHORTEST_WITH_TYPO = 5;
/** fuzzysort scores this well only when the letters begin the title's words, as initials do. */
const INITIALS_SCORE = 0.5;

// fuzzysort keeps several arrays for each text that it sees, so it only gets those that can match.
function fuzzy(letters: string, text: string): LooseMatch | null {
  let at = -1;
  for (const letter of letters) {
    at = text.indexOf(letter, at + 1);
    if (at < 0) return null;
  }
  const result = fuzzysort.single(letters, text);
  return result && { score: result.score, indexes: result.indexes };
}

/** "dentst" leaves letters out of "dentist", and "dentsit" and "dentust" get one wrong. */
function resemblance(word: string, titleWord: string): LooseMatch | null {
  const span = (match: LooseMatch): number => (match.indexes.at(-1) ?? 0) + 1;
  const shortened = fuzzy(word, titleWord);
  if (shortened && span(shortened) < word.length * 2) return shortened;
  if (word.length < SHORTEST_WITH_TYPO) return null;
  for (let wrong = 1; wrong < word.length; wrong++) {
    const rest = fuzzy(word.slice(0, wrong) + word.slice(wrong + 1), titleWord);
    if (rest && span(rest) <= word.length) return { ...rest, score: rest.score / 4 };
  }
  return null;
}

function wordMatcher(word: string): (title: string) => LooseMatch | null {
  // Numbers and punctuation are literal: "2041" must not find "2014".
  const literal = word.length < SHORTEST_WORD || /[^\p{L}\p{M}]/u.test(word);
  const first = word.charAt(0);
  const compared = new Map<string, LooseMatch | null>();
  return (title) => {
    const exact = title.indexOf(word);
    if (exact >= 0) return { score: 1, indexes: Array.from(word.split(''), (_, i) => exact + i) };
    if (literal) return null;
    for (let at = title.indexOf(first); at >= 0; at = title.indexOf(first, at + 1)) {
      if (at > 0 && title[at - 1] !== ' ') continue;
      const end = title.indexOf(' ', at);
      const titleWord = title.slice(at, end < 0 ? undefined : end);
      if (!compared.has(titleWord)) compared.set(titleWord, resemblance(word, titleWord));
      const match = compared.get(titleWord);
      if (match) return { ...match, indexes: match.indexes.map((index) => index + at) };
    }
    const initials = first === title[0] ? fuzzy(word, title) : null;
    return initials && initials.score >= INITIALS_SCORE ? { ...initials, score: 0 } : null;
  };
}

/** Matches folded titles that hold something like every one of these folded words. */
export function looseMatcher(words: readonly string[]): (title: string) => LooseMatch | null {
  const matchers = words.map(wordMatcher);
  return (title) => {
    let whole: LooseMatch = { score: 0, indexes: [] };
    for (const matcher of matchers) {
      const match = matcher(title);
      if (!match) return null;
      whole = { score: whole.score + match.score, indexes: whole.indexes.concat(match.indexes) };
    }
    return whole;
  };
}
