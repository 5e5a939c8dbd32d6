/// <reference lib="dom.asynciterable" />
import pLimit from 'p-limit';

// A browser has no keychain. Each secret is a file in the origin's private file system, beside
// SQLite's folder: it outlives the tab and a killed browser, and deleting it leaves no copy in a log.

// A file cannot be read or removed while it is being written.
const inTurn = pLimit(1);

async function write(key: string, value: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const file = await (await root.getFileHandle(key, { create: true })).createWritable();
  await file.write(value);
  await file.close();
}

export function readSecret(key: string): Promise<string | null> {
  return inTurn(async () => {
    const root = await navigator.storage.getDirectory();
    try {
      return (await (await (await root.getFileHandle(key)).getFile()).text()) || null;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotFoundError') return null;
      throw error;
    }
  });
}

export function writeSecret(key: string, value: string): Promise<void> {
  return inTurn(write, key, value);
}

export function deleteSecret(key: string): Promise<void> {
  return inTurn(async () => {
    const root = await navigator.storage.getDirectory();
    // A write that was cut short leaves a swap file, whose name starts with the key.
    for await (const name of root.keys()) if (name.startsWith(key)) await root.removeEntry(name);
  });
}
