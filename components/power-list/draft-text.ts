import { useMemo, useSyncExternalStore } from 'react';

import { useCheckIn } from '@/context/check-in';
import { useRuntime } from '@/context/runtime';
import type { LineField } from '@/planner/check-in/check-in';
import { afterKeystroke } from '@/ui/TextField/shown-text';

type DraftText = {
  read(): string;
  subscribe(draw: () => void): () => void;
  type(text: string): void;
};

function draftText(
  state: ReturnType<typeof useRuntime>['session']['state'],
  field: LineField,
  store: (text: string) => void,
): DraftText {
  const read = (): string => state.getState().draft[field];
  let typing = false;
  return {
    read,
    subscribe: (draw) =>
      state.subscribe((now, before) => {
        // The first letter must not show in the prompt's slant, nor a prompt without it.
        if (typing && now.draft[field] && before.draft[field]) afterKeystroke(read(), draw);
        else if (now.draft[field] !== before.draft[field]) draw();
      }),
    type(text) {
      typing = true;
      store(text);
      typing = false;
    },
  };
}

/** A line of the draft. A keystroke is saved at once, and what is drawn around it may follow. */
export function useDraftText(field: LineField): [string, (text: string) => void] {
  const { session } = useRuntime();
  const { act } = useCheckIn();
  const source = useMemo(
    () => draftText(session.state, field, (text) => act({ kind: 'type', field, text })),
    [session, field, act],
  );
  return [useSyncExternalStore(source.subscribe, source.read), source.type];
}
