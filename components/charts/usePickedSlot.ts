import { useState } from 'react';
import type { Bucket } from '@/lib/stats/buckets';

/** The bucket that was tapped while these dates were on show, or else the latest with sets. */
export function usePickedSlot(buckets: Bucket[]): [slot: number, pick: (slot: number) => void] {
  const [picked, setPicked] = useState<Bucket>();
  const tapped = buckets.findIndex(
    ({ first, last }) => first === picked?.first && last === picked.last,
  );
  const latest = buckets.findLastIndex(({ sets }) => sets > 0);
  return [tapped >= 0 ? tapped : latest, (slot) => setPicked(buckets[slot])];
}
