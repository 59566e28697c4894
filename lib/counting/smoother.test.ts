import { sum } from 'simple-statistics';
import { createSmoother } from './smoother';

function smoothAll(frames) {
  const smooth = createSmoother(
    (parts) =>
      sum(parts.map(({ value, weight }) => value * weight)) /
      sum(parts.map(({ weight }) => weight)),
  );
  return frames
    .flatMap(([timeMs, value]) => smooth({ timeMs, value }))
    .map(({ value }) => Math.round(value * 1e6) / 1e6);
}

const atRate = (fps, values) => values.map((value, index) => [(1000 * index) / fps, value]);

test('averages five frames at 30 fps', () => {
  const smoothed = smoothAll(atRate(30, [0, 0, 0, 0, 0, 50, 50, 50, 50, 50, 50]));
  expect(smoothed).toEqual([0, 0, 0, 0, 0, 10, 20, 30, 40, 50, 50]);
});

test('gives the same samples for a steady movement at 10, 30 and 60 fps', () => {
  const ramp = (fps) =>
    atRate(
      fps,
      Array.from({ length: fps + 1 }, (_, i) => (90 * i) / fps),
    );
  expect(smoothAll(ramp(10))).toEqual(smoothAll(ramp(30)));
  expect(smoothAll(ramp(60))).toEqual(smoothAll(ramp(30)));
});

test('invents nothing across a long gap', () => {
  expect(smoothAll(atRate(1, [170, 60, 170]))).toEqual([170, 60, 170]);
});
