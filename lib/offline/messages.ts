/** A file of the site. Its address is relative to the service worker. */
export interface SiteFile {
  url: string;
  bytes: number;
  sha256: string;
}

/** What an installing service worker tells the open pages. */
export type InstallMessage =
  { percent: number } | { failure: 'download' | 'storage'; cause: string };

/** The service worker's address names, in this parameter, the build of LiteRT that it stores. */
export const RUNTIME_PARAM = 'runtime';
