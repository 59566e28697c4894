import * as fc from 'fast-check';
import { linearRegression } from 'simple-statistics';
import { fitLegs } from './legs';

const RULES = { bendCost: 10, slopeCost: 9, mayBendAt: () => true };
const pointsOf = (heights, weight = 100) => heights.map((y, x) => ({ x, y, weight }));

test('it finds the corners of a level, a rise and a fall', () => {
  const heights = [...Array(20).fill(5), 6, 7, 8, 9, 10, 11, 9, 7, 5, 3];
  const corners = fitLegs(pointsOf(heights), [], RULES);
  expect(corners.map(({ index }) => index)).toEqual([0, 19, 25, 29]);
  expect(corners.map(({ y }) => y)).toEqual([5, 5, 11, 3].map((y) => expect.closeTo(y)));
});

test('a slope that chance could explain is levelled, and a needless bend is dropped', () => {
  expect(fitLegs(pointsOf([4, 6, 5, 7, 6, 8], 0.5), [2], RULES)).toMatchObject([
    { index: 0, y: expect.closeTo(6) },
    { index: 5, y: expect.closeTo(6) },
  ]);
});

test('without bends, it is the least squares line', () => {
  const heights = fc.array(fc.integer({ min: 0, max: 99 }), { minLength: 2, maxLength: 30 });
  const rules = { bendCost: 0, slopeCost: 0, mayBendAt: () => false };
  const same = fc.property(heights, (ys) => {
    const { m, b } = linearRegression(ys.map((y, x) => [x, y]));
    for (const { index, y } of fitLegs(pointsOf(ys), [], rules)) {
      expect(y).toBeCloseTo(m * index + b, 1);
    }
  });
  fc.assert(same, { seed: 5 });
});
