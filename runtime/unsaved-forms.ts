// A form's text is stored from its first change until it is saved or discarded.
import { LINE_FIELDS } from '@/planner/check-in/check-in';
import type { Task } from '@/planner/tasks/task';
import { changesFrom, type TaskChanges } from '@/planner/tasks/task-form';
import { cleanLine } from '@/planner/text/text';
import type { Reader } from '@/storage/database';
import { readEntries } from '@/storage/entries';
import { type Form, loadForms, saveForms } from '@/storage/forms';
import type { StoredData } from '@/storage/stored-data';
import { readTasks } from '@/storage/tasks';

/** `task` is the one that a task form edits, unless that has been deleted. */
export type Unsaved = { form: Form; task?: Task };

const loaded = new WeakMap<StoredData, Promise<Map<string, Form>>>();

/** Nothing is written before what is stored has loaded. */
function formsOf(runtime: StoredData): Promise<Map<string, Form>> {
  const known = loaded.get(runtime);
  if (known) return known;
  const loading = loadForms(runtime.values).then(
    (forms) => new Map(forms.map((form) => [form.id, form])),
  );
  loaded.set(runtime, loading);
  loading.catch(() => loaded.delete(runtime));
  return loading;
}

export async function keepForm(runtime: StoredData, form: Form): Promise<void> {
  const forms = await formsOf(runtime);
  await saveForms(runtime.values, [...forms.set(form.id, form).values()]);
}

/** Never fails: the worst that can follow is a discarded form that shows once more. */
export function forgetForm(runtime: StoredData, id: string): Promise<void> {
  return formsOf(runtime)
    .then((forms) =>
      forms.delete(id) ? saveForms(runtime.values, [...forms.values()]) : undefined,
    )
    .catch(() => {});
}

/** Null where the database has the form's words already, as after a kill that follows Save. */
async function readUnsaved(reader: Reader, form: Form): Promise<Unsaved | null> {
  if (form.kind === 'lines') {
    const [entry] = await readEntries(reader, [form.date]);
    const saved = LINE_FIELDS.every((line) => entry?.draft[line] === cleanLine(form.values[line]));
    return saved ? null : { form };
  }
  const tasks = await readTasks(reader, [form.id, form.taskId ?? form.id]);
  if (tasks.some(({ id }) => id === form.id)) return null;
  const task = tasks.find(({ deleted }) => !deleted);
  const changes = changesFrom(form.initial, form.values);
  const fields = Object.keys(changes) as (keyof TaskChanges)[];
  return task && fields.every((field) => task[field] === changes[field]) ? null : { form, task };
}

export async function nextUnsavedForm(runtime: StoredData): Promise<Unsaved | null> {
  for (const form of (await formsOf(runtime)).values()) {
    const unsaved = await runtime.database.read((reader) => readUnsaved(reader, form));
    if (unsaved) return unsaved;
    await forgetForm(runtime, form.id);
  }
  return null;
}
