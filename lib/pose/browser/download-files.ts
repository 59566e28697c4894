import { Asset } from 'expo-asset';
import { createStallTimer, readBody } from '@/lib/offline/download';
import { siteUrl } from '@/lib/offline/site-url';
import { storedRuntime } from '@/lib/offline/stored-runtime';
import { MODEL_ASSETS } from '../model-assets';
import { DownloadError, useDownloadedMb } from '../model-download';
import { MODEL_NAMES } from '../tracker/models';
import { fastestRuntime, runtimeFiles } from './runtime';
import type { ModelUrls, WorkerFiles } from './worker-messages';

declare const require: { unstable_resolveWorker(path: string): string };

const JAVASCRIPT = 'text/javascript';

/**
 * Fetches the pose worker and all that it loads, and returns them as object URLs. The page does
 * it, so that progress and a stall show in one place, and because some browsers let a worker's
 * requests bypass the service worker.
 */
export async function downloadWorkerFiles(): Promise<WorkerFiles & { workerUrl: string }> {
  const stored = storedRuntime();
  const runtime = stored ?? (await fastestRuntime(crossOriginIsolated));
  const stallTimer = createStallTimer();
  let bytes = 0;

  function countBytes(more: number) {
    stallTimer.restart();
    bytes += more;
    if (!stored) useDownloadedMb.setState(Math.floor(bytes / 1e6), true);
  }

  async function download(url: string, type = '') {
    const response = await fetch(url, { cache: 'no-cache', signal: stallTimer.signal });
    return new Blob([await readBody(response, countBytes)], { type });
  }

  try {
    const { script, wasm } = runtimeFiles(runtime);
    const blobs = [
      await download(require.unstable_resolveWorker('./pose.worker'), JAVASCRIPT),
      await download(siteUrl(script), JAVASCRIPT),
      await download(siteUrl(wasm), 'application/wasm'),
    ];
    for (const name of MODEL_NAMES) {
      blobs.push(await download(Asset.fromModule(MODEL_ASSETS[name]).uri));
    }
    const [workerUrl, scriptUrl, wasmUrl, ...models] = blobs.map(URL.createObjectURL);
    const modelUrls = Object.fromEntries(MODEL_NAMES.map((name, i) => [name, models[i]]));
    return {
      workerUrl,
      modelUrls: modelUrls as ModelUrls,
      runtime: { scriptUrl, wasmUrl, hasThreads: runtime === 'threaded' },
    };
  } catch (cause) {
    const reason = stallTimer.signal.reason ?? cause;
    throw new DownloadError(reason.message, { cause });
  } finally {
    stallTimer.stop();
    useDownloadedMb.setState(null, true);
  }
}
