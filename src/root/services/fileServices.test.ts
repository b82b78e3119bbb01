import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DAY_MS } from '@/domain/time';

import { createFileServices } from './fileServices';

// expo-file-system runs on the in-memory mock that the package provides.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

async function shareText(text: string): Promise<File> {
  await createFileServices().shareFile({ name: 'backup.json', type: 'json', text });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('shares the latest text under a repeated file name', async () => {
  await shareText('first');

  const file = await shareText('second');

  expect(await file.text()).toBe('second');
});

test.each([
  [DAY_MS - 1, true],
  [DAY_MS + 1, false],
])('at a launch %i ms after an export, its existence is %s', async (ageMs, expectedExistence) => {
  const file = await shareText('{}');
  jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageMs);

  createFileServices();

  expect(file.exists).toBe(expectedExistence);
});

test('returns the size and text of the picked file', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });

  const pickedFile = await createFileServices().pickFile();

  expect([pickedFile.sizeBytes, await pickedFile.readText()]).toEqual([2, '{}']);
});

test('returns null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await createFileServices().pickFile()).toBeNull();
});
