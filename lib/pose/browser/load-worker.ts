import { downloadWorkerFiles } from './download-files';
import { connectWorker, type TrackSnapshot } from './worker-client';

let loading: Promise<TrackSnapshot> | undefined;

function forgetWorker(error: unknown): never {
  loading = undefined;
  throw error;
}

async function startWorker(): Promise<TrackSnapshot> {
  const { workerUrl, ...files } = await downloadWorkerFiles();
  const track = await connectWorker(new Worker(workerUrl), files).finally(() => {
    // The runtime's script stays, since each new thread loads it.
    [workerUrl, files.runtime.wasmUrl, ...Object.values(files.modelUrls)].forEach(
      URL.revokeObjectURL,
    );
  });
  return (snapshot) => track(snapshot).catch(forgetWorker);
}

/** The pose worker, with its models loaded. It is kept for the whole launch, unless it fails. */
export const loadWorker = () => (loading ??= startWorker().catch(forgetWorker));
