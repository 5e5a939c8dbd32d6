import type { StoreApi } from 'zustand/vanilla';

import { idsOf } from '@/planner/check-in/additions';
import { BLANK_DRAFT, type Draft } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import type { Drafts } from '@/planner/day/new-day';
import { saveDrafts, storable } from '@/storage/drafts';
import type { KeyValues } from '@/storage/key-values';

import type { Failures } from './failures';
import type { SessionState } from './state';

/** The drafts in memory, on screen and in storage. */
export type DraftKeeper = {
  all(): Drafts;
  asStored(): Drafts;
  /** Shows the live date's draft, in the same update as `alongside`. It stores nothing. */
  replace(drafts: Drafts, alongside?: Partial<SessionState>): void;
  remove(date: PlannerDay, alongside?: Partial<SessionState>): void;
  /** Shows and stores a draft. A failure shows with its Retry. */
  put(date: PlannerDay, draft: Draft, alongside?: Partial<SessionState>): Promise<void>;
  /** This one rejects. */
  save(): Promise<void>;
};

export function createDraftKeeper(
  values: KeyValues,
  stored: Drafts,
  state: StoreApi<SessionState>,
  failures: Failures,
): DraftKeeper {
  let drafts = stored;

  const save = (): Promise<void> => saveDrafts(values, drafts).then(() => failures.clear('draft'));
  const saveOrSay = (): Promise<void> => failures.guard('draft', saveOrSay, save);

  function replace(next: Drafts, alongside: Partial<SessionState> = {}): void {
    drafts = next;
    const shown = state.getState();
    const draft = drafts[alongside.date ?? shown.date] ?? BLANK_DRAFT;
    const same = draft.added === shown.draft.added && draft.adding === shown.draft.adding;
    const justAdded = same ? shown.justAdded : new Set(draft.added.flatMap(idsOf));
    state.setState({ ...alongside, draft, justAdded });
  }

  return {
    all: () => drafts,
    asStored: () => storable(drafts),
    replace,
    remove(date, alongside) {
      replace(
        Object.fromEntries(Object.entries(drafts).filter(([other]) => other !== date)),
        alongside,
      );
    },
    put(date, draft, alongside) {
      replace({ ...drafts, [date]: draft }, alongside);
      return saveOrSay();
    },
    save,
  };
}
