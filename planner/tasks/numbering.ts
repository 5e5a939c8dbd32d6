// Tells a list's numbering from a number that belongs to a title.

type Line = { text: string; indented: boolean };

/** `value` is a marker's place in one way of counting: "c." is the 3rd letter, and the roman 100. */
type Reading = { series: string; value: number };

type Marker = {
  length: number;
  tabbed: boolean;
  indented: boolean;
  count: string;
  readings: Reading[];
};

// "1．5 kg" has a full-width decimal point, so a digit must not follow a mark that has no space.
const MARKER =
  /^([(（]?)(\p{Nd}{1,4}(?:\.\p{Nd}{1,3}){0,5}|[a-z]|[ivxlc]{2,7})(?:([.)]+)(?:\s+|$)|([．、）])(?:\s+|(?!\p{Nd}))|(?=\s))\s*/iu;
// Circled numbers and keycaps.
const ENCLOSED = /^(?:[①-⑳🔟]|(?:\d\uFE0F?\u20E3){1,3})[.)]?\s*/u;
const DIGIT = /\p{Nd}/u;
const ROMAN: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

/** Unicode keeps each script's digits in a run from zero to nine. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

function decimalValue(digits: string): number {
  return [...digits].reduce((sum, digit) => sum * 10 + digitValue(digit), 0);
}

function romanValue(numeral: string): number {
  const values = [...numeral].map((letter) => ROMAN[letter] ?? NaN);
  return values.reduce(
    (sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
    0,
  );
}

function readingsOf(count: string, style: string): Reading[] {
  if (DIGIT.test(count)) {
    const levels = count.split('.').map(decimalValue);
    const value = levels.pop() ?? 0;
    return [{ series: levels.length > 0 ? `under ${levels.join('.')}` : `1${style}`, value }];
  }
  const lower = count.toLowerCase();
  const kind = `${lower === count ? 'lower' : 'upper'}${style}`;
  return [
    { series: `letter ${kind}`, value: lower.length === 1 ? parseInt(lower, 36) - 9 : NaN },
    { series: `roman ${kind}`, value: romanValue(lower) },
  ].filter(({ value }) => value > 0);
}

function enclosedValue(marker: string): number {
  return Number(marker.replace('🔟', '10').normalize('NFKC').replace(/\D/g, ''));
}

function markerOf({ text: line, indented }: Line): Marker | null {
  const enclosed = ENCLOSED.exec(line)?.[0];
  const [whole = enclosed, open = '', count = '', spaced, wide] = MARKER.exec(line) ?? [];
  if (!whole) return null;
  const close = spaced ?? wide ?? '';
  // Without a closing mark only an outline's "1.2" counts.
  if (!enclosed && !close && !count.includes('.')) return null;
  const readings = enclosed
    ? [{ series: '①', value: enclosedValue(enclosed) }]
    : readingsOf(count, open + close);
  return {
    length: whole.length,
    tabbed: Boolean(close) && whole.includes('\t'),
    indented,
    count,
    readings,
  };
}

/** A list that was copied from its middle needs this many steps, since two dates can be neighbours. */
const RUN_FROM_MIDDLE = 3;

type Run = { first: number; last: number; lines: number[] };

/** For each series, its stretches of markers that count up by one. */
function runsOf(markers: readonly (Marker | null)[]): Map<string, Run[]> {
  const runs = new Map<string, Run[]>();
  markers.forEach((marker, line) => {
    for (const { series, value } of marker?.readings ?? []) {
      const ofSeries = runs.get(series) ?? [];
      runs.set(series, ofSeries);
      // A nested list interrupts its parent's, which then goes on.
      const run = ofSeries
        .slice(-8)
        .reverse()
        .find(({ last }) => last === value - 1);
      if (run) Object.assign(run, { last: value }).lines.push(line);
      else ofSeries.push({ first: value, last: value, lines: [line] });
    }
  });
  return runs;
}

/** Whether a marker begins a list under the line above, as "2.1" or "a." does under "2.". */
function opensLevel(marker: Marker, above: Marker): boolean {
  if (marker.count.includes('.')) return marker.count === `${above.count}.1`;
  return marker.indented && marker.readings.some(({ value }) => value === 1);
}

function numberedLines(markers: readonly (Marker | null)[]): Set<number> {
  const numbered = new Set<number>();
  const keep = (run: Run): void => run.lines.forEach((line) => numbered.add(line));
  const runs = runsOf(markers);
  const outlined = [...runs].some(
    ([series, ofSeries]) =>
      series.startsWith('under') && ofSeries.some(({ first, last }) => first === 1 && last > 1),
  );
  for (const [series, ofSeries] of runs) {
    const fromOne = ofSeries.filter(({ first }) => first === 1);
    if (series.startsWith('under')) {
      if (outlined) fromOne.forEach(keep);
      continue;
    }
    ofSeries
      .filter(({ first, lines }) => lines.length >= (first <= 1 ? 2 : RUN_FROM_MIDDLE))
      .forEach(keep);
    // Markdown lets every item be "1.".
    if (series.startsWith('1') && fromOne.length > 1 && fromOne.length === ofSeries.length)
      fromOne.forEach(keep);
  }
  markers.forEach((marker, line) => {
    const above = markers[line - 1];
    if (marker?.tabbed) numbered.add(line);
    if (!marker || !above || !opensLevel(marker, above)) return;
    if (above.readings.some(({ value }) => value === 1)) numbered.add(line - 1);
    if (numbered.has(line - 1)) numbered.add(line);
  });
  return numbered;
}

/** The lines, with the numbers gone that number them. */
export function withoutNumbering(lines: readonly Line[]): string[] {
  const markers = lines.map(markerOf);
  const numbered = numberedLines(markers);
  return lines.map(({ text }, line) =>
    numbered.has(line) ? text.slice(markers[line]?.length) : text,
  );
}
