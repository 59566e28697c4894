// `npm run build:web`: Expo's export, made installable and held to its limits of size.
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { getConfig } from 'expo/config';
import { addAppManifest } from './app-manifest';
import { writeServiceWorker } from './offline-files';

const SITE = 'dist';
const MAX_ENTRY_MB = 2.5;
const MAX_STORED_MB = 25;

function checkSize(what: string, bytes: number, limitMb: number) {
  const isWithin = bytes < limitMb * 1e6;
  const verdict = isWithin ? 'under' : 'OVER';
  console.log(`${what}: ${(bytes / 1e6).toFixed(2)} MB, ${verdict} its limit of ${limitMb} MB.`);
  if (!isWithin) process.exitCode = 1;
}

const exportArgs = ['export', '--platform', 'web', '--output-dir', SITE, ...process.argv.slice(2)];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArgs], {
  stdio: 'inherit',
});
addAppManifest(SITE, getConfig('.').exp);
const { entryScript, storedBytes } = writeServiceWorker(SITE);
checkSize('The entry script', statSync(`${SITE}/${entryScript}`).size, MAX_ENTRY_MB);
checkSize('What a browser stores', storedBytes, MAX_STORED_MB);
