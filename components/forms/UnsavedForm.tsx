import { useLayoutEffect } from 'react';

import { useRuntime } from '@/context/runtime';
import { useUnsavedForm } from '@/context/unsaved-forms';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { LinesSheet } from './LinesSheet';
import { TaskSheet } from './TaskSheet';

/**
 * Brings back a form that a kill, a reload or another sheet took away with text in it, and closes
 * a sheet with none when its day ends. It draws in the forms, so keep it out of the first script.
 */
export function UnsavedForm(): null {
  const { open, closeViews } = useSheets();
  const { state } = useRuntime().session;
  useLayoutEffect(
    () => state.subscribe((now, before) => now.date !== before.date && closeViews()),
    [state, closeViews],
  );
  useUnsavedForm(({ form, task }) =>
    open(form.kind === 'task' ? <TaskSheet form={form} task={task} /> : <LinesSheet form={form} />),
  );
  return null;
}
