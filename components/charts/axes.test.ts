import * as fc from 'fast-check';
import { labelledSlots, reachFor, strengthTicks, ticksAround } from './axes';

const SEED = { seed: 5 };

test('an axis encloses its values in three to five whole ticks', () => {
  const value = fc.double({ min: 0, max: 1e6, noNaN: true });
  const encloses = fc.property(value, value, (low, range) => {
    const ticks = ticksAround(low, low + range);
    expect(ticks.every(Number.isInteger)).toBe(true);
    expect([3, 4, 5]).toContain(ticks.length);
    expect(ticks[0]).toBeLessThanOrEqual(low);
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(low + range);
  });
  fc.assert(encloses, SEED);
});

test('only a lone outlier runs off the axis', () => {
  expect(reachFor([0, 0])).toBe(0);
  expect(reachFor([10, 0, 5000])).toBe(5000);
  expect(reachFor([10, 20, 70])).toBe(70);
  expect(reachFor([10, 20, 5000])).toBe(26);
  expect(reachFor([10, 4000, 5000])).toBe(5000);
});

test('labels keep apart, and the last slot has one', () => {
  const sizes = [fc.integer({ min: 1, max: 6000 }), fc.integer({ min: 200, max: 720 })];
  const apart = fc.property(...sizes, fc.integer({ min: 15, max: 90 }), (slots, width, label) => {
    const labelled = labelledSlots(slots, width, label);
    expect(labelled.at(-1)).toBe(slots - 1);
    labelled.slice(1).forEach((slot, index) => {
      expect(((slot - labelled[index]) * width) / slots).toBeGreaterThan(label - 0.001);
    });
  });
  fc.assert(apart, SEED);
});

test('a strength axis holds every set, and a goal unless that would flatten them', () => {
  expect(strengthTicks([15, 49]).at(-1)).toBeGreaterThanOrEqual(49);
  expect(strengthTicks([10, 12], 25).at(-1)).toBeGreaterThanOrEqual(25);
  expect(strengthTicks([30, 40], 20)[0]).toBeLessThanOrEqual(20);
  expect(strengthTicks([10, 12], 100).at(-1)).toBeLessThan(20);
});
