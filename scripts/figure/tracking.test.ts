import { EXERCISES } from '@/lib/exercises';
import { trackImage } from '@/lib/pose/litert-runner';
import { createTracker } from '@/lib/pose/tracker/tracker';
import { figureImages } from '@/scripts/count/figure-images';
import { loadNodeRunner } from '@/scripts/models/node-runner';
import { createFigure } from './figure';

const TOLERANCE_DEG = 7;

function angleDeg([root, hinge, tip]) {
  const heading = ({ x, y }) => (Math.atan2(y - hinge.y, x - hinge.x) * 180) / Math.PI;
  const turn = Math.abs(heading(root) - heading(tip));
  return Math.min(turn, 360 - turn);
}

test.each([
  ['pushup', 'right', 70],
  ['pushup', 'left', 70],
  ['squat', 'right', 80],
  ['squat', 'left', 80],
])('the real model reads a drawn %s facing %s truly', async (exercise, facing, bottomDeg) => {
  const runner = await loadNodeRunner();
  const tracker = createTracker();
  const figure = createFigure({ exercise, facing, topDeg: 175, bottomDeg, moves: [{ reps: 1 }] });
  for (const image of figureImages(figure, 8)) {
    const timeSec = image.timestampMs / 1000;
    const { landmarks } = await trackImage(tracker, runner, image);
    // A figure that faces right shows its right side.
    const measuredDeg = angleDeg(
      EXERCISES[exercise].limb.map((joint) => landmarks[facing + joint]),
    );
    expect(Math.abs(measuredDeg - figure.angleAt(timeSec))).toBeLessThan(TOLERANCE_DEG);
  }
});
