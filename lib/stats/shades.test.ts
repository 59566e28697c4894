import { shadesOf } from './shades';

test('one huge day leaves light and usual days apart', () => {
  const days = [0, 10, 40, 42, 38, 5000].map((reps) => ({ reps, sets: Math.sign(reps) }));
  expect(shadesOf(days)).toEqual([0, 1, 2, 2, 2, 3]);
});
