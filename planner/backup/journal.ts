import { GRATEFUL_FIELDS } from '../check-in/check-in';
import { displayTitle } from '../tasks/task';
import { formatDate, type Locale } from '../text/format';
import { cleanLine } from '../text/text';
import type { FinishedDay, SavedSlot } from './backup';

// Markup anywhere, what would open a block, and what common viewers turn into a link or an emoji.
const MARKUP = /[\\`*_[\]<>&~|#$^={}@]|^[-+]|%(?=%)|:(?=[^\s\d])/g;
const NUMBER_OR_WWW = /(^\d+(?=[.)](?: |$))|www(?=\.))/gi;

const TITLE = '# Journal';
const GRATEFUL = '**Grateful for**';

// Seen from here every date has its year, as it should in a file that is kept.
const LONG_AGO = '1970-01-01';

function asText(text: string): string {
  return cleanLine(text).replace(MARKUP, '\\$&').replace(NUMBER_OR_WWW, '$1\\');
}

function taskLine(task: Pick<SavedSlot, 'title' | 'done'>, note: string | false): string {
  return `- [${task.done ? 'x' : ' '}] ${asText(displayTitle(task))}${note ? ` *(${note})*` : ''}`;
}

function dayBlocks(day: FinishedDay, locale: Locale): string[] {
  return [
    `## ${formatDate(locale, day.date, 'long', LONG_AGO)}`,
    GRATEFUL,
    GRATEFUL_FIELDS.map((field) => `- ${asText(day[field])}`).join('\n'),
    '**Looking forward to**',
    asText(day.excitement),
    '**Focus 4**',
    [
      ...day.slots.map((slot) => taskLine(slot, slot.removed && 'removed')),
      ...day.swappedOut.map(({ title }) => taskLine({ title, done: true }, 'swapped out')),
    ].join('\n'),
  ];
}

export function journalMarkdown(days: readonly FinishedDay[], locale: Locale): string {
  return `${[TITLE, ...days.flatMap((day) => dayBlocks(day, locale))].join('\n\n')}\n`;
}

export function isJournal(text: string): boolean {
  return text.startsWith(TITLE) && text.includes(GRATEFUL);
}
