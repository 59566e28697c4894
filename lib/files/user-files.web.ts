import { getDocumentAsync } from 'expo-document-picker';
import type { TextFile } from './user-files';

let sharedUrl: string | undefined;

export function removeSharedFiles() {
  if (sharedUrl) URL.revokeObjectURL(sharedUrl);
}

// In a browser, expo-sharing can share only a link.
export async function shareFile({ name, mimeType, text }: TextFile) {
  removeSharedFiles();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
}

export async function pickFile() {
  // By default it reads the whole file, whatever its size.
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0].file ?? null;
}
