import { useEffect } from 'react';
import { useStorageProblems } from '@/stores/storage';
import { storedData } from '@/stores/stored-data';

const FIRST_WAIT_MS = 1000;
/** A key may never be readable, and each try reads the whole history. */
const LONGEST_WAIT_MS = 30_000;

/** Reads again, less and less often, for as long as some data is awaited. */
export function useReadRetries() {
  const isAwaited = useStorageProblems((state) => state.awaited.length > 0);

  useEffect(() => {
    if (!isAwaited) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout>;
    function retryAfter(waitMs: number) {
      timer = setTimeout(async () => {
        await storedData.retry();
        if (!stopped) retryAfter(Math.min(LONGEST_WAIT_MS, 1.5 * waitMs));
      }, waitMs);
    }
    retryAfter(FIRST_WAIT_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [isAwaited]);
}
