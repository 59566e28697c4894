import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { fastestRuntime } from '@/lib/pose/browser/runtime';
import { createStallTimer } from './download';
import { RUNTIME_PARAM, type InstallMessage } from './messages';
import { siteUrl } from './site-url';
import { storedRuntime } from './stored-runtime';

export type InstallState =
  | { status: 'none' }
  | { status: 'downloading'; percent: number }
  | { status: 'failed'; failure: 'download' | 'storage'; cause?: string }
  /** Every file is stored, but this page came from the network. A reload leaves it behind. */
  | { status: 'needsReload' }
  | { status: 'ready' };

/** How far this browser is from running the app with no network. Updates do not show here. */
export const useInstall = create<InstallState>(() => ({ status: 'none' }));

const enter = (state: InstallState) => useInstall.setState(state, true);

function fail(failure: 'download' | 'storage', cause?: string) {
  noteFault('Offline copy', cause);
  if (!navigator.serviceWorker.controller) enter({ status: 'failed', failure, cause });
}

function showProgress(worker: ServiceWorker, percent: number) {
  if (navigator.serviceWorker.controller) return;
  if (worker.state === 'installing') enter({ status: 'downloading', percent });
  else if (worker.state === 'activated') enter({ status: 'needsReload' });
  else if (worker.state !== 'redundant') enter({ status: 'none' });
  // The browser ends a worker that takes too long, which then cannot say why.
  else if (useInstall.getState().status === 'downloading') fail('download');
  worker.onstatechange = () => showProgress(worker, percent);
}

/** Has the service worker store the app, or look for a new release. It also tries again. */
export async function installApp() {
  const workers = navigator.serviceWorker;
  // A browser offers none over plain HTTP, and the development server has none.
  if (!workers || __DEV__) return;
  if (storedRuntime()) enter({ status: 'ready' });
  else if (useInstall.getState().status === 'failed') enter({ status: 'downloading', percent: 0 });

  workers.onmessage = ({ data, source }: MessageEvent<InstallMessage>) =>
    'percent' in data
      ? showProgress(source as ServiceWorker, data.percent)
      : fail(data.failure, data.cause);
  // The worker isolates its pages. Where that has not worked, another build replaces the stored one.
  const runtime = await fastestRuntime(crossOriginIsolated || !workers.controller);
  // Until the worker runs, nothing else would notice a stall.
  const stallTimer = createStallTimer();
  stallTimer.signal.onabort = () => fail('download', String(stallTimer.signal.reason));
  await workers
    .register(siteUrl(`sw.js?${RUNTIME_PARAM}=${runtime}`))
    .catch((error) => fail('download', String(error)))
    .finally(stallTimer.stop);
}
