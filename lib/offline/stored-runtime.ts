import type { RuntimeName } from '@/lib/pose/browser/runtime';
import { RUNTIME_PARAM } from './messages';

/** The build of LiteRT that this page has offline, or null if it has none that it can run. */
export function storedRuntime(): RuntimeName | null {
  const worker = navigator.serviceWorker?.controller;
  if (!worker) return null;
  const name = new URL(worker.scriptURL).searchParams.get(RUNTIME_PARAM) as RuntimeName;
  return name === 'threaded' && !crossOriginIsolated ? null : name;
}
