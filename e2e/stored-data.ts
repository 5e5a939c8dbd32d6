import { readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { insertSql, plannerSql, storedValues } from '@/test/seed';

const SCRIPTS = '_expo/static/js/web';

const buildInUse = () => test.info().project.metadata.dist ?? 'dist';

/**
 * Runs SQL on the browser's own files through the app's SQLite worker, with the app closed.
 * With `holdFiles`, the worker keeps them until the page closes.
 */
export async function runSql(page, scripts, { holdFiles = false, dist = buildInUse() } = {}) {
  const worker = readdirSync(`${dist}/${SCRIPTS}`).find((name) => name.startsWith('worker-'));
  await page.goto('/first-paint.js');
  await page.evaluate(
    async ([url, entries, hold]) => {
      const sqlite = new Worker(url);
      const ask = (type, data) =>
        new Promise((resolve, reject) => {
          sqlite.onmessage = ({ data: { error } }) => (error ? reject(error) : resolve());
          sqlite.postMessage({ type, id: 0, data, isSync: false });
        });
      for (const [file, source] of entries) {
        await ask('open', { nativeDatabaseId: 0, databasePath: `./${file}`, options: {} });
        await ask('exec', { nativeDatabaseId: 0, source });
        await ask('close', { nativeDatabaseId: 0 });
      }
      if (hold) window.sqlite = sqlite;
      else sqlite.terminate();
    },
    [`/${SCRIPTS}/${worker}`, Object.entries(scripts), holdFiles],
  );
}

/** Stores a planner as if it had been used before. */
export function storePlanner(page, data, build) {
  const rows = Object.entries(storedValues(data)).map(([key, value]) => ({ key, value }));
  return runSql(
    page,
    {
      'planner.db': plannerSql(data),
      'values.db': `CREATE TABLE storage (key TEXT PRIMARY KEY NOT NULL, value TEXT);
      ${insertSql('storage', rows)} PRAGMA user_version = 1;`,
    },
    build,
  );
}

/** Every byte that this origin has stored, as text. */
export async function storedBytes(page) {
  await page.goto('/first-paint.js');
  let bytes;
  // The app's worker outlives its page for a moment, and a file that changes cannot be read.
  await expect(async () => {
    bytes = await page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      let text = JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]);
      async function read(handle) {
        if (handle.kind === 'file') text += await (await handle.getFile()).text();
        else for await (const child of handle.values()) await read(child);
      }
      await read(await navigator.storage.getDirectory());
      for (const { name } of await indexedDB.databases()) {
        const database = await done(indexedDB.open(name));
        for (const store of database.objectStoreNames) {
          const rows = await done(database.transaction(store).objectStore(store).getAll());
          text += JSON.stringify(rows);
        }
        database.close();
      }
      return text;
    });
  }).toPass({ timeout: 15_000 });
  return bytes;
}
