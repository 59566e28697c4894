// These also pass on a build for a path: `BASE_PATH=/reps npm run build:web`.
import {
  appendFileSync,
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { chromium, expect, type Page } from '@playwright/test';
import { TIP_NOTES } from '@/lib/tips/notes';
import { chromiumOptions, fakeCamera } from '@/scripts/chromium';
import { createFigure } from '@/scripts/figure/figure';
import { writeFigureVideo } from '@/scripts/figure/video';
import { servePlainSite } from '@/scripts/site-server';
import { writeServiceWorker } from '@/scripts/web/offline-files';
import { button, openTab, tab, tap } from '@/testing/browser/controls';
import { expectAccessible } from './support/access';
import { test } from './support/camera';
import { drawnSet, repCount, STILL, watchFeedback } from './support/session';

test.use({ serviceWorkers: 'allow' });

const readyNotice = (page: Page) => page.getByText('Ready offline');
const expectReady = (page: Page) => expect(readyNotice(page)).toBeVisible({ timeout: 60_000 });

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    const sized = (await cache.keys()).map(async (request) => ({
      name: new URL(request.url).pathname.split('/').at(-1),
      bytes: (await (await cache.match(request)).blob()).size,
    }));
    return Promise.all(sized);
  });

test('acceptance 11: after one visit, a cold start with no server counts, saves and opens Tips', async ({
  viewport,
  locale,
}, testInfo) => {
  const video = testInfo.outputPath('camera.mjpeg');
  await writeFigureVideo(
    createFigure(drawnSet(2, { moves: [{ holdSec: 11 }, { reps: 2 }, { holdSec: 4 }] })),
    video,
  );
  const launch = () =>
    chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...chromiumOptions(fakeCamera(video)),
      viewport,
      locale,
      permissions: ['camera'],
    });
  const host = await servePlainSite('dist');

  const firstVisit = await launch();
  let [page] = firstVisit.pages();
  await page.goto(host.url);
  await expectReady(page);
  await expectAccessible(page);
  const devtools = await firstVisit.newCDPSession(page);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const files = await storedFiles(page);
  expect(files.reduce((total, { bytes }) => total + bytes, 0)).toBeLessThan(25e6);
  expect(files.map(({ name }) => name).filter((name) => name.endsWith('.wasm'))).toEqual([
    'litert_wasm_threaded_internal.wasm',
  ]);
  await firstVisit.close();
  host.close();

  const coldStart = await launch();
  [page] = coldStart.pages();
  const feedback = await watchFeedback(page);
  await page.goto(host.url);
  await expect(button(page, 'Push-ups')).toBeVisible();
  await expect(readyNotice(page)).toBeHidden();
  await tap(page, 'Push-ups');
  await button(page, 'Start').click({ timeout: 60_000 });
  // Each of the model's threads is a worker, beside the pose worker itself.
  expect(page.workers().length).toBeGreaterThan(1);
  await expect(repCount(page)).toHaveText('2', { timeout: 60_000 });
  await tap(page, 'Finish');
  expect((await feedback()).sounds).toBeGreaterThanOrEqual(2);
  await tap(page, 'Save');
  await expect(page.getByTestId('today-reps')).toHaveText('2');
  await page.reload();
  await openTab(page, 'Tips');
  const [{ title, body }] = TIP_NOTES;
  await page.getByText(title).click();
  await page.reload();
  await expect(page.getByText(body.match(/[\w ]{20,}/)[0])).toBeVisible();
  await coldStart.close();
});

/** Gives a site a new entry script, which sets `window.release`, and a changed file of the same name. */
function publishRelease(site: string) {
  const scripts = `${site}/_expo/static/js/web`;
  const entry = readdirSync(scripts).find((name) => /^entry-\w+\.js$/.test(name));
  renameSync(`${scripts}/${entry}`, `${scripts}/entry-next.js`);
  appendFileSync(`${scripts}/entry-next.js`, "\nwindow.release = 'next';");
  appendFileSync(`${site}/litert/litert_wasm_threaded_internal.js`, '// next');
  writeFileSync(
    `${site}/index.html`,
    readFileSync(`${site}/index.html`, 'utf8').replace(entry, 'entry-next.js'),
  );
  writeServiceWorker(site);
}

/** Which release the page runs, and which one's file it is given. */
const releasesSeen = (page: Page, site: string) =>
  page.evaluate(async (url) => {
    const file = await (await fetch(`${url}litert/litert_wasm_threaded_internal.js`)).text();
    return [window.release ?? 'first', file.endsWith('// next') ? 'next' : 'first'];
  }, site);

/** Looks for an update, as a launch does, and gives the state in which its worker ends up. */
const update = (page: Page) =>
  page.evaluate(async () => {
    const registration = await (await navigator.serviceWorker.ready).update();
    const worker = registration.installing ?? registration.waiting;
    while (worker.state === 'installing')
      await new Promise((done) => (worker.onstatechange = done));
    return worker.state;
  });

