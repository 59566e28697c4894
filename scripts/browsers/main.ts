// `npm run check:browsers`: Firefox and WebKit each install the built site, lose its server, and
// count a drawn set. page.ts drives the app from within, so no WebDriver is needed.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { buildSync } from 'esbuild';
import { servePlainSite } from '../site-server';

// Without GStreamer's GL plugin, WebKit plays only a stream's first frames.
const PACKAGES =
  'firefox-esr webkit2gtk-driver xvfb xauth gstreamer1.0-plugins-good gstreamer1.0-plugins-bad gstreamer1.0-gl';
const TIMEOUT_SEC = 300;

/** Debian keeps it off the PATH, in a folder that is named for the processor. */
const miniBrowser = readdirSync('/usr/lib')
  .flatMap((arch) => ['4.0', '4.1'].map((api) => `/usr/lib/${arch}/webkit2gtk-${api}/MiniBrowser`))
  .find(existsSync);

const BROWSERS = {
  Firefox: (profile: string) => ['firefox-esr', '--headless', '--profile', profile],
  WebKit: () => [
    'xvfb-run',
    '--auto-servernum',
    miniBrowser!,
    '--enable-media-stream=true',
    '--autoplay-policy=allow',
  ],
};

const driver = buildSync({
  entryPoints: ['scripts/browsers/page.ts'],
  bundle: true,
  minify: true,
  write: false,
}).outputFiles[0].text;
// With no GPU, WebKit draws a large picture only a few times a second.
const PHONE_SIZE = '<style>#root { max-width: 480px; max-height: 320px }</style>';
const drivenPage = () =>
  readFileSync('dist/index.html', 'utf8').replace(
    '</head>',
    () => `${PHONE_SIZE}<script>${driver}</script></head>`,
  );

/** Resolves to the page's last word, which begins with "pass" or "FAIL". */
async function check(command: (profile: string) => string[]): Promise<string> {
  let isCutOff = false;
  const host = await servePlainSite('dist', (request, response) => {
    if (request.url === '/report')
      void text(request).then((outcome) => host.emit('outcome', outcome));
    else if (request.url === '/cut-off') response.end(String((isCutOff = true)));
    else if (isCutOff) response.destroy();
    else if (!/^\/(index\.html)?$/.test(request.url!)) return false;
    else response.setHeader('Content-Type', 'text/html').end(drivenPage());
    return true;
  });
  const profile = mkdtempSync(path.join(tmpdir(), 'check-browsers-'));
  const [program, ...args] = command(profile);
  const env = { ...process.env, HOME: profile };
  const browser = spawn(program, [...args, host.url], { env, detached: true, stdio: 'ignore' });
  try {
    const [outcome] = await once(host, 'outcome', {
      signal: AbortSignal.timeout(1000 * TIMEOUT_SEC),
    });
    return outcome;
  } catch {
    return `FAIL: the page said nothing for ${TIMEOUT_SEC} seconds.`;
  } finally {
    if (browser.exitCode === null) {
      process.kill(-browser.pid!);
      await once(browser, 'exit');
    }
    host.close().closeAllConnections();
    rmSync(profile, { recursive: true, maxRetries: 5 });
  }
}

async function main() {
  if (!miniBrowser || spawnSync('which', ['firefox-esr', 'xvfb-run']).status !== 0) {
    console.error(`This needs Debian's packages: apt-get install ${PACKAGES}`);
    process.exit(1);
  }
  for (const [name, command] of Object.entries(BROWSERS)) {
    const outcome = await check(command);
    console.log(`${name}: ${outcome}`);
    if (!outcome.startsWith('pass')) process.exitCode = 1;
  }
}

void main();
