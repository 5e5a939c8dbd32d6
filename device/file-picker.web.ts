import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './file-picker';

export async function pickFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  URL.revokeObjectURL(assets[0].uri);
  const { file } = assets[0];
  // As a stream, so that a file that stops inside a character reads as cut off.
  const text = async (): Promise<string> =>
    new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer(), { stream: true });
  return read({ size: file.size, text });
}
