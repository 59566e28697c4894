import { createLiveRig, createRig, PLANK, planOf, unseen } from '@/testing/live-rig';

const FIVE_MINUTES_MS = 300_000;

describe('framing', () => {
  test('the body is detected after one unbroken second', () => {
    const { frame, watch, view } = createRig();
    watch(900);
    frame(unseen('feetOut'));
    frame();
    watch(999);
    expect(view().framing).not.toBe('detected');
    watch(1);
    expect(view().framing).toBe('detected');
  });

  test('two frames far apart are not a second of tracking', () => {
    const { frame, wait, view } = createRig();
    frame();
    wait(3000);
    frame();
    expect(view().framing).toBe('found');
  });

  test('a blink keeps the detection, and a real loss gives its reason', () => {
    const { watch, view } = createRig();
    watch(1100);
    watch(300, unseen('feetOut'));
    expect(view().framing).toBe('detected');
    watch(500, unseen('feetOut'));
    expect(view().framing).toBe('feetOut');
  });

  test('a reason stays long enough to be read', () => {
    const { watch, view } = createRig();
    const shown = Array.from({ length: 10 }, (_, index) => {
      watch(100, unseen(index % 2 ? 'handsOut' : 'feetOut'));
      return view().framing;
    });
    expect(new Set(shown)).toEqual(new Set(['feetOut']));
  });

  test('the detection lapses when frames stop', () => {
    const { watch, wait, view } = createRig();
    watch(1100);
    wait(1000);
    expect(view().framing).toBe('detected');
    wait(600);
    expect(view().framing).toBe('nobody');
  });

  test('two people in view are named', () => {
    const { watch, view } = createRig();
    watch(1100, { ...PLANK, crowded: true });
    expect(view().framing).toBe('crowded');
  });
});

describe('countdown', () => {
  test.each([3, 5, 10])('%i seconds sound one by one, and the timer starts after them', (sec) => {
    const { flow, wait, view, signals } = createRig();
    flow.start(planOf(), sec);
    wait(sec * 1000 - 1);
    expect(view()).toMatchObject({ stage: 'countdown', secondsLeft: 1 });
    wait(1);
    expect(view()).toMatchObject({ stage: 'live', elapsedSec: 0 });
    expect(signals).toEqual(
      Array.from({ length: sec }, (_, index) => ({ type: 'countdown', secondsLeft: sec - index })),
    );
  });

  test('reps during it do not count', () => {
    const { flow, rep, wait, view } = createRig();
    flow.start(planOf(), 3);
    rep();
    wait(3000);
    expect(view().count).toBe(0);
  });

  test.each([
    ['Cancel', (flow) => flow.cancelCountdown()],
    ['the background', (flow) => flow.leaveApp()],
    ['a camera error', (flow) => flow.report('camera-error')],
  ])('%s returns to Setup', (_, interrupt) => {
    const { flow, wait, view } = createRig();
    flow.start(planOf(), 3);
    interrupt(flow);
    wait(5000);
    expect(view().stage).toBe('setup');
  });

  test('a second Start does not restart a set', () => {
    const { flow, rep, view } = createLiveRig();
    rep();
    flow.start(planOf(), 3);
    expect(view()).toMatchObject({ stage: 'live', count: 1 });
  });

  test('another set after Summary starts from nothing, with the camera on again', () => {
    const { flow, rep, watch, view, camera } = createLiveRig();
    watch(3000);
    rep();
    flow.finish();
    expect(camera.stop).toHaveBeenCalledTimes(1);
    flow.start(planOf(), 3);
    expect(camera.start).toHaveBeenCalledTimes(2);
    expect(view()).toMatchObject({ stage: 'countdown', count: 0, elapsedSec: 0, sets: [] });
  });
});

