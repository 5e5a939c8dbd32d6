import Papa from 'papaparse';

import { withoutNumbering } from './numbering';
import {
  isList,
  LINE_BREAK,
  type NewTask,
  type PastedList,
  typedTasks,
  withoutMarks,
} from './pasted-list';
import { cleanLine, isBlank, joinLines } from '../text/text';

const INDENT = /^[\s\u200B]*/;
const HEADING = /^#{1,6}\s+\S/;
const RULE = /^(?:[-*_=–—]\s*){3,}$/;
// A spreadsheet quotes only a cell that holds a line break, a tab or a quotation mark.
const QUOTED_CELL = /(?:^|[\t\r\n])"(?:[^"\t\r\n]*)(?:[\t\r\n]|"")/;

type Line = { text: string; done: boolean; heading: boolean };

/** Each line without its indent, bullet, number and checkbox. */
function readLines(lines: readonly string[]): Line[] {
  const bare = lines.map((line) => {
    const text = line.replace(INDENT, '');
    return { ...withoutMarks(text), indented: text !== line, heading: HEADING.test(text) };
  });
  return withoutNumbering(bare).map((text, index) => {
    const { done = false, heading = false, text: numbered } = bare[index] ?? {};
    // Markdown puts a checkbox after the number.
    const rest = text === numbered ? { text, done } : withoutMarks(text);
    return { text: rest.text, done: done || rest.done, heading };
  });
}

function listOf(lines: readonly Line[], notes: readonly string[] = []): PastedList {
  const tasks = lines.flatMap(({ text, done, heading }, index): NewTask[] =>
    heading || isBlank(text) ? [] : [{ title: cleanLine(text), notes: notes[index] || null, done }],
  );
  return { tasks, headings: lines.filter(({ heading }) => heading).length };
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
  const [{ text: mark } = { text: '' }] = readLines([`${first}\t`]);
  if (second === undefined) return [indent + first];
  // Word writes an outline's "1.2" with no closing mark. Whether it counts is decided in its list.
  const outline = others.length === 0 && /^\s*\d+(?:\.\d+)+$/.test(first);
  return isBlank(mark) || outline
    ? [`${indent}${first}\t${second}`, ...others]
    : [indent + first, second, ...others];
}

/** The tasks in a text from a notes app, a document, Markdown or a spreadsheet. */
export function parseList(text: string): PastedList {
  if (!isList(text)) return { tasks: typedTasks(text), headings: 0 };
  const rows = rowsOf(text)
    .map(cellsOf)
    .filter(([first]) => first !== undefined && !RULE.test(first.trim()));
  if (rows.length === 1) return listOf(readLines(rows.flat()));
  return listOf(
    readLines(rows.map(([title = '']) => title)),
    rows.map((cells) => joinLines(cells.slice(1).map((cell) => cell.trim()))),
  );
}
