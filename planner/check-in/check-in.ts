import { isList, tasksProblem, typedTasks } from '../tasks/pasted-list';
import { displayTitle, quoted, type Task } from '../tasks/task';
import { counted } from '../text/format';
import { isBlank, lengthProblem, TEXT_LIMITS } from '../text/text';
import type { Addition, Batch } from './addition-types';
import { reordered, type Slot, slotRefusal, SLOTS } from './focus';

export type Step = 1 | 2 | 3;

export const GRATEFUL_FIELDS = ['grateful1', 'grateful2', 'grateful3'] as const;
export const LINE_FIELDS = [...GRATEFUL_FIELDS, 'excitement'] as const;
export type LineField = (typeof LINE_FIELDS)[number];

/** The four lines that a person writes each morning. */
export type Lines = Record<LineField, string>;

export const LINE_RULES: Record<LineField, { name: string; limit: number }> = {
  grateful1: { name: 'Grateful 1', limit: TEXT_LIMITS.grateful },
  grateful2: { name: 'Grateful 2', limit: TEXT_LIMITS.grateful },
  grateful3: { name: 'Grateful 3', limit: TEXT_LIMITS.grateful },
  excitement: { name: 'Daily excitement', limit: TEXT_LIMITS.excitement },
};

/** The title lets a note name a pick whose task is gone. */
export type PickedTask = { id: string; title: string };

export type Draft = Lines & {
  step: Step;
  /** One for each slot. */
  picks: (PickedTask | null)[];
  /** What stands in "Add task" and has not been added yet. */
  newTask: string;
  /** What has left "Add task" and is not stored yet. */
  adding: Addition[];
  /** What was added during this check-in, oldest first. */
  added: Batch[];
  editedAt: number;
};

export const BLANK_DRAFT: Draft = {
  step: 1,
  grateful1: '',
  grateful2: '',
  grateful3: '',
  excitement: '',
  picks: SLOTS.map(() => null),
  newTask: '',
  adding: [],
  added: [],
  editedAt: 0,
};

export type CheckInAction =
  | { kind: 'type'; field: LineField | 'newTask'; text: string }
  // `slot` is the one that it had before, and gets again if that is still free.
  | { kind: 'pick'; task: Task; slot?: number }
  // Fills the free slots in order, passing over tasks that cannot enter one.
  | { kind: 'pickAll'; tasks: readonly Task[] }
  | { kind: 'unpick'; id: string }
  | { kind: 'reorder'; from: Slot; to: Slot }
  // `from` makes a second tap on the same button do nothing.
  | { kind: 'next' | 'back'; from: Step };

/** `news` describes a change, and `refusal` why there was none. */
export type Outcome = { draft: Draft; news?: string; refusal?: string };

export function pickedIds(draft: Pick<Draft, 'picks'>): string[] {
  return draft.picks.flatMap((pick) => (pick ? [pick.id] : []));
}

export function hasWords(lines: Lines): boolean {
  return LINE_FIELDS.some((field) => !isBlank(lines[field]));
}

export function hasAnswers(draft: Draft): boolean {
  return hasWords(draft) || pickedIds(draft).length > 0;
}

export function hasTaskText(draft: Draft): boolean {
  return !isBlank(draft.newTask) || draft.adding.length > 0;
}

export function hasContent(draft: Draft): boolean {
  return hasAnswers(draft) || hasTaskText(draft);
}

export function lineProblem(field: LineField, text: string): string | null {
  const { name, limit } = LINE_RULES[field];
  return isBlank(text) ? `${name} is empty.` : lengthProblem(name, text, limit);
}

export function linesProblem(lines: Lines, fields: readonly LineField[]): string | null {
  return fields.map((field) => lineProblem(field, lines[field])).find(Boolean) ?? null;
}

const GRATITUDES_LEFT = [
  null,
  'Add one more to continue.',
  'Add two more to continue.',
  'Add three to continue.',
];

const PICKS_LEFT = [
  null,
  'Pick one more task.',
  'Pick two more tasks.',
  'Pick three more tasks.',
  'Pick four tasks.',
];

