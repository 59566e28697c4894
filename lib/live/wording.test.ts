import { EXERCISES } from '@/lib/exercises';
import { whyNothingCounted } from './wording';

const NO_PARTIALS = { tooShallow: 0, notStraightened: 0, tooFast: 0 };
const EMPTY = { reps: [], partials: NO_PARTIALS, reached: 'startPosition' };

test.each([
  [{ reached: 'nothing' }, /never saw your whole body.*Front or side view/],
  [{ reached: 'body' }, /not in the start position. Stand tall/],
  [{}, /ended before a full rep/],
  [{ partials: { ...NO_PARTIALS, tooShallow: 3, notStraightened: 1 } }, /knees bend past 100°/],
  [{ partials: { ...NO_PARTIALS, tooShallow: 1, notStraightened: 3 } }, /short of the top/],
  [{ reps: [{}] }, /taken off again/],
])('a zero after %j is explained', (result, explanation) => {
  expect(whyNothingCounted({ ...EMPTY, ...result }, EXERCISES.squat)).toMatch(explanation);
});
