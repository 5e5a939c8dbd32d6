import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = { size: number; text(): Promise<string> };

/** Asks the user for a file, and gives it to `read`. Resolves to null if they choose none. */
export async function pickFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // Any type, since mail and cloud apps relabel files. A copy, since some Android makers'
  // pickers give an address that cannot be read.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  try {
    return await read(file);
  } finally {
    file.delete();
  }
}
