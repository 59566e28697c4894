import { TUNING } from '@/lib/counting/tuning';
import { away, loiter, perform, sequence, WORKOUT, WORKOUT_REPS } from '@/scripts/figure/scenes';
import { countSet } from '@/testing/counting';
import { trackActs } from '@/testing/ideal-models';
import { isDue, tick } from './timing';

const FPS = 30;
const pushups = (moves, repSec) => perform({ exercise: 'pushup', repSec, moves });
const gapsMs = (frames) =>
  frames.slice(1).map((frame, i) => frame.timestampMs - frames[i].timestampMs);

test('a workout takes a model run for under 23% of its frames, and loses no rep', async () => {
  const { frames, runs } = await trackActs([WORKOUT], { fps: FPS });
  expect(runs.length / (WORKOUT[0] * FPS)).toBeLessThan(0.23);
  for (const [exercise, reps] of Object.entries(WORKOUT_REPS)) {
    expect(countSet(exercise, frames).reps).toBe(reps);
  }
  expect(Math.max(...gapsMs(frames))).toBeLessThan(TUNING.maxGapMs);
});

test.each([
  ['a still plank', pushups([{ holdSec: 6 }]), 2],
  ['reps of 2 s', pushups([{ reps: 3 }], 2), 10],
  ['reps of 0.6 s', pushups([{ reps: 10 }], 0.6), 28],
])('%s: gets a model run as often as needed', async (_, act, runsPerSec) => {
  const { between } = await trackActs([act], { fps: FPS });
  expect(between(1.95, 5.95).length / 4 / runsPerSec).toBeCloseTo(1, 1);
});

test('a slow camera loses no frame of a set', async () => {
  const { frames } = await trackActs([pushups([{ reps: 3 }], 2)], { fps: 15 });
  expect(frames).toHaveLength(6 * 15 + 1);
});

test('nor does one whose frames come unevenly', () => {
  const timing = { nowMs: 0, gapMs: 0, timestampMs: 0 };
  for (const timestampMs of [83, 125, 208, 292, 333]) {
    const lookedAtMs = timing.nowMs;
    tick(timing, timestampMs);
    expect(isDue(timing, lookedAtMs, 100)).toBe(true);
  }
});

test('an empty room is reported twice a second, but hardly searched', async () => {
  const { frames, runs } = await trackActs([away(12)], { fps: FPS });
  expect(Math.max(...gapsMs(frames))).toBeLessThan(TUNING.maxGapMs);
  expect(runs.length).toBeLessThanOrEqual(12);
});

test.each([0, 1, 2, 3, 4, 5])('a first rep of 0.6 s counts, begun at offset %i', async (step) => {
  const restSec = 3 + step / 15;
  const fast = { repSec: 0.6, topHoldSec: 0.1, moves: [{ reps: 3 }, { holdSec: 0.5 }] };
  const rests = {
    pushup: pushups([{ holdSec: restSec }]),
    squat: loiter(restSec, { centreX: 0.5 }),
  };
  for (const [exercise, rest] of Object.entries(rests)) {
    const { frames } = await trackActs([sequence(rest, perform({ exercise, ...fast }))], {
      fps: FPS,
    });
    expect(countSet(exercise, frames).reps).toBe(3);
  }
});

test('time goes on when timestamps restart, stick or are no number', () => {
  const timing = { nowMs: 0, gapMs: 0, timestampMs: 5000 };
  const times = [5033, 10, 10, NaN, 43].map(
    (timestampMs) => (tick(timing, timestampMs), timing.nowMs),
  );
  expect(times).toEqual([33, 133, 233, 333, 433]);
});
