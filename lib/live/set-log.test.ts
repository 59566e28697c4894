import * as fc from 'fast-check';
import { countOf } from '@/lib/model/session';
import { createLiveRig } from '@/testing/live-rig';

const AWAY = { problem: 'nobody' };
const KNEELING = { atTop: false, inPosition: false };
const STANDING = { of: 'squat' };

function createWorkoutRig(plan) {
  const rig = createLiveRig({ severalSets: true, ...plan });
  const repeat = (count, of, attempt) => {
    for (let done = 0; done < count; done++) {
      rig.watch(2000, { of });
      attempt();
    }
  };
  return {
    ...rig,
    reps: (count, of) => repeat(count, of, () => rig.rep(of)),
    partials: (count, reason) => repeat(count, undefined, () => rig.partial(reason)),
    sets: () => rig.stored().map(({ session }) => `${countOf(session)} ${session.exercise}`),
  };
}

/** A set of 12 push-ups, and 20 s of the rest after it. */
function createRestingRig(plan) {
  const rig = createWorkoutRig(plan);
  rig.reps(12);
  rig.watch(20_000, AWAY);
  rig.signals.length = 0;
  return rig;
}

describe('closing', () => {
  test('without Several sets, a rest closes nothing', () => {
    const { reps, watch, sets, view } = createWorkoutRig({ severalSets: false });
    reps(10);
    watch(40_000, KNEELING);
    expect(view().restSec).toBeNull();
    reps(10);
    expect(sets()).toEqual(['20 pushup']);
  });

  test.each([
    ['out of view', 'pushup', AWAY],
    ['on the knees', 'pushup', KNEELING],
    ['lying down', 'pushup', { atTop: false, depth: 1.5 }],
    ['standing after squats', 'squat', STANDING],
  ])('15 s %s close a set, which ends at its last rep', (_, exercise, scene) => {
    const { reps, watch, view, stored } = createWorkoutRig({ exercise });
    reps(3, exercise);
    watch(14_900, scene);
    expect(view().restSec).toBeNull();
    watch(100, scene);
    expect(view().restSec).toBe(15);
    const [{ session }] = stored();
    expect(session.activeSeconds).toBe(6);
    expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBe(6000);
  });

  test('a held plank keeps it open, through the slow rep that follows', () => {
    const { reps, rep, watch, sets, view } = createWorkoutRig();
    reps(3);
    watch(40_000);
    watch(6000, { atTop: false, depth: 0.8 });
    rep();
    expect(sets()).toEqual(['4 pushup']);
    watch(40_000);
    watch(2000, KNEELING);
    expect(view().restSec).toBe(42);
  });

  test('a partial rep is an attempt, and paused time closes nothing', () => {
    const { flow, reps, partial, watch, view } = createWorkoutRig();
    reps(3);
    watch(10_000, KNEELING);
    partial('tooShallow');
    watch(10_000, KNEELING);
    flow.pause();
    watch(60_000, KNEELING);
    flow.resume();
    watch(4900, KNEELING);
    expect(view().restSec).toBeNull();
    watch(100, KNEELING);
    expect(view().restSec).toBe(25);
  });

  test('the first set waits for the trainee, and warns as any set does', () => {
    const { watch, view } = createWorkoutRig();
    watch(50_000, AWAY);
    expect(view()).toMatchObject({ restSec: null, cue: 'moveIntoFrame' });
  });

  test('Finish ends the open set at its last rep', () => {
    const { flow, reps, watch, stored } = createWorkoutRig();
    reps(5);
    watch(8000, STANDING);
    flow.finish();
    expect(stored()[0].session.activeSeconds).toBe(10);
  });
});

describe('resting', () => {
  test('out of view it raises no alarm and no pause, until the camera stops after 15 minutes', () => {
    const { flow, reps, watch, view, signals, sets } = createWorkoutRig();
    reps(1);
    for (let second = 0; second < 14 * 60; second++) {
      watch(1000, AWAY);
      expect(view()).toMatchObject({ cue: null, paused: null });
    }
    watch(61_000, AWAY);
    expect(view()).toMatchObject({ paused: 'camera', camera: 'resting' });
    expect(signals.slice(1)).toEqual([{ type: 'setClosed', count: 1 }]);

    flow.resume();
    flow.report('running');
    reps(2);
    expect(sets()).toEqual(['1 pushup', '2 pushup']);
  });

  test('corrections go to the set just done', () => {
    const { correct, view, sets } = createRestingRig();
    correct(1);
    expect(sets()).toEqual(['13 pushup']);
    expect(view().restSec).toBe(20);
  });

  test('sitting down, getting up and getting down again open nothing, even with Lenient count', () => {
    const { rep, partial, watch, sets, signals } = createRestingRig({ lenientCount: true });
    for (let time = 0; time < 3; time++) {
      rep('squat');
      watch(12_000, STANDING);
      partial('outOfView');
      partial('notStraightened');
    }
    expect(sets()).toEqual(['12 pushup']);
    expect(signals).toEqual([]);
  });
});

test.each(['pushup', 'squat'])(
  'jumping jacks after a set of %s neither hold it open nor make a set',
  (exercise) => {
    const { reps, partial, watch, sets, signals } = createWorkoutRig({ exercise });
    reps(10, exercise);
    for (let jump = 0; jump < 30; jump++) {
      watch(1000, STANDING);
      partial('tooShallow', { minAngle: 147, durationSec: 0.4 }, STANDING);
    }
    reps(8, exercise);
    expect(sets()).toEqual([`10 ${exercise}`, `8 ${exercise}`]);
    expect(signals.filter(({ type }) => type === 'warning')).toEqual([]);
  },
);

