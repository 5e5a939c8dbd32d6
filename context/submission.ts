import { useRef, useState } from 'react';

import { Refusal } from '@/planner/refusal';

import { failureText } from './failure';

type Action = () => Promise<unknown>;

type Submission = {
  failure: { text: string; onRetry?(): void } | null;
  /** A second call while the first is under way does nothing. */
  submit(action: Action): void;
  /** Forgets the failure, when the form has moved on from what failed. */
  dismiss(): void;
};

/** Runs a form's action, and keeps its failure for the form to show. */
export function useSubmission(onDone?: () => void, onBusy?: (busy: boolean) => void): Submission {
  const running = useRef(false);

  const [failed, setFailed] = useState<{ error: unknown; action: Action } | null>(null);

  function submit(action: Action): void {
    if (running.current) return;
    running.current = true;
    onBusy?.(true);
    setFailed(null);
    void action()
      .then(onDone, (error: unknown) => setFailed({ error, action }))
      .then(() => {
        running.current = false;
        onBusy?.(false);
      });
  }

  const failure = failed && {
    text: failureText(failed.error),
    onRetry: failed.error instanceof Refusal ? undefined : () => submit(failed.action),
  };
  return { failure, submit, dismiss: () => setFailed(null) };
}
