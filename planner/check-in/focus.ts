import { displayTitle, quoted, type Task } from '../tasks/task';

export type Slot = 1 | 2 | 3 | 4;
export const SLOTS: readonly Slot[] = [1, 2, 3, 4];

/** One slot of a finished check-in. */
export type FocusCard = {
  slot: Slot;
  task: Task;
  titleAtSelection: string;
  /** Follows the task while its day lasts, and so stands still once the day has ended. */
  doneAtEndOfDay: boolean;
  /** The task was ticked, and its source has since reopened it for its next date. */
  repeated: boolean;
  /** The task was deleted before its day ended. */
  removed: boolean;
};

export function newCard(slot: Slot, task: Task): FocusCard {
  const titleAtSelection = task.title;
  return { slot, task, titleAtSelection, doneAtEndOfDay: false, repeated: false, removed: false };
}

/** What stood in slot `from` now stands in `to`, and those between have moved up or down. */
export function reordered<Item>(inSlots: readonly Item[], from: Slot, to: Slot): Item[] {
  const items = [...inSlots];
  items.splice(to - 1, 0, ...items.splice(from - 1, 1));
  return items;
}

/** Why a task cannot enter a slot, by any route. Null when it can. */
export function slotRefusal(task: Task, focusIds: readonly string[]): string | null {
  const name = quoted(task);
  if (task.deleted) return `${name} was removed.`;
  if (task.done) return `${name} is already done.`;
  if (task.hidden) return `${name} is in a list that is switched off.`;
  if (focusIds.includes(task.id)) return `${name} is already in your Focus 4.`;
  return null;
}

export function focusIdsOf(cards: readonly FocusCard[]): string[] {
  return cards.map((card) => card.task.id);
}

export function isTicked(card: FocusCard): boolean {
  return card.task.done || (card.repeated && card.doneAtEndOfDay);
}

export function isFocusComplete(cards: readonly FocusCard[]): boolean {
  return cards.filter((card) => !card.task.deleted && isTicked(card)).length === SLOTS.length;
}

export function cardTitle({ task }: FocusCard): string {
  return task.deleted ? 'Task removed' : displayTitle(task);
}
