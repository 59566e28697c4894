export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/**
 * Opens the share sheet on a phone, and downloads in a browser. It resolves just the same if the
 * user cancels, so nothing is known of where the file went.
 */
export function shareFile(file: TextFile): Promise<void>;

/** Removes the app's own copy of the file that it last shared or picked. */
export function removeSharedFiles(): void;

export type PickedFile = Pick<Blob, 'size' | 'text' | 'arrayBuffer'>;

/** The file that the user chooses, not yet read, or null if they cancel. */
export function pickFile(): Promise<PickedFile | null>;
