import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export type PickedFile = { size: number; text(): Promise<string> };

/** Asks the user for a file, and gives it to `read`. Resolves to null if they choose none. */
export async function pickFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // Any type, since mail and cloud apps relabel files.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  try {
    return await read(file);
  } finally {
    // iOS hands over a copy, and Android the user's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}
