import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { TextFile } from './user-files';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export function removeSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** A file that stays until the next one, or until `removeSharedFiles`. */
function onlySharedFile(name: string) {
  removeSharedFiles();
  const folder = sharedFolder();
  folder.create();
  return new File(folder, name);
}

export async function shareFile({ name, mimeType, text }: TextFile) {
  // It is not removed afterwards: on Android, the receiving app may read it after this resolves.
  const file = onlySharedFile(name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile() {
  // Any type, since Android's providers label JSON in many ways. No copy, which would read it all.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  // iOS always hands over a copy, in a folder that the app does not clear. Android's is the original.
  if (Platform.OS === 'ios') await file.move(onlySharedFile('picked'));
  return {
    size: assets[0].size ?? file.size,
    text: () => file.text(),
    arrayBuffer: () => file.arrayBuffer(),
  };
}
