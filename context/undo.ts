// The one road for Undo: the changes made on the screen that is showing, newest last.
import { type ChangeReport, describeChange } from '@/planner/tasks/change-report';
import type { Runtime } from '@/runtime/runtime';
import { announce } from '@/ui/announce';
import { endToast, isToastShown, showToast } from '@/ui/Toast/toast-state';

import { attempt } from './failure';

export type UndoStep = {
  report: ChangeReport;
  /** It shows no toast of its own. */
  quiet?: boolean;
  undo?(): unknown;
};

type Step = { text: string; undo(): unknown };

let steps: Step[] = [];

function offerNewest(): void {
  const newest = steps.at(-1);
  if (newest) showToast(newest.text, { label: 'Undo', onPress: undoNewest });
  else endToast();
}

/** Takes the newest change back, and offers the one before it. */
export function undoNewest(): void {
  const step = steps.pop();
  if (!step) return;
  offerNewest();
  void attempt(async () => {
    await step.undo();
    announce(`Undone: ${step.text}`);
  });
}

export function forgetUndo(): void {
  steps = [];
  endToast();
}

/** Call this as a change begins, and its result as it ends. If its screen has gone by then, nothing shows. */
export function undoOnThisScreen({ locale, session }: Runtime): (step: UndoStep) => void {
  const screen = steps;
  return ({ report, quiet, undo }) => {
    if (screen !== steps) return;
    const text = describeChange(report, {
      locale: locale.getState(),
      today: session.state.getState().date,
    });
    if (!undo) return showToast(text);
    steps.push({ text, undo });
    // A toast that is showing must name the change that its Undo would take back.
    if (!quiet || isToastShown()) offerNewest();
  };
}
