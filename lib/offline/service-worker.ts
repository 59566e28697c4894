// Stores one release whole, and serves it. scripts/web bundles this file with the list of files.
// It never calls `skipWaiting` or `claim`: a page keeps the release that it began with, and a new
// one takes over only when every page of the old one has closed.
import type { WorkboxPlugin } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { isNeededWith, type RuntimeName } from '@/lib/pose/browser/runtime';
import { createStallTimer, readBody } from './download';
import { RUNTIME_PARAM, type InstallMessage, type SiteFile } from './messages';
import { ISOLATION_HEADERS } from './isolation';

// TypeScript cannot hold a worker's types and a page's in one project.
type ExtendableEvent = Event & { waitUntil(work: Promise<unknown>): void };
declare const SITE_FILES: SiteFile[];
declare const ENTRY_SCRIPT: string;
declare const clients: {
  matchAll(options: object): Promise<{ postMessage(message: InstallMessage): void }[]>;
};

const PAGE = 'index.html';

const runtime = new URL(location.href).searchParams.get(RUNTIME_PARAM) as RuntimeName;
const files = SITE_FILES.filter(({ url }) => isNeededWith(runtime, url));
const totalBytes = files.reduce((total, { bytes }) => total + bytes, 0);
const fileAt = (href: string) =>
  files.find(({ url }) => new URL(url, location.href).href === href)!;

async function tellPages(message: InstallMessage) {
  const pages = await clients.matchAll({ includeUncontrolled: true });
  for (const page of pages) page.postMessage(message);
}

/** A host that is halfway through an upload, or has a fallback page, sends other files. */
async function isOfThisRelease(file: SiteFile, body: Blob) {
  // Some hosts add to a page, so it only has to load this release's script.
  if (file.url === PAGE) return (await body.text()).includes(ENTRY_SCRIPT);
  const digest = await crypto.subtle.digest('SHA-256', await body.arrayBuffer());
  return btoa(String.fromCharCode(...new Uint8Array(digest))) === file.sha256;
}

let stallTimer: ReturnType<typeof createStallTimer> | undefined;
let storedBytes = 0;
let toldPercent = -1;

function countBytes(bytes: number) {
  if (!stallTimer) return;
  stallTimer.restart();
  storedBytes += bytes;
  const percent = Math.min(100, Math.floor((100 * storedBytes) / totalBytes));
  if (percent > toldPercent) void tellPages({ percent: (toldPercent = percent) });
}

const checkedDownloads: WorkboxPlugin = {
  // An update, or a second try, fetches only what is not stored yet.
  async cachedResponseWillBeUsed({ request, cachedResponse }) {
    if (cachedResponse) countBytes(fileAt(request.url.split('?')[0]).bytes);
    return cachedResponse;
  },
  requestWillFetch: async ({ request }) =>
    new Request(request.url.split('?')[0], { cache: 'no-cache', signal: stallTimer?.signal }),
  async fetchDidSucceed({ request, response }) {
    const body = await readBody(response, countBytes);
    if (!(await isOfThisRelease(fileAt(request.url), body))) {
      throw new Error(`${request.url} is not the file of this release.`);
    }
    const type = response.headers.get('Content-Type') ?? 'application/octet-stream';
    return new Response(body, { headers: { 'Content-Type': type, ...ISOLATION_HEADERS } });
  },
};

const precache = new PrecacheController({ plugins: [checkedDownloads] });
precache.addToCacheList(files.map(({ url, sha256 }) => ({ url, revision: sha256 })));

async function install(event: ExtendableEvent) {
  stallTimer = createStallTimer();
  countBytes(0);
  try {
    await precache.install(event);
  } catch (error) {
    const isFull = error instanceof Error && error.name === 'QuotaExceededError';
    const cause = String(stallTimer.signal.reason ?? error);
    await tellPages({ failure: isFull ? 'storage' : 'download', cause });
    throw error;
  } finally {
    stallTimer.stop();
    stallTimer = undefined;
  }
}

addEventListener('install', (event) => {
  const installing = event as ExtendableEvent;
  installing.waitUntil(install(installing));
});
addEventListener('activate', (event) => void precache.activate(event as ExtendableEvent));
registerRoute(new PrecacheRoute(precache));
// Every screen's address opens the app, but an address with a file's extension is left to the host.
registerRoute(
  new NavigationRoute(precache.createHandlerBoundToURL(PAGE), { denylist: [/^[^?]*\.\w+(\?|$)/] }),
);
