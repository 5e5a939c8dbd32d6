// A task's fields, declared once. Their types, columns and places in a backup follow from here.
import { dequal } from 'dequal/lite';
import * as v from 'valibot';

import { DATE_SCHEMA, INSTANT_SCHEMA } from '../day/schemas';

/** It sorts after every date. */
export const SOMEDAY = 'someday';

const PUT_OFF = v.object({
  until: v.union([DATE_SCHEMA, v.literal(SOMEDAY)]),
  /** A due date that had already come when the task was put off, and so does not bring it back. */
  despiteDue: v.nullable(DATE_SCHEMA),
});
export type PutOff = v.InferOutput<typeof PUT_OFF>;

const REPEAT = v.object({
  every: v.picklist(['day', 'weekday', 'week', 'two weeks', 'month', 'year']),
  /** For `week`. Sunday is 0. */
  weekdays: v.array(v.picklist([0, 1, 2, 3, 4, 5, 6] as number[])),
  /** A day of the series, which two weeks, a month and a year are counted from. */
  from: DATE_SCHEMA,
});
export type Repeat = v.InferOutput<typeof REPEAT>;

type Field = {
  schema: v.GenericSchema;
  /** What a new task has, and one from a backup that is older than the field. */
  initial: unknown;
  column: 'plain' | 'flag' | 'json';
  /** The user's commands may change it, and Undo puts it back. */
  editable?: true;
  /** Apple and Google store it too. */
  synced?: true;
};

const SYNCED = { editable: true, synced: true } as const;
const OPTIONAL_TEXT = { schema: v.nullable(v.string()), initial: null, column: 'plain' } as const;

export const TASK_FIELDS = {
  title: { schema: v.string(), initial: '', column: 'plain', ...SYNCED },
  notes: { ...OPTIONAL_TEXT, ...SYNCED },
  due: { schema: v.nullable(DATE_SCHEMA), initial: null, column: 'plain', ...SYNCED },
  done: { schema: v.boolean(), initial: false, column: 'flag', ...SYNCED },
  putOff: { schema: v.nullable(PUT_OFF), initial: null, column: 'json', editable: true },
  repeat: { schema: v.nullable(REPEAT), initial: null, column: 'json', editable: true },
  /** For a repeat's later occurrences: the id of the first, and of the one before. */
  seriesId: OPTIONAL_TEXT,
  followsId: OPTIONAL_TEXT,
  /** When it first appeared. Null where that is no news, as in a first sync or a restore. */
  addedAt: { schema: v.nullable(INSTANT_SCHEMA), initial: null, column: 'plain' },
} as const satisfies Record<string, Field>;

type Fields = typeof TASK_FIELDS;
export type FieldName = keyof Fields;
type NamesWith<Trait> = {
  [Name in FieldName]: Fields[Name] extends Trait ? Name : never;
}[FieldName];

export type TaskValues = { -readonly [Name in FieldName]: v.InferOutput<Fields[Name]['schema']> };
export type SyncedField = NamesWith<{ synced: true }>;
export type EditableField = NamesWith<{ editable: true }>;
/** What a source stores of a task. */
export type TaskContent = Pick<TaskValues, SyncedField>;
export type TaskEdits = Partial<Pick<TaskValues, EditableField>>;

export const FIELD_NAMES = Object.keys(TASK_FIELDS) as FieldName[];
export const SYNCED_FIELDS = FIELD_NAMES.filter(
  (name): name is SyncedField => 'synced' in TASK_FIELDS[name],
);
export const EDITABLE_FIELDS = FIELD_NAMES.filter(
  (name): name is EditableField => 'editable' in TASK_FIELDS[name],
);

export const INITIAL_VALUES = Object.fromEntries(
  FIELD_NAMES.map((name) => [name, TASK_FIELDS[name].initial]),
) as TaskValues;

export function fieldsOf<Name extends FieldName>(
  task: Pick<TaskValues, NoInfer<Name>>,
  names: readonly Name[],
): Pick<TaskValues, Name> {
  return Object.fromEntries(names.map((name) => [name, task[name]])) as Pick<TaskValues, Name>;
}

export function contentOf(task: TaskContent): TaskContent {
  return fieldsOf(task, SYNCED_FIELDS);
}

export function differingFields(a: TaskContent, b: TaskContent): SyncedField[] {
  return SYNCED_FIELDS.filter((name) => a[name] !== b[name]);
}

export function editedFields(a: TaskValues, b: TaskValues): EditableField[] {
  return EDITABLE_FIELDS.filter((name) => !dequal(a[name], b[name]));
}
