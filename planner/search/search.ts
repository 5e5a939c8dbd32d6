import type { Task } from '../tasks/task';
import { fold } from './fold';
import { looseMatcher } from './loose-match';

/** With a screenful of exact matches, loose ones would never be seen. */
const ENOUGH_EXACT = 20;

/** `place` is the task's list and parent. */
export type Folded = { title: string; place: string; notes: string };
const foldedTasks = new WeakMap<Task, Folded>();

function folded(task: Task): Folded {
  let text = foldedTasks.get(task);
  if (!text) {
    text = {
      title: wordsOf(task.title).join(' '),
      place: fold(task.parent ? `${task.listName} ${task.parent.title}` : task.listName),
      notes: task.notes ? fold(task.notes) : '',
    };
    foldedTasks.set(task, text);
  }
  return text;
}

/** Does ahead of time what the first keystroke would otherwise wait for. */
export function prepareSearch(tasks: readonly Task[]): void {
  tasks.forEach(folded);
}

export function wordsOf(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

function isExactTitle(task: Task, query: string): boolean {
  return folded(task).title === wordsOf(query).join(' ');
}

/** The result that adding the query as a task would double. */
export function twinOf(results: readonly Task[], query: string): Task | undefined {
  return results.find((task) => isExactTitle(task, query));
}

/** From 0, the whole title, to 5, found only with its place, and 6, with its notes. -1 for no exact match. */
function exactTier({ title, place, notes }: Folded, phrase: string, words: string[]): number {
  const at = title.indexOf(phrase);
  if (at === 0) return title.length === phrase.length ? 0 : 1;
  if (at > 0) return title.includes(` ${phrase}`) ? 2 : 3;
  let tier = 4;
  for (const word of words) {
    if (title.includes(word)) continue;
    if (place.includes(word)) tier = Math.max(tier, 5);
    else if (notes.includes(word)) tier = 6;
    else return -1;
  }
  return tier;
}

/** Exact matches first, then loose ones. Equal matches keep the order of `items`. */
export function search<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => Folded,
): Item[] {
  const words = wordsOf(query);
  const phrase = words.join(' ');
  const tiers: Item[][] = [[], [], [], [], [], [], []];
  const others: Item[] = [];
  for (const item of items) (tiers[exactTier(textOf(item), phrase, words)] ?? others).push(item);
  const exact = ([] as Item[]).concat(...tiers);
  if (exact.length >= ENOUGH_EXACT) return exact;

  const resembles = looseMatcher(words);
  const loose = others.flatMap((item) => {
    const match = resembles(textOf(item).title);
    return match ? [{ item, score: match.score }] : [];
  });
  return exact.concat(loose.sort((a, b) => b.score - a.score).map(({ item }) => item));
}

export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  return search(tasks, query, folded);
}

/** Return and the offer to add look no further down the results than this. */
const LEADING = 20;

/** The leading results that are open, or that a finished day already has in a slot. */
export function pickableResults(results: readonly Task[], slotIds: readonly string[]): Task[] {
  return results.slice(0, LEADING).filter(({ id, done }) => !done || slotIds.includes(id));
}

/**
 * The result that Return picks: the first that is not picked yet. Null when Return adds the query
 * as a new task, because nothing matches it or only a pick resembles it.
 */
export function returnTarget(
  results: readonly Task[],
  query: string,
  pickedIds: readonly string[],
): Task | null {
  const [top] = results;
  if (!top) return null;
  if (isExactTitle(top, query)) return top;
  const free = results.find(({ id }) => !pickedIds.includes(id));
  if (free) return free;
  const words = wordsOf(query);
  return exactTier(folded(top), words.join(' '), words) < 0 ? null : top;
}

/** The words of a query that only the task's notes account for. */
export function wordsOnlyInNotes(task: Task, query: string): string[] {
  const { title, place, notes } = folded(task);
  return wordsOf(query).filter(
    (word) => notes.includes(word) && !title.includes(word) && !place.includes(word),
  );
}
