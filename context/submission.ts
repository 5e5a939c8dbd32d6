import { useRef, useState } from 'react';

import { Refusal } from '@/planner/refusal';

import { failureText } from './failure';

type Submission = {
  busy: boolean;
  failure: { text: string; onRetry?(): void } | null;
  /** A second call while the first is under way does nothing. */
  submit(action: () => Promise<unknown>): void;
};

/** Runs a form's action, and keeps its failure for the form to show. */
export function useSubmission(onDone?: () => void): Submission {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Submission['failure']>(null);

  function submit(action: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    void action()
      .then(onDone, (error: unknown) => {
        const onRetry = error instanceof Refusal ? undefined : () => submit(action);
        setFailure({ text: failureText(error), onRetry });
      })
      .then(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { busy, failure, submit };
}
