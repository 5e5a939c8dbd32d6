import { counted, formatCount } from '../text/format';
import { cleanLine, isBlank, lengthProblem, TEXT_LIMITS } from '../text/text';

const MAX_LINES = 5000;
const MAX_CODE_UNITS = 1_000_000;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// A dash or a star needs a space after it, so "-5 degrees" keeps its sign.
const BULLET =
  /^(?:[•◦▪▫‣⁃●○■□☐☑☒✓✔✅⬜・\uF0B7\uF0A7]\uFE0F?\s*|(?:[-*+–—·=_]{3,}$|(?:[-*+–—·]|#{1,6})(?:\s+|$)))/u;
const NUMBER = /^(?:(?:\d{1,4}[.)]|[a-z]\))(?:\s+|$)|\(\d{1,4}\)\s*|[0-9０-９]{1,4}[．、）]\s*)/u;
const CHECKBOX = /^\[[ xX]?\](?:\s+|$)/;

function filledLines(text: string): string[] {
  return text.split(LINE_BREAK).filter((line) => !isBlank(line));
}

export function isList(text: string): boolean {
  return filledLines(text).length > 1;
}

export function listRefusal(text: string): string | null {
  if (text.length > MAX_CODE_UNITS) {
    return 'That is more than a million characters. Paste the list in smaller parts.';
  }
  const lines = filledLines(text).length;
  return lines > MAX_LINES
    ? `That list has ${counted(lines, 'line')}. Paste at most ${formatCount(MAX_LINES)} at a time.`
    : null;
}

/** One title for each line, without list marks. */
export function titlesFrom(text: string): string[] {
  const lines = filledLines(text);
  return lines
    .map((line) => cleanLine(line).replace(BULLET, ''))
    .map((line) => (lines.length > 1 ? line.replace(NUMBER, '') : line))
    .map((line) => line.replace(CHECKBOX, ''))
    .filter(Boolean);
}

export function titlesProblem(titles: readonly string[]): string | null {
  for (const [index, title] of titles.entries()) {
    const name = titles.length > 1 ? `Task ${formatCount(index + 1)} in this list` : 'The new task';
    const problem = lengthProblem(name, title, TEXT_LIMITS.title);
    if (problem) return problem;
  }
  return null;
}