describe('camera', () => {
  test.each(['denied', 'no-camera', 'model-failed'])('no set starts when %s', (fault) => {
    const { flow, view } = createRig();
    flow.report(fault);
    flow.report('stopped');
    flow.start(planOf(), 0);
    expect(view()).toMatchObject({ stage: 'setup', camera: fault });
  });

  test('coming back from the system settings tries again', () => {
    const { flow, view, camera } = createRig();
    flow.report('denied');
    flow.leaveApp();
    flow.returnToApp();
    flow.report('running');
    expect(camera.start).toHaveBeenCalledTimes(2);
    expect(view().camera).toBe('running');
  });

  test('refusing the permission prompt does not bring the prompt back', () => {
    const { flow, view, camera } = createRig();
    flow.restartCamera();
    flow.leaveApp();
    flow.report('denied');
    flow.returnToApp();
    expect(camera.start).toHaveBeenCalledTimes(2);
    expect(view().camera).toBe('denied');
  });

  test('a camera that opens in the background is closed until the return', () => {
    const { flow, view } = createRig();
    flow.restartCamera();
    flow.leaveApp();
    flow.report('running');
    expect(view().camera).toBe('stopped');
    flow.returnToApp();
    expect(view().camera).toBe('starting');
  });

  test.each(['interrupted', 'no-frames'])(
    'leaving while it opens, which ends in %s, is not shown as a fault on return',
    (fault) => {
      const { flow, view } = createRig();
      flow.restartCamera();
      flow.leaveApp();
      flow.report(fault);
      flow.returnToApp();
      expect(view().camera).toBe('starting');
    },
  );

  test.each([
    ['background', (flow) => flow.leaveApp()],
    ['camera', (flow) => flow.report('interrupted')],
    ['camera', (flow) => flow.report('camera-error')],
  ])('a %s pause stops the camera and the timer until a tap', (reason, interrupt) => {
    const { flow, watch, wait, view, camera } = createLiveRig();
    watch(4000);
    interrupt(flow);
    wait(20_000);
    flow.returnToApp();
    watch(3000);
    expect(view()).toMatchObject({ paused: reason, elapsedSec: 4 });
    expect(camera.stop).toHaveBeenCalledTimes(1);
    expect(camera.start).toHaveBeenCalledTimes(1);

    flow.resume();
    flow.report('running');
    watch(1100);
    expect(view()).toMatchObject({ paused: null, elapsedSec: 5 });
  });

  test.each([
    ['Resume', 4, (flow) => [flow.leaveApp(), flow.returnToApp(), flow.resume()]],
    ['another set', 0, (flow) => [flow.finish(), flow.start(planOf(), 0)]],
  ])('after %s, the timer and the cues wait for the first frame', (_, before, reopen) => {
    const { flow, watch, wait, view, signals } = createLiveRig();
    watch(4000);
    reopen(flow);
    wait(70_000);
    expect(view()).toMatchObject({ camera: 'starting', paused: null, elapsedSec: before });
    expect(signals).toEqual([]);

    flow.report('running');
    watch(1100);
    expect(view()).toMatchObject({ cue: null, elapsedSec: before + 1 });
  });

  test('a camera that never comes back adds no time, and its fault keeps its cause', () => {
    const { flow, watch, wait, view } = createLiveRig();
    watch(4000);
    flow.report('interrupted');
    flow.resume();
    wait(10_000);
    flow.report('camera-error', 'Device is gone');
    expect(view()).toMatchObject({ paused: 'camera', elapsedSec: 4, faultCause: 'Device is gone' });
    flow.resume();
    expect(view().faultCause).toBeNull();
  });

  test('it stops after five minutes in Setup without a touch', () => {
    const { flow, wait, view } = createRig();
    wait(60_000);
    flow.touch();
    wait(FIVE_MINUTES_MS - 1);
    expect(view().camera).toBe('running');
    wait(1);
    expect(view().camera).toBe('idle');
    flow.resume();
    wait(1000);
    expect(view().camera).toBe('starting');
  });

  test('it stops five minutes into an auto-pause, but never during a set', () => {
    const { watch, wait, view } = createLiveRig();
    watch(2 * FIVE_MINUTES_MS);
    wait(60_000 + FIVE_MINUTES_MS - 1000);
    expect(view()).toMatchObject({ paused: 'outOfFrame', camera: 'running' });
    wait(1000);
    expect(view().camera).toBe('idle');
  });
});
