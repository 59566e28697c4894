import { paceOf } from './pace';

const REP_SEC = 1.875;
const repsFrom = (startSec, count) =>
  Array.from({ length: count }, (_, index) => ({
    tSeconds: startSec + (index + 1) * REP_SEC,
    durationSec: REP_SEC,
    minAngle: 80,
  }));

test.each([0, 9, 60])('ten reps at 32 a minute read 32 after a walk of %i s', (walkSec) => {
  expect(paceOf(10, repsFrom(walkSec, 10))).toBeCloseTo(32);
});

test('a rep that the camera missed and the trainee added counts towards the pace', () => {
  const measured = repsFrom(5, 10).filter((_, index) => index !== 4);
  expect(paceOf(10, measured)).toBeCloseTo(32);
});

test.each([
  ['made by +1', 30, 0],
  ['of one rep', 1, 1],
  ['of 10 reps and 8 added', 18, 10],
  ['corrected to zero', 0, 3],
])('a set %s has no pace', (_, count, measured) => {
  expect(paceOf(count, repsFrom(0, measured))).toBeNull();
});
