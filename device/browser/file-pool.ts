// expo-sqlite keeps each database and journal in one of a pool of files with random names. Such
// a file starts with a header, which starts with the path of what it holds.
import { StorageObstacle } from '../storage-obstacle';

const FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;
const HEADER_BYTES = 4096;

async function openPool(): Promise<[FileSystemDirectoryHandle, FileSystemFileHandle[]]> {
  const root = await navigator.storage.getDirectory().catch(() => {
    throw new StorageObstacle('private');
  });
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const file of folder.values()) files.push(file as FileSystemFileHandle);
  return [folder, files];
}

export function isPoolWhole(): Promise<boolean> {
  return openPool().then(
    ([, files]) => files.length >= POOL_SIZE,
    () => false,
  );
}

/**
 * expo-sqlite fills the pool only when it is empty, so a first launch cut short leaves too few.
 * Resolves to whether any were added, which only a new worker would see.
 */
export async function topUpPool(): Promise<boolean> {
  const [folder, { length }] = await openPool();
  for (let count = length; count < POOL_SIZE; count++) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
  return length < POOL_SIZE;
}

/** The pool's files that are in use, by the names that SQLite knows them by. */
export async function readPool(): Promise<[name: string, content: Uint8Array][]> {
  const [, files] = await openPool();
  const contents = files.map(async (handle): Promise<[string, Uint8Array]> => {
    const file = await handle.getFile();
    const name = /^\/([^\0]*)/.exec(await file.slice(0, HEADER_BYTES).text())?.[1] ?? '';
    return [name, new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer())];
  });
  return (await Promise.all(contents)).filter(([name]) => name);
}
