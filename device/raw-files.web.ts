import { readPool } from './browser/file-pool';
import { VALUES_FILE } from './key-value-file.web';
import type { RawFile } from './raw-files';

export async function readRawFiles(database: string): Promise<RawFile[]> {
  const files = await readPool();
  return files.filter(([name]) => name.startsWith(database) || name.startsWith(VALUES_FILE));
}
