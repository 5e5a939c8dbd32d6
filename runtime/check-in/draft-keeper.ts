import { BLANK_DRAFT, type Draft } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import type { Drafts } from '@/planner/day/new-day';
import { exceedsPasteLimit } from '@/planner/text/text';
import { saveDrafts } from '@/storage/drafts';
import type { KeyValues } from '@/storage/key-values';

export type DraftKeeper = {
  all(): Drafts;
  replace(drafts: Drafts): void;
  put(date: PlannerDay, draft: Draft): void;
  remove(date: PlannerDay): void;
  /** Keeps text in the stored draft after it has left "Add task", until the returned call. */
  holdWhileAdding(text: string): () => void;
  asStored(today: PlannerDay): Drafts;
  save(today: PlannerDay): Promise<void>;
};

/** The drafts in memory, and what of them goes to storage. */
export function createDraftKeeper(values: KeyValues, stored: Drafts): DraftKeeper {
  let drafts = stored;
  const adding = new Set<{ text: string }>();
  const keeper: DraftKeeper = {
    all: () => drafts,
    replace(next) {
      drafts = next;
    },
    put(date, draft) {
      drafts = { ...drafts, [date]: draft };
    },
    remove(date) {
      drafts = Object.fromEntries(Object.entries(drafts).filter(([other]) => other !== date));
    },
    holdWhileAdding(text) {
      const held = { text };
      adding.add(held);
      return () => adding.delete(held);
    },
    save: (today) => saveDrafts(values, keeper.asStored(today)),
    asStored(today) {
      if (!(today in drafts)) return drafts;
      const live = drafts[today] ?? BLANK_DRAFT;
      // A huge list is still on the clipboard, and would outgrow Android's AsyncStorage.
      const newTask = [...[...adding].map(({ text }) => text), live.newTask]
        .filter((text) => text && !exceedsPasteLimit(text))
        .join('\n');
      return { ...drafts, [today]: { ...live, newTask } };
    },
  };
  return keeper;
}
