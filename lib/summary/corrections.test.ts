import { correctionsText } from './corrections';

test.each([
  [0, 0, null],
  [2, 0, '12 counted, 2 added by you'],
  [3, 3, '12 counted, 3 added by Lenient count'],
  [0, 3, '12 counted, 3 added by Lenient count, 3 taken off by you'],
])('a correction of %i, %i of it lenient', (manualAdjust, lenientReps, text) => {
  expect(correctionsText({ reps: 12, manualAdjust, lenientReps })).toBe(text);
});
