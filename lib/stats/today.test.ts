import { challengeFraction } from './today';

test('the ring is the mean of the challenges, each capped', () => {
  const challenges = [
    { progress: 175, target: 100 },
    { progress: 25, target: 50 },
    { progress: 0, target: 3 },
  ];
  expect(challengeFraction(challenges)).toBe(0.5);
  expect(challengeFraction([])).toBe(0);
});
