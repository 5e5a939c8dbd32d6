import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './file-picker';

export async function pickFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return read(assets[0].file);
}
