import { parseTarget } from './typed-target';

test.each([
  ['', null],
  ['  ', null],
  ['1', 1],
  [' 20 ', 20],
  ['020', 20],
  ['٢٠', 20],
  ['２５', 25],
  ['500', 500],
])('%j is the target %j', (typed, reps) => {
  expect(parseTarget(typed)).toEqual({ reps });
});

test.each([
  ['0', /lowest target is 1/],
  ['-3', /lowest target is 1/],
  ['501', /highest target is 500/],
  ['9'.repeat(400), /highest target is 500/],
  ['2.5', /whole number/],
  ['2,5', /whole number/],
  ['1e2', /whole number/],
  ['2 0', /whole number/],
  ['ten', /whole number/],
])('refusal %# names its cause', (typed, cause) => {
  expect(parseTarget(typed).error).toMatch(cause);
});
