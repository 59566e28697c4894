import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { sum } from 'simple-statistics';
import type { SiteFile } from '@/lib/offline/messages';
import { isNeededWith } from '@/lib/pose/browser/runtime';

/** The app never asks for these. Some hosts refuse dot files and any folder named node_modules. */
const UNUSED = /^(\.|sw\.js$|404\.html$|metadata\.json$|assets\/node_modules\/)|\.map$/;

function listFiles(site: string): SiteFile[] {
  return readdirSync(site, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) =>
      path.relative(site, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'),
    )
    .filter((url) => !UNUSED.test(url))
    .sort()
    .map((url) => {
      const content = readFileSync(path.join(site, url));
      return {
        url,
        bytes: content.length,
        sha256: createHash('sha256').update(content).digest('base64'),
      };
    });
}

/** Writes the service worker, which knows every file of the site as it is now. */
export function writeServiceWorker(site: string) {
  const files = listFiles(site);
  const entryScript = files.find(({ url }) => /\/entry-\w+\.js$/.test(url))!.url;
  buildSync({
    entryPoints: ['lib/offline/service-worker.ts'],
    outfile: path.join(site, 'sw.js'),
    bundle: true,
    minify: true,
    define: { SITE_FILES: JSON.stringify(files), ENTRY_SCRIPT: JSON.stringify(entryScript) },
  });
  // The threaded build is the largest.
  const stored = files.filter(({ url }) => isNeededWith('threaded', url));
  return { entryScript, storedBytes: sum(stored.map(({ bytes }) => bytes)) };
}
