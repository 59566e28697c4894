import * as fc from 'fast-check';
import { AWAY, createLiveRig, KNEELING, STANDING } from '@/testing/live-rig';

describe('timer', () => {
  test('paused time is left out', () => {
    const { flow, watch, stored } = createLiveRig();
    watch(30_000);
    flow.pause();
    watch(20_000);
    flow.resume();
    watch(10_000);
    flow.finish();
    watch(5000);
    expect(stored()[0].session.activeSeconds).toBe(40);
  });

  test('a rep is stamped with active time', () => {
    const { flow, watch, wait, rep, stored } = createLiveRig();
    watch(2000);
    flow.pause();
    wait(9000);
    flow.resume();
    watch(1500);
    rep();
    expect(stored()[0].reps).toEqual([{ tSeconds: 3.5, minAngle: 80, durationSec: 1.5 }]);
  });

  test('the set finishes at 60 active minutes', () => {
    const { flow, watch, wait, view, signals, camera, rep, stored } = createLiveRig();
    flow.pause();
    wait(120_000);
    flow.resume();
    watch(3_599_900);
    expect(view().stage).toBe('live');
    watch(100);
    rep();
    expect(view()).toMatchObject({ stage: 'summary', count: 0 });
    expect(stored()[0].session.activeSeconds).toBe(3600);
    expect(signals.at(-1)).toEqual({ type: 'timeUp' });
    expect(camera.stop).toHaveBeenCalled();
  });
});

describe('lost tracking', () => {
  test.each([
    ['no frame arrives', (rig, ms) => rig.wait(ms)],
    ['frames show nobody', (rig, ms) => rig.watch(ms, AWAY)],
  ])('the banner comes at 2 s and the pause at 60 s when %s', (_, pass) => {
    const rig = createLiveRig();
    pass(rig, 1999);
    expect(rig.view().cue).toBeNull();
    pass(rig, 1);
    expect(rig.view().cue).toBe('moveIntoFrame');
    pass(rig, 57_999);
    expect(rig.view().paused).toBeNull();
    pass(rig, 1);
    expect(rig.view()).toMatchObject({ paused: 'outOfFrame', cue: null, elapsedSec: 60 });
    expect(rig.signals).toMatchObject([
      { type: 'warning', cue: 'moveIntoFrame' },
      { type: 'autoPaused' },
    ]);
  });

  test('a short loss holds the state of the counter', () => {
    const { wait, frame, view, restart } = createLiveRig();
    wait(10_000);
    frame();
    expect(view().cue).toBeNull();
    expect(restart).not.toHaveBeenCalled();
  });

  test('a late timer still pauses at 60 s', () => {
    const { freeze, frame, view } = createLiveRig();
    freeze(200_000);
    frame();
    expect(view()).toMatchObject({ paused: 'outOfFrame', elapsedSec: 60 });
  });

  test('holding the start position for 1 s ends an auto-pause', () => {
    const { wait, watch, frame, view, signals } = createLiveRig();
    wait(70_000);
    watch(3000, KNEELING);
    watch(900);
    frame(KNEELING);
    frame();
    watch(999);
    expect(view()).toMatchObject({ paused: 'outOfFrame', count: 0 });
    watch(1);
    expect(view()).toMatchObject({ paused: null, cue: null, elapsedSec: 60 });
    expect(signals.at(-1)).toEqual({ type: 'ready' });
  });

  test('holding it does not end a pause that the user chose', () => {
    const { flow, watch, rep, view } = createLiveRig();
    flow.pause();
    watch(5000);
    rep();
    expect(view()).toMatchObject({ paused: 'user', count: 0 });
  });

  test('a resume starts the 2 s afresh, and the counter waits for the top again', () => {
    const { flow, wait, view, restart } = createLiveRig();
    wait(70_000);
    restart.mockClear();
    flow.resume();
    wait(1900);
    expect(view()).toMatchObject({ paused: null, cue: null });
    expect(restart).toHaveBeenCalled();
  });
});

describe('count', () => {
  test('−1 at zero does nothing, so the next rep shows 1', () => {
    const { correct, rep, view } = createLiveRig();
    correct(-1);
    rep();
    expect(view().count).toBe(1);
  });

  test('the target is announced once, and counting goes on', () => {
    const { correct, rep, signals } = createLiveRig({ targets: { pushup: 2 } });
    rep();
    rep();
    correct(-1);
    rep();
    rep();
    expect(signals.map(({ count, reachedTarget }) => [count, reachedTarget])).toEqual([
      [1, false],
      [2, true],
      [2, false],
      [3, false],
    ]);
  });

  test.each([
    ['a best set of 2', { pushup: 2 }, [3]],
    ['no earlier set', { squat: 2 }, []],
    ['a history that was not read whole', null, []],
  ])('with %s, the chime is right', (_, bestSets, chimes) => {
    const { rep, signals } = createLiveRig({ bestSets });
    for (let done = 0; done < 5; done++) rep();
    expect(signals.filter(({ passedBest }) => passedBest).map(({ count }) => count)).toEqual(
      chimes,
    );
  });

  test('a correction can reach the target', () => {
    const { correct, signals } = createLiveRig({ targets: { pushup: 1 } });
    correct(1);
    expect(signals).toEqual([{ type: 'target' }]);
  });

  test('whatever happens, the view, the result and a plain tally agree', () => {
    const actions = ['rep', '+1', '-1', 'pause', 'resume', 'second'];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...actions), { maxLength: 60 }), (script) => {
        const { flow, correct, rep, watch, view, stored } = createLiveRig();
        const tally = { count: 0, elapsedSec: 0 };
        let running = true;
        for (const action of script) {
          if (action === 'rep') rep();
          else if (action === 'second') watch(1000);
          else if (action === 'pause' || action === 'resume') flow[action]();
          else correct(Number(action));

          if (action === 'pause' || action === 'resume') running = action === 'resume';
          else if (action === 'second') tally.elapsedSec += Number(running);
          else if (action === 'rep') tally.count += Number(running);
          else tally.count = Math.max(0, tally.count + Number(action));
        }
        const { reps, manualAdjust } = stored()[0].session;
        expect(view()).toMatchObject(tally);
        expect(reps + manualAdjust).toBe(tally.count);
      }),
      { seed: 4 },
    );
  });
});

