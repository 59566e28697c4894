import { create } from 'zustand';

/** The models and one build of LiteRT. A host that compresses them does not tell their size. */
export const DOWNLOAD_MB = 19;

/** What has arrived of them from the network, or null when nothing is being downloaded. */
export const useDownloadedMb = create<number | null>(() => null);

export class DownloadError extends Error {}
