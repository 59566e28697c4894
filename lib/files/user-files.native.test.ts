import { phoneFiles } from '@/testing/fake-files';
import { pickFile, removeSharedFiles, shareFile } from './user-files';

const ORIGINAL = 'content://downloads/1';

beforeEach(() => {
  phoneFiles.contents.clear();
  phoneFiles.contents.set(ORIGINAL, 'my history');
  phoneFiles.picked = { uri: ORIGINAL };
});

test('no copy of a picked file outlives the removal, and the original does', async () => {
  await pickFile();
  const file = await pickFile();
  expect([file.size, await file.text()]).toEqual([10, 'my history']);
  removeSharedFiles();
  expect([...phoneFiles.contents.keys()]).toEqual([ORIGINAL]);
});

test('a shared file stays for the receiving app, until the removal', async () => {
  await shareFile({ name: 'sets.csv', mimeType: 'text/csv', text: 'Date' });
  expect(phoneFiles.contents.get(phoneFiles.shared.at(-1).uri)).toBe('Date');
  removeSharedFiles();
  expect([...phoneFiles.contents.keys()]).toEqual([ORIGINAL]);
});
