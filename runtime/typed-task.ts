import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Addition } from '@/planner/check-in/addition-types';
import { withoutText } from '@/planner/check-in/additions';
import { joinLines } from '@/planner/text/text';
import { loadTypedTask, saveTypedTask } from '@/storage/forms';
import type { KeyValues } from '@/storage/key-values';

/** "Add task" once the gate is open. Its text is stored until it has become a task. */
export type TypedTask = {
  text: StoreApi<string>;
  type(text: string): Promise<void>;
  /** Frees the field at once. If `store` fails, the text is back in it. */
  add(addition: Addition, store: () => Promise<unknown>): Promise<void>;
};

export function createTypedTask(values: KeyValues): TypedTask {
  const text = createStore(() => '');
  const storing = new Set<Addition>();
  const putBack = (typed: string): void => {
    if (typed) text.setState(joinLines([typed, text.getState()]), true);
  };
  const loaded = loadTypedTask(values).then(putBack);
  // A failed load is reported by the first save, which waits for it.
  loaded.catch(() => {});

  async function save(): Promise<void> {
    await loaded;
    await saveTypedTask(
      values,
      joinLines([...[...storing].map((addition) => addition.text), text.getState()]),
    );
  }

  return {
    text,
    type(typed) {
      text.setState(typed, true);
      return save();
    },
    async add(addition, store) {
      const rest = withoutText(text.getState(), addition);
      // A Retry comes too late once the text has been changed, or added by hand.
      if (rest === null) return;
      storing.add(addition);
      text.setState(rest, true);
      try {
        await store();
      } catch (error) {
        putBack(addition.text);
        throw error;
      } finally {
        storing.delete(addition);
      }
      // At worst, the text of a stored task shows once more after a restart.
      save().catch(() => {});
    },
  };
}
