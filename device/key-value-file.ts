import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValueFile = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** `_unsaved` is for the browser, where a page can close on a write that is under way. */
export async function openKeyValueFile(
  _unsaved: ReadonlyMap<string, string>,
): Promise<KeyValueFile> {
  return AsyncStorage;
}

export function deleteKeyValueFile(): Promise<void> {
  return AsyncStorage.clear();
}