describe('partial reps', () => {
  const REASONS = ['tooShallow', 'notStraightened', 'tooFast', 'outOfView'];
  const ONE_OF_EACH = { tooShallow: 1, notStraightened: 1, tooFast: 1, outOfView: 1 };

  test('a tap adds them once, as a correction, and they keep their reasons', () => {
    const { rep, partial, addPartials, view, stored } = createLiveRig();
    rep();
    REASONS.forEach((reason) => partial(reason));
    expect(view()).toMatchObject({ count: 1, partialCount: 4 });
    addPartials();
    addPartials();
    expect(view()).toMatchObject({ count: 5, partialCount: 0 });
    expect(stored()[0].session).toMatchObject({ reps: 1, manualAdjust: 4, partials: ONE_OF_EACH });
  });

  test('Lenient count adds all but the shallow one with the tone of a rep, and a tap adds none twice', () => {
    const { partial, addPartials, view, stored, signals } = createLiveRig({ lenientCount: true });
    REASONS.forEach((reason) => partial(reason));
    expect(signals.map(({ type }) => type)).toEqual(['warning', 'rep', 'rep', 'rep']);
    expect(view()).toMatchObject({ count: 3, partialCount: 1 });
    addPartials();
    expect(stored()[0].session).toMatchObject({
      reps: 0,
      manualAdjust: 4,
      lenientReps: 3,
      partials: ONE_OF_EACH,
    });
  });

  test('one that may have been shallow is neither added by Lenient count nor offered at Finish', () => {
    const { flow, partial, view } = createLiveRig({ lenientCount: true });
    for (let done = 0; done < 5; done++) partial('outOfView', { mayBeShallow: true });
    flow.finish();
    expect(view()).toMatchObject({ stage: 'summary', count: 0, partialCount: 5 });
  });
});

describe('the other exercise', () => {
  function doSquats({ watch, rep }, count) {
    for (let done = 0; done < count; done++) {
      watch(2000, STANDING);
      rep('squat');
    }
  }

  test('it is named after two reps, and one tap keeps them all', () => {
    const rig = createLiveRig({ targets: { squat: 30 } });
    doSquats(rig, 1);
    expect(rig.view().otherExercise).toBeNull();
    doSquats(rig, 5);
    rig.watch(20_000, STANDING);
    expect(rig.view()).toMatchObject({ otherExercise: 'squat', otherReps: 6, count: 0, cue: null });
    expect(rig.signals).toEqual([{ type: 'otherExercise', exercise: 'squat' }]);

    rig.flow.switchExercise();
    doSquats(rig, 1);
    expect(rig.view()).toMatchObject({ exercise: 'squat', otherExercise: null, elapsedSec: 34 });
    expect(rig.stored()).toMatchObject([
      { session: { exercise: 'squat', reps: 7, targetReps: 30 } },
    ]);
  });

  test('the 60 minute limit asks as Finish does, once', () => {
    const rig = createLiveRig();
    doSquats(rig, 2);
    rig.watch(3_610_000, STANDING);
    expect(rig.view()).toMatchObject({ askingToKeep: true, elapsedSec: 3600 });
    expect(rig.signals.filter(({ type }) => type === 'timeUp')).toHaveLength(1);
  });

  test('after a switch, someone who stands ready is not told to get into position', () => {
    const rig = createLiveRig();
    doSquats(rig, 2);
    rig.flow.switchExercise();
    rig.watch(5000, STANDING);
    expect(rig.view().cue).toBeNull();
  });

  test('after a warm-up, the start position still sounds', () => {
    const rig = createLiveRig();
    doSquats(rig, 2);
    rig.happen({ type: 'ready' });
    expect(rig.signals.at(-1)).toEqual({ type: 'ready' });
  });

  test('switching keeps the reps that the set already had', () => {
    const rig = createLiveRig();
    rig.rep();
    doSquats(rig, 2);
    rig.flow.switchExercise();
    expect(rig.stored().map(({ session }) => [session.exercise, session.reps])).toEqual([
      ['pushup', 1],
      ['squat', 2],
    ]);
  });

  test.each([
    ['a full rep', ({ rep }) => rep()],
    ['three partial reps', ({ partial }) => [1, 2, 3].forEach(() => partial('tooShallow'))],
  ])('%s of the chosen exercise shows that it was a warm-up', (_, begin) => {
    const rig = createLiveRig();
    doSquats(rig, 4);
    rig.watch(2000);
    begin(rig);
    expect(rig.view().otherExercise).toBeNull();
    expect(rig.sets()[1]).toBe('4 squat?');
  });
});
