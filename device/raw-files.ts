import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

export type RawFile = [name: string, content: string | Uint8Array];

/** The database with its journal, and the drafts and settings, as they are on the disk. */
export async function readRawFiles(database: string): Promise<RawFile[]> {
  const files = [database, `${database}-journal`]
    .map((name) => new File(`file://${defaultDatabaseDirectory}`, name))
    .filter((file) => file.exists)
    .map(async (file): Promise<RawFile> => [file.name, await file.bytes()]);
  const values = AsyncStorage.getAllKeys()
    .then((keys) => AsyncStorage.multiGet(keys))
    .then((entries): RawFile => ['values.json', JSON.stringify(Object.fromEntries(entries))]);
  // One that cannot be read must not cost the others.
  const results = await Promise.allSettled([...files, values]);
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}
