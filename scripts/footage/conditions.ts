import type { LandmarkModel } from '@/scripts/models/build-models';

/** Altered copies of the footage, as ffmpeg filters. */
export const VARIANTS = {
  original: 'null',
  mirrored: 'hflip',
  darkened: 'colorchannelmixer=rr=0.35:gg=0.35:bb=0.35',
  halved: 'scale=iw/2:ih/2',
  tilted: 'rotate=10*PI/180',
  turned90: 'transpose=clock',
  turned270: 'transpose=cclock',
};

export interface Conditions {
  model: LandmarkModel;
  variant: keyof typeof VARIANTS;
  /** Null for each clip's own rate. */
  fps: number | null;
  /** Each frame takes from half to one and a half times the mean. */
  uneven: boolean;
}

export function frameIntervals({ fps, uneven }: Conditions): () => number {
  let step = 0;
  // Multiples of the golden ratio spread evenly, never repeat and need no seed.
  const spread = () => 0.5 + ((++step * 0.618_034) % 1);
  return () => (fps === null ? 0 : (1000 / fps) * (uneven ? spread() : 1));
}

export function describeConditions({ model, variant, fps, uneven }: Conditions): string {
  return [model, variant, fps === null ? 'own-rate' : `${fps}fps`, uneven ? 'uneven' : 'even'].join(
    '-',
  );
}
