import pLimit from 'p-limit';
import * as v from 'valibot';

import { openKeyValueFile } from '@/device/key-value-file';

export type KeyValues = {
  /** A value that is missing or unreadable gives the schema's fallback. */
  load<Schema extends v.GenericSchema>(key: string, schema: Schema): Promise<v.InferOutput<Schema>>;
  /** Resolves once this value, or a newer one, is stored. */
  save(key: string, value: unknown): Promise<void>;
  /** Saves that are queued still run, and later ones are dropped. */
  close(): Promise<void>;
};

const JSON_TEXT = v.fallback(v.pipe(v.string(), v.parseJson()), null);

export async function openKeyValues(): Promise<KeyValues> {
  const unsaved = new Map<string, string>();
  const file = await openKeyValueFile(unsaved);
  const queue = pLimit(1);
  let closed = false;

  return {
    load: async (key, schema) => v.parse(schema, v.parse(JSON_TEXT, await file.getItem(key))),

    async save(key, value) {
      if (closed) return;
      unsaved.set(key, JSON.stringify(value));
      // Each turn writes the newest value, so fast typing builds no backlog.
      await queue(async () => {
        const newest = unsaved.get(key);
        if (newest === undefined) return;
        await file.setItem(key, newest);
        if (unsaved.get(key) === newest) unsaved.delete(key);
      });
    },

    async close() {
      closed = true;
      await queue(() => unsaved.clear());
    },
  };
}