/** What keeps a step's button disabled, in the words of its hint. Null when nothing does. */
export function whatIsMissing(draft: Draft, step: Step): string | null {
  switch (step) {
    case 1: {
      const filled = GRATEFUL_FIELDS.filter((field) => !isBlank(draft[field]));
      return (
        linesProblem(draft, filled) ??
        GRATITUDES_LEFT[GRATEFUL_FIELDS.length - filled.length] ??
        null
      );
    }
    case 2:
      return isBlank(draft.excitement)
        ? 'Add one to continue.'
        : lineProblem('excitement', draft.excitement);
    case 3:
      return (
        PICKS_LEFT[SLOTS.length - new Set(pickedIds(draft)).size] ??
        (isList(draft.newTask)
          ? 'Add the list in “Add task”, or clear it.'
          : tasksProblem(typedTasks(draft.newTask)))
      );
  }
}

export function tooFewTasksHint(openTasks: number): string | null {
  const needed = SLOTS.length - openTasks;
  return needed > 0 ? `Add ${counted(needed, 'more task')}, then pick four.` : null;
}

export function firstUnfinishedStep(draft: Draft): Step | null {
  return ([1, 2, 3] as const).find((step) => whatIsMissing(draft, step)) ?? null;
}

/** A stored draft resumes at its step, or at an earlier one that is no longer valid. */
export function resume(draft: Draft): Draft {
  const unfinished = firstUnfinishedStep(draft);
  return unfinished !== null && unfinished < draft.step ? { ...draft, step: unfinished } : draft;
}

export function withoutPicks(draft: Draft, ids: readonly string[]): Draft {
  return {
    ...draft,
    picks: draft.picks.map((pick) => (pick && ids.includes(pick.id) ? null : pick)),
  };
}

export function droppedPicksNote(picks: readonly PickedTask[]): string {
  const names = picks.map(quoted).join(' and ');
  return picks.length === 1
    ? `${names} is no longer open, so its slot is free again.`
    : `${names} are no longer open, so their slots are free again.`;
}

export const SLOTS_FULL = 'You have four. Deselect one first.';

function pick(draft: Draft, task: Task, slot = 0): Outcome {
  const refusal = slotRefusal(task, pickedIds(draft));
  if (refusal) return { draft, refusal };
  const free = draft.picks[slot - 1] === null ? slot - 1 : draft.picks.indexOf(null);
  if (free < 0) return { draft, refusal: SLOTS_FULL };
  const picks = draft.picks.map((taken, index) =>
    index === free ? { id: task.id, title: task.title } : taken,
  );
  return { draft: { ...draft, picks }, news: `Slot ${free + 1}: ${displayTitle(task)}` };
}

function pickAll(draft: Draft, tasks: readonly Task[]): Outcome {
  let all: Outcome = { draft };
  for (const task of tasks) {
    const one = pick(all.draft, task);
    if (one.news)
      all = { draft: one.draft, news: all.news ? `${all.news}. ${one.news}` : one.news };
    else if (!all.news) all = one;
    if (!all.draft.picks.includes(null)) break;
  }
  return all;
}

function unpick(draft: Draft, id: string): Outcome {
  const index = draft.picks.findIndex((taken) => taken?.id === id);
  if (index < 0) return { draft };
  return { draft: withoutPicks(draft, [id]), news: `Slot ${index + 1} cleared` };
}

function goTo(draft: Draft, step: Step): Outcome {
  return { draft: { ...draft, step }, news: `Step ${step} of 3` };
}

export function applyAction(draft: Draft, action: CheckInAction): Outcome {
  switch (action.kind) {
    case 'type':
      return { draft: { ...draft, [action.field]: action.text } };
    case 'pick':
      return pick(draft, action.task, action.slot);
    case 'pickAll':
      return pickAll(draft, action.tasks);
    case 'reorder':
      return {
        draft: { ...draft, picks: reordered(draft.picks, action.from, action.to) },
        news: `Moved to slot ${action.to}`,
      };
    case 'unpick':
      return unpick(draft, action.id);
    case 'back':
      if (action.from !== draft.step || draft.step === 1) return { draft };
      return goTo(draft, draft.step === 3 ? 2 : 1);
    case 'next': {
      if (action.from !== draft.step || draft.step === 3) return { draft };
      const refusal = whatIsMissing(draft, draft.step);
      return refusal ? { draft, refusal } : goTo(draft, draft.step === 1 ? 2 : 3);
    }
  }
}
