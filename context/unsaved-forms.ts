import { dequal } from 'dequal';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { causeOf } from '@/planner/cause';
import type { Lines } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';
import { formValuesOf } from '@/planner/tasks/task-form';
import { forgetForm, keepForm, nextUnsavedForm, type Unsaved } from '@/runtime/unsaved-forms';
import type { Form, LinesForm, TaskForm } from '@/storage/forms';
import { useCoveredBySheet, useSheets } from '@/ui/Sheet/SheetHost';
import { showToast } from '@/ui/Toast';

import { useRuntime } from './runtime';

export type { LinesForm, TaskForm };

export function newTaskForm(date: PlannerDay, task: Task | undefined, listId?: string): TaskForm {
  const initial = formValuesOf(task, listId);
  const taskId = task?.id ?? null;
  return { kind: 'task', id: randomUUID(), date, taskId, initial, values: initial };
}

export function newLinesForm(date: PlannerDay, lines: Lines): LinesForm {
  const { grateful1, grateful2, grateful3, excitement } = lines;
  const initial = { grateful1, grateful2, grateful3, excitement };
  return { kind: 'lines', id: randomUUID(), date, initial, values: initial };
}

type KeptForm = {
  edited: boolean;
  /** Says so while the newest text could not be stored. */
  warning: string | null;
  /** Closes the sheet for good, once its text is saved or discarded. */
  finish(): void;
};

/** Stores each change to an open form, so that its text outlives a reload or a kill. */
export function useKeptForm(form: Form): KeptForm {
  const runtime = useRuntime();
  const { close } = useSheets();
  const [warning, setWarning] = useState<string | null>(null);
  const edited = !dequal(form.initial, form.values);

  const store = useEffectEvent(() => {
    (edited ? keepForm(runtime, form) : forgetForm(runtime, form.id)).then(
      () => setWarning(null),
      (error: unknown) =>
        setWarning(`This text will be lost if the app closes before you save (${causeOf(error)}).`),
    );
  });
  const typed = JSON.stringify(form.values);
  useEffect(() => store(), [typed]);

  return {
    edited,
    warning,
    finish() {
      void forgetForm(runtime, form.id);
      close();
    },
  };
}

/** Calls back with a form that was neither saved nor discarded, whenever no sheet is open. */
export function useUnsavedForm(onFound: (unsaved: Unsaved) => void): void {
  const runtime = useRuntime();
  const covered = useCoveredBySheet();
  const found = useEffectEvent(onFound);
  useEffect(() => {
    if (covered) return;
    let wanted = true;
    nextUnsavedForm(runtime).then(
      (unsaved) => wanted && unsaved && found(unsaved),
      (error: unknown) =>
        wanted && showToast(`Your unsaved text could not be read (${causeOf(error)}).`),
    );
    return () => {
      wanted = false;
    };
  }, [runtime, covered]);
}
