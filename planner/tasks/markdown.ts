// Markdown is read a line at a time, since most pasted lists are not Markdown documents.
import { Lexer, type MarkedToken, type Token } from 'marked';

import { isBlank } from '../text/text';

export type PlainText = { text: string; addresses: string[] };

const MARKUP = /[*_~`[\\]/g;
/** Nobody writes a line with more, and the lexer's time grows faster than their number. */
const MOST_MARKS = 60;
const WINDOWS_PATH = /\b[a-z]:\\|\\[a-z\d]/i;

// Stars and underscores with these beside them are in a sum or a name: 2*3*4, __init__.py.
const JOINS_BEFORE = /[a-z\d)/\\=]/i;
const JOINS_AFTER = /^(?:\d|\.[a-z])/;

const TABLE_ROW = /^\|.*\|$/;
const TABLE_CELL = /(?:\\\||[^|])+/g;

/** A line's words without emphasis, and the addresses that its links led to. */
export function withoutMarkdown(line: string): PlainText {
  const marks = line.match(MARKUP)?.length ?? 0;
  if (marks === 0 || marks > MOST_MARKS) return { text: line, addresses: [] };
  const addresses = new Set<string>();

  function wordsOfToken(token: MarkedToken, before: string, after: string): string {
    const joined = JOINS_BEFORE.test(before.slice(-1));
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return joined || JOINS_AFTER.test(after) ? token.raw : wordsOf(token.tokens);
      case 'link':
      case 'image': {
        if (joined || !/^!?\[/.test(token.raw)) return token.raw;
        const words = wordsOf(token.tokens);
        if (isBlank(words)) return token.href;
        if (words !== token.href) addresses.add(token.href);
        return words;
      }
      case 'codespan':
        return joined ? token.raw : token.text;
      case 'escape':
        return WINDOWS_PATH.test(line) ? token.raw : token.text;
      default:
        return token.raw;
    }
  }

  function wordsOf(tokens: readonly Token[]): string {
    return tokens
      .map((token, at) =>
        wordsOfToken(token as MarkedToken, tokens[at - 1]?.raw ?? '', tokens[at + 1]?.raw ?? ''),
      )
      .join('');
  }

  const text = wordsOf(Lexer.lexInline(line));
  return { text, addresses: [...addresses] };
}

/** The `|---|---|` under a table's heading. */
export function isTableRule(line: string): boolean {
  return /^[\s|:-]+$/.test(line) && line.includes('|') && line.includes('-');
}

/** For each line, its cells if it is a table's row. */
export function tableRows(lines: readonly string[]): (string[] | null)[] {
  let underRule = false;
  return lines.map((line) => {
    underRule = isTableRule(line) || (underRule && line.includes('|'));
    const cells = line.trim().match(TABLE_CELL) ?? [];
    return underRule || TABLE_ROW.test(line.trim())
      ? cells.map((cell) => cell.replaceAll('\\|', '|').trim())
      : null;
  });
}
