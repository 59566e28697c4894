import { whyNothingCounted } from './nothing-counted';

const partial = (reason, more) => ({ type: 'partial', reason, minAngle: 70, ...more });
const shallow = (minAngle) => partial('tooShallow', { minAngle });
const why = (attempts, seen, exercise = 'squat') =>
  whyNothingCounted({ exercise, attempts }, { sets: [], reached: 'startPosition', ...seen });

test.each([
  [[], { reached: 'nothing' }, /never saw your whole body.*Front or side view/],
  [[], { reached: 'body' }, /not in the start position. Stand tall/],
  [[], { mainProblem: 'feetOut' }, /feet were out of view/],
  [[], { reached: 'nothing', mainProblem: 'tooDark' }, /too dark/],
  [[], {}, /ended before a full rep/],
  [
    [],
    { sets: [{ exercise: 'pushup', attempts: Array(6).fill({ type: 'rep' }), corrections: 0 }] },
    /That looks like push-ups: the camera saw 6 reps/,
  ],
  [
    [shallow(131), shallow(117.2), partial('notStraightened')],
    {},
    /knees bent to 118°.*below 100°/,
  ],
  [[shallow(120), partial('notStraightened'), partial('notStraightened')], {}, /short of the top/],
  [[{ type: 'rep' }], {}, /taken off again/],
])('zero %# is explained', (attempts, seen, explanation) => {
  expect(why(attempts, seen)).toMatch(explanation);
});

test('shallow push-ups point to the knee version', () => {
  expect(why([shallow(112)], {}, 'pushup')).toMatch(/elbows bent to 112°.*knee push-ups count/);
});

test('reps out of view name what was hidden, and nothing about form', () => {
  const hidden = ['feet', 'feet', 'picture'].map((part) => partial('outOfView', { hidden: part }));
  expect(why(hidden)).toBe(
    'The camera did not see the whole of any rep. Your feet were out of view: put the phone further away. In a small room, stand the phone upright. The phone moved: prop it up firmly.',
  );
});
