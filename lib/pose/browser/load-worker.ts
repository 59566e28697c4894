import { Asset } from 'expo-asset';
import { MODEL_ASSETS } from '../model-assets';
import { MODEL_NAMES } from '../tracker/models';
import { connectWorker, type TrackSnapshot } from './worker-client';
import type { ModelUrls } from './worker-messages';

let loading: Promise<TrackSnapshot> | undefined;

function forgetWorker(error: unknown): never {
  loading = undefined;
  throw error;
}

async function startWorker(): Promise<TrackSnapshot> {
  const urls = MODEL_NAMES.map((name) => [
    name,
    new URL(Asset.fromModule(MODEL_ASSETS[name]).uri, window.location.href).href,
  ]);
  const worker = new Worker(new URL('./pose.worker', window.location.href));
  const track = await connectWorker(worker, Object.fromEntries(urls) as ModelUrls);
  return (snapshot) => track(snapshot).catch(forgetWorker);
}

/** The pose worker, with its models loaded. It is kept for the whole launch, unless it fails. */
export const loadWorker = () => (loading ??= startWorker().catch(forgetWorker));
