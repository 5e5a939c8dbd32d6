import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { cleanLine, isBlank, lengthProblem, TEXT_LIMITS } from '../text/text';
import type { TaskValues } from './fields';

export type RemoteSource = 'apple' | 'google';
export type Source = 'local' | RemoteSource;

export const SOURCE_NAMES: Record<Source, string> = {
  local: 'Local',
  apple: 'Apple Reminders',
  google: 'Google Tasks',
};

export const LOCAL_LIST_ID = 'local';

export type TaskList = {
  id: string;
  source: Source;
  externalId: string | null;
  name: string;
  enabled: boolean;
};

/** A task as screens see it. `hidden` means that its list is switched off. */
export type Task = TaskValues & {
  id: string;
  source: Source;
  listId: string;
  listName: string;
  /** Set on a subtask. */
  parent: { id: string; title: string } | null;
  doneAt: number | null;
  deleted: boolean;
  hidden: boolean;
  /** Higher is newer, and nearer the top. */
  position: number;
};

export function isListed(task: Task): boolean {
  return !task.deleted && !task.hidden;
}

/** Remote titles may be blank or have line breaks, and are stored as they came. */
export function displayTitle({ title }: { title: string }): string {
  return cleanLine(title) || 'Untitled';
}

const SHORT_TITLE = 60;

/** For a message that names a task in passing. */
export function shortTitle(task: { title: string }): string {
  const characters = [...splitGraphemes(displayTitle(task))];
  return characters.slice(0, SHORT_TITLE).join('') + (characters.length > SHORT_TITLE ? '…' : '');
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * A title for an English sentence. A right-to-left one is isolated, after a left-to-right mark, or
 * it would turn the whole sentence round.
 */
export function quoted(task: { title: string }): string {
  const title = shortTitle(task);
  return RIGHT_TO_LEFT.test(title) ? `\u200E“\u2068${title}\u2069”` : `“${title}”`;
}

export function titleProblem(title: string): string | null {
  return isBlank(title)
    ? 'Give the task a title.'
    : lengthProblem('The title', title, TEXT_LIMITS.title);
}

/** A list sorted newest first, after `changed` tasks entered it, left it or changed in it. */
export function withChanges(
  tasks: readonly Task[],
  changed: readonly Task[],
  belongs: (task: Task) => boolean,
): Task[] {
  const byId = new Map(changed.map((task) => [task.id, task]));
  const entering = changed.filter(belongs).sort((a, b) => a.position - b.position);
  const next: Task[] = [];
  for (const task of tasks) {
    while (entering.length > 0 && (entering[entering.length - 1]?.position ?? 0) > task.position)
      next.push(...entering.splice(-1));
    if (byId.has(task.id)) continue;
    // A subtask's row names its parent.
    const parent = task.parent && byId.get(task.parent.id);
    next.push(
      parent
        ? { ...task, parent: parent.deleted ? null : { id: parent.id, title: parent.title } }
        : task,
    );
  }
  return next.concat(entering.reverse());
}

/** A repeat's occurrences all go by the id of the first. */
export function seriesOf({ id, seriesId }: Pick<Task, 'id' | 'seriesId'>): string {
  return seriesId ?? id;
}
