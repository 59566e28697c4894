import type { PoseFrame } from '../frame';
import type { ModelName } from '../tracker/models';

export type ModelUrls = Record<ModelName, string>;

/** What the worker loads: the models, and one build of LiteRT. */
export interface WorkerFiles {
  modelUrls: ModelUrls;
  runtime: { scriptUrl: string; wasmUrl: string; hasThreads: boolean };
}

export interface Snapshot {
  bitmap: ImageBitmap;
  timestampMs: number;
  /** The camera was just opened, so whoever was followed before is forgotten. */
  isFirst: boolean;
}

/** The worker answers each request in turn: the models once, then one snapshot after another. */
export type WorkerRequest = WorkerFiles | Snapshot;

/** A skipped snapshot's frame is null. */
export type WorkerReply = { frame?: PoseFrame | null; error?: string };
