import * as fc from 'fast-check';
import { AWAY, createLiveRig, KNEELING, midRep, STANDING, START_OF } from '@/testing/live-rig';

function createWorkoutRig(plan) {
  const rig = createLiveRig({ severalSets: true, ...plan });
  const repeat = (count, of, attempt) => {
    for (let done = 0; done < count; done++) {
      rig.watch(2000, START_OF[of]);
      attempt();
    }
  };
  return {
    ...rig,
    reps: (count, of = 'pushup') => repeat(count, of, () => rig.rep(of)),
    partials: (count, reason) => repeat(count, 'pushup', () => rig.partial(reason)),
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
    expect(view().restedSec).toBeNull();
    reps(10);
    expect(sets()).toEqual(['20 pushup']);
  });

  test.each([
    ['out of view', 'pushup', AWAY],
    ['on the knees', 'pushup', KNEELING],
    ['lying down', 'pushup', midRep({ depth: 1.5 })],
    ['standing after squats', 'squat', STANDING],
  ])('15 s %s close a set, which ends at its last rep', (_, exercise, scene) => {
    const { reps, watch, view, stored } = createWorkoutRig({ exercise });
    reps(3, exercise);
    watch(14_900, scene);
    expect(view().restedSec).toBeNull();
    watch(100, scene);
    expect(view().restedSec).toBe(15);
    const [{ session }] = stored();
    expect(session.activeSeconds).toBe(6);
    expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBe(6000);
  });

  test('a held plank keeps it open, through the slow rep that follows', () => {
    const { reps, rep, watch, sets, view } = createWorkoutRig();
    reps(3);
    watch(40_000);
    watch(6000, midRep({ depth: 0.8 }));
    rep();
    expect(sets()).toEqual(['4 pushup']);
    watch(40_000);
    watch(2000, KNEELING);
    expect(view().restedSec).toBe(42);
  });

  test('a partial rep is an attempt, and a short pause closes nothing', () => {
    const { flow, reps, partial, watch, view } = createWorkoutRig();
    reps(3);
    watch(10_000, KNEELING);
    partial('tooShallow');
    flow.pause();
    watch(10_000, KNEELING);
    flow.resume();
    watch(4900, KNEELING);
    expect(view().restedSec).toBeNull();
    watch(100, KNEELING);
    expect(view().restedSec).toBe(25);
  });

  test('the first set waits for the trainee, and warns as any set does', () => {
    const { watch, view } = createWorkoutRig();
    watch(50_000, AWAY);
    expect(view()).toMatchObject({ restedSec: null, cue: 'moveIntoFrame' });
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
    expect(view()).toMatchObject({ paused: 'camera', camera: 'idle' });
    expect(signals.slice(1)).toEqual([{ type: 'setClosed', count: 1 }]);

    flow.resume();
    flow.report('running');
    reps(2);
    expect(sets()).toEqual(['1 pushup?', '2 pushup']);
  });

  test('after a set of only corrections it runs from the last of them', () => {
    const { correct, watch, view } = createWorkoutRig();
    correct(1);
    watch(20_000, AWAY);
    expect(view().restedSec).toBe(20);
  });

  test('corrections go to the set just done', () => {
    const { correct, view, sets } = createRestingRig();
    correct(1);
    expect(sets()).toEqual(['13 pushup']);
    expect(view().restedSec).toBe(20);
  });

  test('sitting down, getting up and getting down again open nothing, even with Lenient count', () => {
    const { rep, partial, watch, sets, signals } = createRestingRig({ lenientCount: true });
    for (let time = 0; time < 3; time++) {
      rep('squat');
      watch(12_000, STANDING);
      partial('outOfView');
      partial('notStraightened');
    }
    expect(sets()).toEqual(['12 pushup', '1 squat?', '1 squat?', '1 squat?']);
    expect(signals).toEqual([]);
  });
});

test('quick half squats are partial reps like any others, and get their cue in a rest', () => {
  const { partial, watch, view } = createRestingRig();
  for (let done = 0; done < 9; done++) {
    watch(1000, STANDING);
    partial('tooShallow', { minAngle: 147, durationSec: 0.4 }, 'squat');
  }
  expect(view()).toMatchObject({ cue: 'tooShallow', partialCount: 9 });
});

