import { takeNewBuild } from '@/device/offline-copy';
import { hasWords } from '@/planner/check-in/check-in';

import type { Runtime } from './runtime-type';
import { nextUnsavedForm } from './unsaved-forms';

/** An app that is left open moves to a new release as a day starts, unless the user is writing. */
export function watchForNewBuild(runtime: Runtime): () => void {
  const { state } = runtime.session;
  let { date } = state.getState();

  function isBeforeCheckIn(): boolean {
    const { gate, draft, failure } = state.getState();
    return gate === 'closed' && !hasWords(draft) && !failure;
  }

  return state.subscribe((now) => {
    if (now.gate === 'deciding' || now.date === date) return;
    ({ date } = now);
    nextUnsavedForm(runtime).then(
      (form) => form ?? takeNewBuild(isBeforeCheckIn),
      // The release can wait for another day.
      () => {},
    );
  });
}
