import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

export type OutgoingFile = { name: string; content: string | Uint8Array; mimeType: string };

const FOLDER = 'outgoing';

// An app that was chosen in the share sheet may read the file after the sheet has closed.
const TIME_TO_READ = 10 * 60_000;

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Through React Native's share sheet, since expo-sharing's does not report a cancel. */
async function share(files: OutgoingFile[]): Promise<boolean> {
  const folder = new Directory(Paths.cache, FOLDER, randomUUID());
  let shared = 0;
  try {
    folder.create({ intermediates: true });
    for (const { name, content } of files) {
      const copy = new File(folder, name);
      copy.write(content);
      if ((await Share.share({ url: copy.uri })).action !== Share.sharedAction) return false;
      shared++;
    }
    return true;
  } finally {
    if (shared === 0) remove(folder);
    else setTimeout(() => remove(folder), TIME_TO_READ);
  }
}

/** Android's share sheet cannot save to the device, and reports a cancel as a success. */
async function saveToFolder(files: OutgoingFile[]): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;
  for (const { name, content, mimeType } of files) {
    // Android numbers the new file if its name is taken.
    const file = folder.createFile(name, mimeType);
    try {
      file.write(content);
    } catch (error) {
      // Half a backup would pass for a whole one until the day that it is needed.
      file.delete();
      throw error;
    }
  }
  return true;
}

/**
 * Hands files to the user: to the share sheet on iOS, a folder that they choose on Android, and
 * downloads in a browser. Resolves to false if they cancel.
 */
export function saveFiles(...files: OutgoingFile[]): Promise<boolean> {
  return Platform.OS === 'android' ? saveToFolder(files) : share(files);
}

/** Deletes the copies that were made for the share sheet, and any that the file picker left. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [FOLDER, 'DocumentPicker']) remove(new Directory(Paths.cache, name));
}