describe('a rest with a length', () => {
  const SUGGESTING = { suggestions: { pushup: (done) => [28, 24, 20][done.length] } };
  const restsOver = (signals) => signals.filter(({ type }) => type === 'restOver');

  test('it counts down from the last rep, and ends once', () => {
    const { watch, view, signals } = createRestingRig({ restSec: 60, targets: { pushup: 15 } });
    expect(view()).toMatchObject({ restLeftSec: 40, targetReps: 15 });
    watch(39_900, AWAY);
    expect(signals).toEqual([]);
    watch(30_100, AWAY);
    expect(signals).toEqual([{ type: 'restOver', targetReps: 15 }]);
    expect(view().restLeftSec).toBe(-30);
  });

  test('an early rep opens the set, and the next rest is whole', () => {
    const { reps, watch, view, signals, sets } = createRestingRig({ restSec: 60 });
    reps(30);
    watch(59_000, AWAY);
    expect(restsOver(signals)).toEqual([]);
    expect([view().restLeftSec, sets()]).toEqual([1, ['12 pushup', '30 pushup']]);
    watch(1000, AWAY);
    expect(restsOver(signals)).toHaveLength(1);
  });

  test('it runs through a pause, even while the phone sleeps', () => {
    const { flow, clock, wait, view, signals } = createRestingRig({ restSec: 90 });
    flow.leaveApp();
    clock.wallOffsetMs += 60_000;
    wait(10_000);
    expect(view()).toMatchObject({ paused: 'background', restLeftSec: 0 });
    expect(restsOver(signals)).toHaveLength(1);
  });

  test('setting the clock back during a pause takes nothing from it', () => {
    const { flow, clock, wait, view } = createRestingRig({ restSec: 90 });
    flow.pause();
    clock.wallOffsetMs -= 3_600_000;
    wait(10_000);
    expect(view().restLeftSec).toBe(60);
  });

  test.each([
    ['suggested', 24, [28, 24]],
    [20, 20, [20, 20]],
    [null, 24, [null, null]],
  ])('with the target %s, the rest shows %i and the sets take %j', (choice, shown, taken) => {
    const rig = createRestingRig({ ...SUGGESTING, targets: { pushup: choice } });
    expect(rig.view().targetReps).toBe(shown);
    rig.reps(2);
    expect(rig.stored().map(({ session }) => session.targetReps)).toEqual(taken);
  });
});

describe('a lone rep', () => {
  test('it shows at once, and then gives the rest back', () => {
    const { reps, watch, view, sets, signals } = createRestingRig({ restSec: 60 });
    reps(1);
    expect(view()).toMatchObject({ count: 1, restedSec: null });
    watch(15_000, AWAY);
    expect(view()).toMatchObject({ count: 12, restLeftSec: 23 });
    expect(sets()).toEqual(['12 pushup', '1 pushup?']);
    expect(signals.map(({ type }) => type)).toEqual(['rep']);
  });

  test('one before the first set, as when putting the phone down, is no set either', () => {
    const { reps, watch, sets } = createWorkoutRig({ exercise: 'squat' });
    reps(1, 'squat');
    watch(20_000, STANDING);
    expect(sets()).toEqual(['1 squat']);
    reps(10, 'squat');
    expect(sets()).toEqual(['1 squat?', '10 squat']);
  });

  test.each([
    [1, ['12 pushup', '2 pushup']],
    [-1, ['12 pushup']],
  ])('a correction of %i settles it', (by, expected) => {
    const { reps, correct, sets, view } = createRestingRig();
    reps(1);
    correct(by);
    expect(sets()).toEqual(expected);
    expect(view().restedSec).toBe(by > 0 ? null : 22);
  });
});

describe('opening', () => {
  test('a full rep opens the next set, counts, and is where the set begins', () => {
    const { reps, view, stored, signals } = createRestingRig({ targets: { pushup: 1 } });
    reps(1);
    expect(view()).toMatchObject({ count: 1, restedSec: null, elapsedSec: 1 });
    expect(signals).toEqual([{ type: 'rep', count: 1, reachedTarget: true, passedBest: false }]);
    reps(1);
    const [first, second] = stored();
    expect(second.reps[0].tSeconds).toBe(1.5);
    expect(Date.parse(second.session.startedAt) - Date.parse(first.session.endedAt)).toBe(20_000);
  });

  test('the other exercise takes two full reps in a row, and both count', () => {
    const { reps, partials, sets } = createRestingRig();
    reps(1, 'squat');
    expect(sets()).toEqual(['12 pushup', '1 squat?']);
    reps(1, 'squat');
    expect(sets()).toEqual(['12 pushup', '2 squat']);

    reps(1);
    partials(1, 'tooShallow');
    reps(1);
    expect(sets()).toEqual(['12 pushup', '2 squat', '2 pushup?']);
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
    partial('outOfView', {}, 'squat');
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

  test('a run of partial reps is explained and kept', () => {
    const { flow, partials, watch, view, sets, addPartials, stored } = createRestingRig();
    partials(8, 'notStraightened');
    expect(view()).toMatchObject({ cue: 'notStraightened', partialCount: 8, restedSec: null });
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
          wait(5000);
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