test.each([
  ['slow', { minAngle: 158, durationSec: 0.8 }],
  ['deep', { minAngle: 125, durationSec: 0.4 }],
])('shallow squats too %s for a jump still get their cue in a rest', (_, measured) => {
  const { partial, watch, view } = createRestingRig();
  for (let done = 0; done < 3; done++) {
    watch(1000, STANDING);
    partial('tooShallow', measured, STANDING);
  }
  expect(view()).toMatchObject({ cue: 'tooShallow', partialCount: 3 });
});

describe('opening', () => {
  test('a full rep opens the next set, counts, and is where the set begins', () => {
    const { reps, view, stored, signals } = createRestingRig({ targets: { pushup: { full: 1 } } });
    reps(1);
    expect(view()).toMatchObject({ count: 1, restSec: null, elapsedSec: 1 });
    expect(signals).toEqual([{ type: 'rep', count: 1, reachedTarget: true, passedBest: false }]);
    const [first, second] = stored();
    expect(second.reps[0].tSeconds).toBe(1.5);
    expect(Date.parse(second.session.startedAt) - Date.parse(first.session.endedAt)).toBe(20_500);
  });

  test('the other exercise takes two full reps in a row, and both count', () => {
    const { reps, partial, sets } = createRestingRig();
    reps(1, 'squat');
    expect(sets()).toEqual(['12 pushup']);
    reps(1, 'squat');
    expect(sets()).toEqual(['12 pushup', '2 squat']);

    reps(1);
    partial('tooShallow');
    reps(1);
    expect(sets()).toEqual(['12 pushup', '2 squat']);
    reps(1);
    expect(sets()).toEqual(['12 pushup', '2 squat', '3 pushup']);
  });

  test('with no rest before it, the other exercise keeps the partial reps that began it', () => {
    const { reps, partials, sets } = createWorkoutRig({ exercise: 'squat', lenientCount: true });
    reps(5, 'squat');
    partials(3, 'notStraightened');
    reps(2);
    expect(sets()).toEqual(['5 squat', '5 pushup']);
  });

  test('a movement that both counters take for a partial rep goes into one set', () => {
    const { reps, partial, watch, sets } = createWorkoutRig({ lenientCount: true });
    reps(5);
    watch(2000);
    partial('outOfView');
    partial('outOfView', {}, STANDING);
    reps(2, 'squat');
    expect(sets()).toEqual(['6 pushup', '2 squat']);
  });

  test('a workout may begin with the other exercise', () => {
    const { reps, sets } = createWorkoutRig();
    reps(4, 'squat');
    expect(sets()).toEqual(['4 squat']);
  });

  test('push-ups that the squat counter also counts stay push-ups', () => {
    const { reps, rep, sets } = createWorkoutRig();
    for (let done = 0; done < 6; done++) {
      reps(1);
      rep('squat');
    }
    expect(sets()).toEqual(['6 pushup']);
  });

  test('a run of partial reps is explained and kept, though the rest goes on', () => {
    const { flow, partials, watch, view, sets, addPartials, stored } = createRestingRig();
    partials(8, 'notStraightened');
    expect(view()).toMatchObject({ cue: 'notStraightened', partialCount: 8, restSec: 36 });
    watch(20_000, AWAY);
    flow.finish();
    expect(sets()).toEqual(['12 pushup', '0 pushup']);
    addPartials();
    expect(stored()[1].session).toMatchObject({ reps: 0, manualAdjust: 8, activeSeconds: 16 });
  });

  test('with Lenient count such a run is the next set', () => {
    const { partials, sets } = createRestingRig({ lenientCount: true });
    partials(8, 'outOfView');
    expect(sets()).toEqual(['12 pushup', '8 pushup']);
  });

  test('the best set to pass includes those of this workout', () => {
    const { reps, signals } = createRestingRig({ bestSets: { pushup: 5 } });
    reps(14);
    expect(signals.filter(({ passedBest }) => passedBest)).toMatchObject([{ count: 13 }]);
  });
});

test('any sets with rests between them come out as they were done', () => {
  const set = fc.record({
    exercise: fc.constantFrom('pushup', 'squat'),
    count: fc.integer({ min: 2, max: 6 }),
    restSec: fc.integer({ min: 15, max: 70 }),
    rest: fc.constantFrom(AWAY, KNEELING, STANDING),
    pauses: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(set, { minLength: 1, maxLength: 6 }), (done) => {
      const { flow, reps, watch, wait, sets, stored } = createWorkoutRig();
      for (const { exercise, count, restSec, rest, pauses } of done) {
        reps(1, exercise);
        if (pauses) {
          flow.pause();
          wait(30_000);
          flow.resume();
        }
        reps(count - 1, exercise);
        watch(1000 * restSec, rest);
      }
      flow.finish();
      expect(sets()).toEqual(done.map(({ count, exercise }) => `${count} ${exercise}`));
      expect(stored().map(({ session }) => session.activeSeconds)).toEqual(
        done.map(({ count }) => 2 * count),
      );
    }),
    { seed: 13, numRuns: 30 },
  );
});
