import Papa from 'papaparse';

import { cleanLine, isBlank, joinLines } from '../text/text';
import { isTableRule, tableRows, withoutMarkdown } from './markdown';
import { withoutNumbering } from './numbering';
import {
  isList,
  LINE_BREAK,
  type LineKind,
  type NewTask,
  type PastedList,
  typedTasks,
  withoutMarks,
} from './pasted-list';

const HEADING = /^#{1,6}\s+\S/;
const UNDERLINE = /^={3,}\s*$/;
const RULE = /^(?:(?:[-*_=–—]\s*){3,}|(?:`{3,}|~{3,})\w*)$/;
// Chat apps put these beside a bullet or a number. Further on, they may order a title's words.
const INVISIBLE = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const BEFORE_WORDS = /^(?:\P{L}|[a-z]{1,7}(?=[.)\]\t])){0,40}/iu;
// A spreadsheet quotes only a cell that holds a line break, a tab or a quotation mark.
const QUOTED_CELL = /(?:^|[\t\r\n])"(?:[^"\t\r\n]*)(?:[\t\r\n]|"")/;

type Line = { text: string; kind: LineKind; addresses: string[] };
type Row = { cells: string[]; underlined: boolean };

function withPlainStart(line: string): string {
  return line.replace(BEFORE_WORDS, (start) => start.replace(INVISIBLE, ''));
}

/** Each line without its indent, bullet, number, checkbox and Markdown. */
function readLines(lines: readonly string[]): Line[] {
  const bare = lines.map((line) => {
    const { text, addresses } = withoutMarkdown(line.trimStart());
    const marks = HEADING.test(text) ? { text, kind: 'heading' as const } : withoutMarks(text);
    return { ...marks, addresses, indented: /^\s/.test(line) };
  });
  const unnumbered = withoutNumbering(bare);
  return bare.map((line, index) => {
    const text = unnumbered[index] ?? line.text;
    // Markdown puts a checkbox after the number.
    const boxed = text !== line.text && line.kind === 'open';
    return { ...line, ...(boxed ? withoutMarks(text) : { text }) };
  });
}

function noteLines(cell: string): string[] {
  const { text, addresses } = withoutMarkdown(cell.trim());
  return [text, ...addresses];
}

function listOf(rows: readonly Row[]): PastedList {
  const lines = readLines(rows.map(({ cells: [title = ''] }) => title))
    .map(({ text, kind, addresses }, index) => {
      const { cells = [], underlined = false } = rows[index] ?? {};
      const notes = joinLines([...addresses, ...cells.slice(1).flatMap(noteLines)]);
      return { title: cleanLine(text), notes: notes || null, kind: underlined ? 'heading' : kind };
    })
    .filter(({ title }) => title !== '');
  const count = (kind: LineKind): number => lines.filter((line) => line.kind === kind).length;
  return {
    tasks: lines
      .filter(({ kind }) => kind === 'open' || kind === 'done')
      .map(({ title, notes, kind }): NewTask => ({ title, notes, done: kind === 'done' })),
    headings: count('heading'),
    cancelled: count('cancelled'),
  };
}

function rowsOf(text: string): string[][] {
  const even = text.replace(/\r\n?/g, '\n');
  const quoted =
    QUOTED_CELL.test(even) && Papa.parse<string[]>(even, { delimiter: '\t', newline: '\n' });
  // Quotation marks that do not pair up as a spreadsheet's do are part of the text.
  return quoted && quoted.errors.length === 0
    ? quoted.data
    : text.split(LINE_BREAK).map((line) => line.split('\t'));
}

/** A tab after a bullet or a number sets it off, and separates no cells. */
function cellsOf(row: readonly string[]): string[] {
  const start = row.findIndex((cell) => !isBlank(cell));
  const [first, second, ...others] = row.slice(start).filter((cell) => !isBlank(cell));
  if (first === undefined) return [];
  const indent = start > 0 ? '\t' : '';
  if (second === undefined) return [indent + first];
  const [{ text: mark } = { text: '' }] = readLines([`${first}\t`]);
  // Word writes an outline's "1.2" with no closing mark. Whether it counts is decided in its list.
  const outline = others.length === 0 && /^\s*\d+(?:\.\d+)+$/.test(first);
  return isBlank(mark) || outline
    ? [`${indent}${first}\t${second}`, ...others]
    : [indent + first, second, ...others];
}

/** A bullet's line is a task, whatever is drawn under it. */
function isUnderlined(line: string, below: string): boolean {
  if (isTableRule(below)) return line.includes('|');
  return UNDERLINE.test(below) && /^\p{L}/u.test(line);
}

function readRows(text: string): Row[] {
  const rows = rowsOf(text).map((row) => row.map(withPlainStart));
  const lines = rows.map((row) => row.join('\t'));
  const tables = tableRows(lines);
  return lines.flatMap((line, at) => {
    const cells = isTableRule(line) ? [] : cellsOf(tables[at] ?? rows[at] ?? []);
    if (cells[0] === undefined || (cells.length === 1 && RULE.test(cells[0].trim()))) return [];
    const opensBlock = tables[at + 1] ? !tables[at - 1] : isBlank(lines[at - 1] ?? '');
    return [{ cells, underlined: opensBlock && isUnderlined(line, lines[at + 1] ?? '') }];
  });
}

function parseLine(line: string): PastedList {
  const { text, addresses } = withoutMarkdown(withPlainStart(cleanLine(line)));
  const notes = joinLines(addresses) || null;
  return { tasks: typedTasks(text).map((task) => ({ ...task, notes })), headings: 0, cancelled: 0 };
}

/** The tasks in a text from a notes app, a document, a chat, Markdown or a spreadsheet. */
export function parseList(text: string): PastedList {
  if (!isList(text)) return parseLine(text);
  const rows = readRows(text);
  const [only] = rows.length === 1 ? rows : [];
  return listOf(
    only && !only.underlined ? only.cells.map((cell) => ({ ...only, cells: [cell] })) : rows,
  );
}
