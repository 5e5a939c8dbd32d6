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
  save(today: PlannerDay): Promise<void>;
};

/** The drafts in memory, and what of them goes to storage. */
export function createDraftKeeper(values: KeyValues, stored: Drafts): DraftKeeper {
  let drafts = stored;
  const adding = new Set<{ text: string }>();
  return {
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
    save(today) {
      if (!(today in drafts)) return saveDrafts(values, drafts);
      const live = drafts[today] ?? BLANK_DRAFT;
      // A huge list is still on the clipboard, and would outgrow Android's AsyncStorage.
      const newTask = [...[...adding].map(({ text }) => text), live.newTask]
        .filter((text) => text && !exceedsPasteLimit(text))
        .join('\n');
      return saveDrafts(values, { ...drafts, [today]: { ...live, newTask } });
    },
  };
}
