import type { PoseFrame } from '../frame';
import type { Snapshot, WorkerFiles, WorkerReply, WorkerRequest } from './worker-messages';

export type TrackSnapshot = (snapshot: Snapshot) => Promise<PoseFrame | null>;

/** Has the pose worker load its models. Any failure ends the worker and rejects every request. */
export async function connectWorker(worker: Worker, files: WorkerFiles): Promise<TrackSnapshot> {
  const waiting: ((reply: WorkerReply) => void)[] = [];
  let failure: WorkerReply | undefined;

  function end(error: string) {
    failure = { error };
    worker.terminate();
    for (const answer of waiting.splice(0)) answer(failure);
  }
  worker.onerror = ({ message }) => end(message ?? 'The pose worker did not load.');
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
    data.error ? end(data.error) : waiting.shift()?.(data);

  async function ask(request: WorkerRequest, transfer: Transferable[]) {
    const { frame, error } =
      failure ??
      (await new Promise<WorkerReply>((answer) => {
        waiting.push(answer);
        worker.postMessage(request, transfer);
      }));
    if (error) throw new Error(error);
    return frame ?? null;
  }

  await ask(files, []);
  return (snapshot) => ask(snapshot, [snapshot.bitmap]);
}
