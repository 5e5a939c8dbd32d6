import type { CalendarDate } from '../day/day';
import { counted, formatCount } from '../text/format';
import { SOMEDAY, type TaskValues } from './fields';
import { MY_LIST } from './lists';
import { describePaste, type PastedList } from './pasted-list';
import type { Until } from './putting-off';
import { quoted } from './task';
import { type DateContext, dayName } from './wording';

type Titled = { title: string };

/** What a change did, for its toast. */
export type ChangeReport =
  | {
      kind: 'edited' | 'reopened' | 'broughtBack' | 'picked' | 'left' | 'discarded';
      task: Titled;
    }
  | { kind: 'added'; task: Titled; list: string; due?: CalendarDate | null }
  | { kind: 'deleted'; task: TaskValues }
  | { kind: 'pasted'; pasted: PastedList }
  | { kind: 'done'; task: Titled; next?: CalendarDate | null }
  // `early` of the `count` tasks come back sooner than `until`, on their due dates.
  | { kind: 'putOff'; task: TaskValues; until: Until; count: number; early: number }
  | { kind: 'slotted'; task: Titled; slot: number }
  | { kind: 'listMade' | 'listRenamed' | 'listDeleted'; list: string }
  | { kind: 'linesCorrected' };

function describePuttingOff(
  { task, until, count, early }: ChangeReport & { kind: 'putOff' },
  context: DateContext,
): string {
  const wait = until === SOMEDAY ? 'under Later' : `until ${dayName(until, context)}`;
  if (count > 1) {
    const sooner = early > 0 ? ` ${formatCount(early)} will be back sooner, when due.` : '';
    return `${counted(count, 'task')} wait ${wait}.${sooner}`;
  }
  return early > 0 && task.due
    ? `${quoted(task)} comes back on its due date, ${dayName(task.due, context)}.`
    : `${quoted(task)} waits ${wait}.`;
}

export function describeChange(report: ChangeReport, context: DateContext): string {
  switch (report.kind) {
    case 'added':
      return `Added ${quoted(report.task)} to ${report.list}${report.due ? `, for ${dayName(report.due, context)}` : ''}.`;
    case 'pasted':
      return describePaste(report.pasted);
    case 'edited':
      return `Saved ${quoted(report.task)}.`;
    case 'done':
      return `${quoted(report.task)} is done.${report.next ? ` Next: ${dayName(report.next, context)}.` : ''}`;
    case 'reopened':
      return `${quoted(report.task)} is open again.`;
    case 'deleted':
      return `Deleted ${quoted(report.task)}.${report.task.repeat && !report.task.done ? ' It will not repeat.' : ''}`;
    case 'putOff':
      return describePuttingOff(report, context);
    case 'broughtBack':
      return `${quoted(report.task)} is back.`;
    case 'picked':
      return `Picked ${quoted(report.task)}.`;
    case 'left':
      return `Left ${quoted(report.task)} as it is.`;
    case 'discarded':
      return `Discarded your edit to ${quoted(report.task)}.`;
    case 'slotted':
      return `${quoted(report.task)} is now in slot ${report.slot}.`;
    case 'listMade':
      return `Made the list ${quoted({ title: report.list })}.`;
    case 'listRenamed':
      return `The list is now ${quoted({ title: report.list })}.`;
    case 'listDeleted':
      return `Deleted the list ${quoted({ title: report.list })}. Its tasks are in ${MY_LIST.name}.`;
    case 'linesCorrected':
      return 'Saved your lines.';
  }
}
