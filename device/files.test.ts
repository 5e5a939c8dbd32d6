import { Platform } from 'react-native';

import { files } from '@/test/files';

import { saveFiles } from './files';

const TWO = ['planner.db', 'values.json'].map((name) => ({
  name,
  content: `All of ${name}`,
  mimeType: 'application/octet-stream',
}));

beforeEach(() => jest.useFakeTimers());

test('files are saved whole, to one folder on Android, and no copy stays behind', async () => {
  expect(await saveFiles(...TWO)).toBe(true);
  expect(files.shared).toEqual(TWO.map(({ name, content }) => ({ name, content })));
  expect(files.asked).toBe(Platform.OS === 'android' ? 1 : 2);
  jest.runAllTimers();
  expect(files.stored.size).toBe(0);
});

test('a cancel is not a save, and nothing more is asked', async () => {
  files.cancels = true;
  expect(await saveFiles(...TWO)).toBe(false);
  expect(files).toMatchObject({ asked: 1, shared: [], stored: new Map() });
});

test('a write that fails says why, and leaves no part of a file', async () => {
  files.full = true;
  await expect(saveFiles(...TWO)).rejects.toThrow('No space left');
  expect(files).toMatchObject({ shared: [], stored: new Map() });
});
