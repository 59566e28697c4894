import type { Image } from '@/lib/pose/tracker/image';
import type { Figure } from '../figure/figure';

/** What a camera would deliver of a drawn figure. */
export function* figureImages(figure: Figure, fps: number): Generator<Image> {
  for (const timeSec of figure.frameTimes(fps)) {
    const { pixels, width, height } = figure.pictureAt(timeSec);
    const timestampMs = 1000 * timeSec;
    yield { pixels, width, height, bytesPerRow: 4 * width, order: 'rgba', timestampMs };
  }
}
