import type { PoseFrame } from './frame';
import type { PoseListener, SourceStatus } from './source';

/** The subscribers of one source. */
export function createListeners() {
  const listeners = new Set<PoseListener>();
  return {
    subscribe(listener: PoseListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitFrame: (frame: PoseFrame) => listeners.forEach((listener) => listener.onFrame?.(frame)),
    emitStatus: (status: SourceStatus, cause?: string) =>
      listeners.forEach((listener) => listener.onStatus?.(status, cause)),
  };
}
