import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from './user-files';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export function removeSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

// The file stays until the next one: on Android, the receiving app may read it after this resolves.
export async function shareFile({ name, mimeType, text }: TextFile) {
  removeSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile() {
  // Any type, since Android's providers label JSON in many ways. No copy, which would read it all.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { size: assets[0].size ?? file.size, text: () => file.text() };
}