test('an update takes over whole at a later launch, and one that is cut off never does', async ({
  openWithCamera,
}, testInfo) => {
  const site = testInfo.outputPath('site');
  cpSync('dist', site, { recursive: true });
  let fault: 'cut off' | 'stale' | undefined;
  const requested: string[] = [];
  const host = await servePlainSite(site, ({ url }, response) => {
    requested.push(url);
    if (!fault || !url.endsWith('threaded_internal.js')) return false;
    if (fault === 'stale') response.end(readFileSync(`dist${url}`));
    else response.write('half', () => response.destroy());
    return true;
  });
  const page = await openWithCamera(STILL);
  await page.goto(host.url);
  await expectReady(page);
  await tap(page, 'Push-ups');
  await button(page, 'Start').click({ timeout: 60_000 });

  fault = 'cut off';
  publishRelease(site);
  requested.length = 0;
  expect(await update(page)).toBe('redundant');
  fault = 'stale';
  expect(await update(page)).toBe('redundant');
  expect(await releasesSeen(page, host.url)).toEqual(['first', 'first']);

  fault = undefined;
  expect(await update(page)).toBe('installed');
  expect(requested.filter((url) => /\.(wasm|tflite)$/.test(url))).toEqual([]);
  expect(await releasesSeen(page, host.url)).toEqual(['first', 'first']);
  await expect(repCount(page)).toBeVisible();

  host.close().closeAllConnections();
  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(500);
    await page.goto(host.url);
    expect(await releasesSeen(page, host.url)).toEqual(['next', 'next']);
  }).toPass({ timeout: 60_000 });
  await expect(button(page, 'Push-ups')).toBeVisible();
  const entries = (await storedFiles(page)).filter(({ name }) => name.startsWith('entry-'));
  expect(entries).toMatchObject([{ name: 'entry-next.js' }]);
});

test('a download shows its progress, and one that stalls can be tried again', async ({
  openWithCamera,
}) => {
  let isStalled = true;
  const host = await servePlainSite('dist', ({ url }, response) => {
    if (isStalled && url.startsWith('/sw.js')) {
      // The page's fake clock does not reach the service worker.
      const fastClock =
        '{ const real = setTimeout; self.setTimeout = (run, ms) => real(run, ms / 4); }';
      response.setHeader('Content-Type', 'text/javascript');
      response.end(fastClock + readFileSync('dist/sw.js'));
    } else if (isStalled && url.includes('/landmarks.')) {
      response.writeHead(200, { 'Cache-Control': 'no-store' }).write(Buffer.alloc(1e6));
    }
    return response.headersSent;
  });
  const page = await openWithCamera(STILL);
  await page.clock.install();
  await page.goto(host.url);
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible();
  await expect(page.getByText(/Not saved for offline use.*Check your connection/)).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Push-ups');
  await expect(page.getByText('Downloading pose detection: 13 of 19 MB')).toBeVisible();
  await page.clock.fastForward(21_000);
  await expect(page.getByText('The download stopped', { exact: true })).toBeVisible();
  await expect(page.getByText('Nothing arrived for 20 seconds.')).toBeVisible();
  isStalled = false;
  await tap(page, 'Try again');
  await expect(button(page, 'Start')).toBeEnabled({ timeout: 60_000 });

  await tap(page, 'Back');
  await tap(page, 'Try again');
  await expectReady(page);
  host.close().closeAllConnections();
});

test('an iPhone on plain HTTP is told of the Home Screen and of HTTPS, clear of its notch', async () => {
  const host = await servePlainSite('dist');
  // Only by another name is this machine not a secure context.
  const browser = await chromium.launch(
    chromiumOptions(['--host-resolver-rules=MAP laptop.test localhost', '--no-proxy-server']),
  );
  const page = await browser.newPage({ hasTouch: true, viewport: { width: 390, height: 844 } });
  await page.addInitScript('navigator.standalone = false');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.goto(host.url.replace('localhost', 'laptop.test'));

  await expect(page.getByText(/safe only once this app is on your Home Screen/)).toBeVisible();
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute(
    'content',
    /viewport-fit=cover/,
  );
  expect((await button(page, 'Settings').boundingBox()).y).toBeGreaterThanOrEqual(59);
  const { y, height } = await tab(page, 'Tips').boundingBox();
  expect(y + height).toBeLessThanOrEqual(844 - 34);

  await tap(page, 'Push-ups');
  await expect(page.getByText('The camera needs HTTPS')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await tap(page, 'Add a set');
  await page.getByLabel('Reps', { exact: true }).fill('12');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto(host.url.replace('localhost', 'laptop.test'));
  await expect(page.getByTestId('today-reps')).toHaveText('12');
  await browser.close();
  host.close();
});
