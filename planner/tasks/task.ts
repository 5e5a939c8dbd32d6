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

/** A list's name with its source, since Apple and Google may both have one called "Work". */
export function listLabel({ name, source }: TaskList): string {
  return source === 'local' ? name : `${name} · ${SOURCE_NAMES[source]}`;
}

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
  const changedIds = new Set(changed.map((task) => task.id));
  return tasks
    .filter((task) => !changedIds.has(task.id))
    .concat(changed.filter(belongs))
    .sort((a, b) => b.position - a.position);
}
