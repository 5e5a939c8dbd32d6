import * as v from 'valibot';

import { TASK_FIELDS } from '@/planner/tasks/fields';
import { fitsInDraft } from '@/planner/tasks/pasted-list';

import type { KeyValues } from './key-values';

const KEY = 'forms';

// Each part falls back alone: a damaged date must not cost the words beside it.
const TEXT = v.fallback(v.string(), '');
const DATE = v.pipe(v.string(), v.isoDate());
const TASK_VALUES = v.object({
  title: TEXT,
  notes: TEXT,
  due: v.fallback(v.nullable(v.union([DATE, v.literal('')])), null),
  repeat: v.fallback(TASK_FIELDS.repeat.schema, null),
  listId: TEXT,
  newList: v.fallback(v.nullable(v.string()), null),
});
const LINES = v.object({ grateful1: TEXT, grateful2: TEXT, grateful3: TEXT, excitement: TEXT });

const TASK_FORM = v.object({
  kind: v.literal('task'),
  /** Also the id of the task that the form creates, if it creates one. */
  id: v.string(),
  /** The day on which the form was opened. */
  date: DATE,
  taskId: v.nullable(v.string()),
  initial: TASK_VALUES,
  values: TASK_VALUES,
});

const LINES_FORM = v.object({
  kind: v.literal('lines'),
  id: v.string(),
  date: DATE,
  initial: LINES,
  values: LINES,
});

const FORMS = v.fallback(
  v.array(v.fallback(v.nullable(v.variant('kind', [TASK_FORM, LINES_FORM])), null)),
  [],
);

export type TaskForm = v.InferOutput<typeof TASK_FORM>;
export type LinesForm = v.InferOutput<typeof LINES_FORM>;

/** What a form held when it opened, and what it holds now. */
export type Form = TaskForm | LinesForm;

export async function loadForms(values: KeyValues): Promise<Form[]> {
  return (await values.load(KEY, FORMS)).filter((form) => form !== null);
}

export function saveForms(values: KeyValues, forms: readonly Form[]): Promise<void> {
  return values.save(KEY, forms);
}

const TYPED_TASK_KEY = 'typedTask';

/** What stands in "Add task" on Today and in the Master list. The check-in's is in its draft. */
export function loadTypedTask(values: KeyValues): Promise<string> {
  return values.load(TYPED_TASK_KEY, TEXT);
}

export function saveTypedTask(values: KeyValues, text: string): Promise<void> {
  return values.save(TYPED_TASK_KEY, fitsInDraft(text) ? text : '');
}
