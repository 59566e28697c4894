// Expo's file, sharing and picker modules, refusing what their Kotlin and Swift sources refuse.
import { isUtf8 } from 'node:buffer';
import { Platform } from 'react-native';

const CACHE = 'file:///cache';

export const phoneFiles = {
  /** By address. */
  contents: new Map<string, string | Buffer>(),
  folders: new Set([CACHE]),
  shared: [] as { uri: string; mimeType: string; text: string }[],
  /** What the user picks next, or null to cancel. */
  picked: null as { uri: string; size?: number } | null,
};
const { contents, folders } = phoneFiles;

class Path {
  uri: string;
  constructor(...parts: (string | Path)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

class Directory extends Path {
  get exists() {
    return folders.has(this.uri);
  }
  create() {
    if (this.exists) throw new Error('it already exists');
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error('path does not exist');
    for (const uri of contents.keys()) if (uri.startsWith(`${this.uri}/`)) contents.delete(uri);
  }
}

class File extends Path {
  get size() {
    return Buffer.byteLength(contents.get(this.uri) ?? '');
  }
  write(text: string | Buffer) {
    if (!folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such directory');
    contents.set(this.uri, text);
  }
  async move(target: File) {
    if (this.uri.startsWith('content:')) throw new Error('The picker grants no right to write.');
    if (contents.has(target.uri)) throw new Error('The destination already exists');
    target.write(Buffer.from(await this.arrayBuffer()));
    contents.delete(this.uri);
    this.uri = target.uri;
  }
  async arrayBuffer() {
    if (!contents.has(this.uri)) throw new Error('No such file');
    return Uint8Array.from(Buffer.from(contents.get(this.uri))).buffer;
  }
  /** As on iOS, which refuses what is not UTF-8. */
  async text() {
    const bytes = Buffer.from(await this.arrayBuffer());
    if (!isUtf8(bytes)) throw new Error('The text encoding cannot be determined');
    return bytes.toString();
  }
}

export const fileSystem = { Directory, File, Paths: { cache: new Directory(CACHE) } };

export const sharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    const text = contents.get(uri);
    if (!uri.startsWith('file:') || text === undefined) throw new Error('Not allowed to read file');
    phoneFiles.shared.push({ uri, mimeType, text });
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    const { picked } = phoneFiles;
    if (!picked) return { canceled: true, assets: null };
    if (Platform.OS !== 'ios' || !contents.has(picked.uri))
      return { canceled: false, assets: [picked] };
    // iOS's picker is opened with `asCopy`, whatever `copyToCacheDirectory` says.
    const uri = 'file:///tmp/app-Inbox/copy';
    contents.set(uri, contents.get(picked.uri));
    return { canceled: false, assets: [{ ...picked, uri }] };
  },
};
