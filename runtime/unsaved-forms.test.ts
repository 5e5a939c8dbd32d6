import { changesFrom, formValuesOf } from '@/planner/tasks/task-form';
import { disk } from '@/test/disk';
import { FINISHED_DAY, LINES, MORNING, TODAY } from '@/test/seed';

import * as day from './commands/day';
import * as tasks from './commands/tasks';
import { startRuntime } from './runtime';
import { forgetForm, keepForm, nextUnsavedForm } from './unsaved-forms';

function taskForm(taskId, typed) {
  const initial = { ...formValuesOf(undefined), title: taskId ?? '' };
  const values = { ...initial, ...typed };
  return { kind: 'task', id: 'form', date: TODAY, taskId, initial, values };
}

const NEW = taskForm(null, { title: ' Book the\nferry ', due: '2027-04-01' });
const EDIT = taskForm('Order ink', { notes: 'Black ' });
const CORRECTION = {
  kind: 'lines',
  id: 'lines',
  date: TODAY,
  initial: LINES,
  values: { ...LINES, grateful2: ' Snow ' },
};

const launch = () => startRuntime(false);

function relaunch() {
  disk.kill();
  disk.dead = false;
  return launch();
}

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  disk.seed(FINISHED_DAY);
});

test.each([
  [
    'a new task',
    NEW,
    () => tasks.createFrom(NEW.values.title, changesFrom(null, NEW.values), NEW.id),
  ],
  ['an edit', EDIT, () => tasks.edit(EDIT.taskId, changesFrom(EDIT.initial, EDIT.values))],
  ['corrected lines', CORRECTION, () => day.correct(TODAY, CORRECTION.values)],
])('%s: the form returns after a kill before Save, and not after it', async (_, form, save) => {
  await keepForm(await launch(), form);
  const second = await relaunch();
  expect((await nextUnsavedForm(second)).form).toEqual(form);

  await second.commands.run(save());
  expect(await nextUnsavedForm(await relaunch())).toBeNull();
  expect(disk.values.get('forms')).toBe('[]');
});

test('a form whose task was deleted meanwhile returns without it', async () => {
  const runtime = await launch();
  await keepForm(runtime, EDIT);
  expect((await nextUnsavedForm(runtime)).task.id).toBe('Order ink');
  await runtime.commands.run(tasks.remove(['Order ink']));
  expect(await nextUnsavedForm(runtime)).toEqual({ form: EDIT });
});

test('typing into one form before another has come back keeps both', async () => {
  await keepForm(await launch(), NEW);
  await keepForm(await relaunch(), CORRECTION);
  const runtime = await relaunch();
  expect((await nextUnsavedForm(runtime)).form).toEqual(NEW);
  await forgetForm(runtime, NEW.id);
  expect((await nextUnsavedForm(runtime)).form).toEqual(CORRECTION);
});

test('a damaged form or field costs no words beside it', async () => {
  disk.values.set('forms', JSON.stringify([7, { ...NEW, values: { ...NEW.values, due: 5 } }]));
  expect((await nextUnsavedForm(await launch())).form.values).toEqual({ ...NEW.values, due: null });
});
