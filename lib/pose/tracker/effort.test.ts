import { createFigure } from '@/scripts/figure/figure';
import { createEffort, noteEffort } from './effort';

/** The figure's standing height in pixels. */
const SIZE = 400;

function repsIn(choreography, alter = (landmarks) => landmarks) {
  const figure = createFigure({ exercise: 'squat', moves: [{ reps: 3 }], ...choreography });
  const effort = createEffort(0);
  return figure.frameTimes(10).filter((timeSec) => {
    const landmarks = alter(figure.poseAt(timeSec).landmarks, 174 - figure.angleAt(timeSec));
    return noteEffort(effort, { landmarks, size: SIZE }, 1000 * timeSec);
  }).length;
}

const moved = (landmark, dx, dy) => ({ ...landmark, x: landmark.x + dx, y: landmark.y + dy });

test.each([
  ['pushup', 'right'],
  ['squat', 'left'],
  ['squat', 'camera'],
])('each %s facing %s shows who the trainee is', (exercise, facing) => {
  expect(repsIn({ exercise, facing })).toBe(3);
});

test.each([
  ['a bounce', { bottomDeg: 135 }, undefined],
  ['a lunge', {}, (all, bend) => ({ ...all, leftKnee: moved(all.leftKnee, 0, bend) })],
  ['a step', {}, (all, bend) => ({ ...all, leftAnkle: moved(all.leftAnkle, 2 * bend, 0) })],
  ['a stoop with the feet out of the picture', { floorY: 1.2 }, undefined],
])('%s does not', (_, choreography, alter) => {
  expect(repsIn(choreography, alter)).toBe(0);
});
