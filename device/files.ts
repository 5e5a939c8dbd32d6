import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FOLDER = 'outgoing';

// Android's share sheet closes before the chosen app has read the file.
const TIME_TO_READ = 10 * 60_000;

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Hands a file to the user: the share sheet on a device, a download in a browser. */
export async function saveFile(
  name: string,
  content: string | Uint8Array,
  mimeType: string,
): Promise<void> {
  const folder = new Directory(Paths.cache, FOLDER, randomUUID());
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    remove(folder);
    throw error;
  }
  setTimeout(() => remove(folder), TIME_TO_READ);
}

/** Deletes the copies that were made for the share sheet. */
export async function deleteTemporaryFiles(): Promise<void> {
  remove(new Directory(Paths.cache, FOLDER));
}
