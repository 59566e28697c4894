import * as fc from 'fast-check';
import { createLiveRig, createRig } from '@/testing/live-rig';

describe('timer', () => {
  test('paused time is left out', () => {
    const { flow, watch } = createLiveRig();
    watch(30_000);
    flow.pause();
    watch(20_000);
    flow.resume();
    watch(10_000);
    flow.finish();
    watch(5000);
    expect(flow.result().activeSeconds).toBe(40);
  });

  test('a rep is stamped with active time', () => {
    const { flow, watch, wait, rep } = createLiveRig();
    watch(2000);
    flow.pause();
    wait(9000);
    flow.resume();
    watch(1500);
    rep();
    expect(flow.result().reps).toEqual([{ tSeconds: 3.5, minAngle: 80, durationSec: 1.5 }]);
  });

  test('the set finishes at 60 active minutes', () => {
    const { flow, watch, wait, view, signals, camera, rep } = createLiveRig();
    flow.pause();
    wait(120_000);
    flow.resume();
    watch(3_599_900);
    expect(view().stage).toBe('live');
    watch(100);
    rep();
    expect(view()).toMatchObject({ stage: 'summary', elapsedSec: 3600, count: 0 });
    expect(signals.at(-1)).toEqual({ type: 'timeUp' });
    expect(camera.stop).toHaveBeenCalled();
  });
});

describe('lost tracking', () => {
  test.each([
    ['no frame arrives', (rig, ms) => rig.wait(ms)],
    ['frames show nobody', (rig, ms) => rig.watch(ms, { problem: 'nobody' })],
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
    expect(rig.signals).toEqual([{ type: 'cue', cue: 'moveIntoFrame' }, { type: 'autoPaused' }]);
  });

  test('a short loss holds the state of the counter', () => {
    const { wait, frame, view, counter } = createLiveRig();
    wait(10_000);
    frame();
    expect(view().cue).toBeNull();
    expect(counter.restart).not.toHaveBeenCalled();
  });

  test('a late timer still pauses at 60 s', () => {
    const { freeze, frame, view } = createLiveRig();
    freeze(200_000);
    frame();
    expect(view()).toMatchObject({ paused: 'outOfFrame', elapsedSec: 60 });
  });

  test('holding the start position for 1 s ends an auto-pause', () => {
    const { wait, watch, frame, rep, view, signals } = createLiveRig();
    wait(70_000);
    watch(3000, { atTop: false });
    rep();
    watch(900);
    frame({ atTop: false });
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
    const { flow, wait, view, counter } = createLiveRig();
    wait(70_000);
    counter.restart.mockClear();
    flow.resume();
    wait(1900);
    expect(view()).toMatchObject({ paused: null, cue: null });
    expect(counter.restart).toHaveBeenCalled();
  });
});

describe('count', () => {
  test('−1 at zero does nothing, so the next rep shows 1', () => {
    const { flow, rep, view } = createLiveRig();
    flow.correct(-1);
    rep();
    expect(view().count).toBe(1);
  });

  test('the target is announced once, and counting goes on', () => {
    const { flow, rep, signals } = createLiveRig(2);
    rep();
    rep();
    flow.correct(-1);
    rep();
    rep();
    expect(signals.map(({ count, reachedTarget }) => [count, reachedTarget])).toEqual([
      [1, false],
      [2, true],
      [2, false],
      [3, false],
    ]);
  });

  test('a correction can reach the target', () => {
    const { flow, signals } = createLiveRig(1);
    flow.correct(1);
    expect(signals).toEqual([{ type: 'target' }]);
  });

  test('whatever happens, the view, the result and a plain tally agree', () => {
    const actions = ['rep', '+1', '-1', 'pause', 'resume', 'second'];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...actions), { maxLength: 60 }), (script) => {
        const { flow, rep, watch, view } = createLiveRig();
        const tally = { count: 0, elapsedSec: 0 };
        let running = true;
        for (const action of script) {
          if (action === 'rep') rep();
          else if (action === 'second') watch(1000);
          else if (action === 'pause' || action === 'resume') flow[action]();
          else flow.correct(Number(action));

          if (action === 'pause' || action === 'resume') running = action === 'resume';
          else if (action === 'second') tally.elapsedSec += Number(running);
          else if (action === 'rep') tally.count += Number(running);
          else tally.count = Math.max(0, tally.count + Number(action));
        }
        const { reps, manualAdjust } = flow.result();
        expect(view()).toMatchObject(tally);
        expect(reps.length + manualAdjust).toBe(tally.count);
      }),
      { seed: 4 },
    );
  });
});

describe('cues', () => {
  test('a partial rep is explained and tallied, never counted', () => {
    const { flow, happen, watch, view, signals } = createLiveRig();
    happen({ type: 'partial', reason: 'tooShallow' });
    watch(2000, { hipsOutOfLine: true });
    expect(view()).toMatchObject({ cue: 'tooShallow', count: 0 });
    expect(signals).toEqual([{ type: 'cue', cue: 'tooShallow' }]);
    watch(500, { hipsOutOfLine: true });
    expect(view().cue).toBe('hipsLevel');
    expect(flow.result().partials).toEqual({
      tooShallow: 1,
      notStraightened: 0,
      tooFast: 0,
      outOfView: 0,
    });
  });

  test('"Go lower" goes as soon as the next rep is deep enough', () => {
    const { happen, watch, view } = createLiveRig();
    happen({ type: 'partial', reason: 'tooShallow' });
    watch(300, { depth: 0.9 });
    expect(view().cue).toBe('tooShallow');
    watch(100, { depth: 1.1, phase: 'down' });
    expect(view().cue).toBeNull();
  });

  test('a good rep takes the complaint down', () => {
    const { happen, rep, view } = createLiveRig();
    happen({ type: 'partial', reason: 'tooFast' });
    rep();
    expect(view().cue).toBeNull();
  });

  test('advice on the hips neither talks over a number nor nags', () => {
    const { rep, watch, signals } = createLiveRig();
    rep();
    watch(600, { hipsOutOfLine: true });
    expect(signals).toHaveLength(1);
    watch(5000, { hipsOutOfLine: true });
    expect(signals.slice(1)).toEqual([{ type: 'cue', cue: 'hipsLevel' }]);
  });

  test('someone in view who never reaches the start position is told so', () => {
    const { flow, watch, happen, view, signals } = createRig();
    flow.start(null, 0);
    watch(1900, { atTop: false });
    expect(view().cue).toBeNull();
    watch(100, { atTop: false });
    expect(view().cue).toBe('getIntoPosition');
    watch(30_000, { atTop: false });
    expect(signals).toEqual([{ type: 'cue', cue: 'getIntoPosition' }]);
    expect(flow.result().reached).toBe('body');
    happen({ type: 'ready' });
    expect(view().cue).toBeNull();
  });
});
