// Whole workouts, with the real counters watching the drawn figure.
import { whyNothingCounted } from '@/lib/summary/nothing-counted';
import { keepLabel, unsavedSetText } from '@/lib/summary/unsaved-sets';
import { createCountingRig } from '@/testing/live-rig';
import { deservesAsking } from './live-set';
import { toDraft } from './to-session';

const set = (reps, tempo?) => [{ holdSec: 2 }, { reps, ...tempo }, { holdSec: 1 }];
/** The arms never straighten. The counter waits a while before it gives the last one up. */
const soft = (reps) => [...set(reps, { topDeg: 130 }), { holdSec: 5 }];
const away = (absentSec) => [{ absentSec }];
const SEVERAL = { severalSets: true };

describe('20 push-ups, then 25 squats with the switch on offer', () => {
  function finishWithOffer() {
    const rig = createCountingRig();
    rig.perform('pushup', [...set(20), ...away(3)]);
    rig.perform('squat', set(25));
    rig.flow.finish();
    return rig;
  }

  test('Finish asks, and keeping them makes two sets with their own durations', () => {
    const { flow, view, stored } = finishWithOffer();
    expect(view()).toMatchObject({ stage: 'live', askingToKeep: true, paused: 'user' });
    expect(keepLabel(view().sets.filter(deservesAsking))).toBe('Keep 25 squats');
    flow.keepAndFinish();
    const [pushups, squats] = stored().map(({ session }) => session);
    expect([view().stage, pushups.reps, squats.reps]).toEqual(['summary', 20, 25]);
    expect(pushups.activeSeconds).toBeCloseTo(40, -1);
    expect(squats.activeSeconds).toBeCloseTo(50, -1);
  });

  test('left out, they are still checkpointed and within reach on Summary', () => {
    const { flow, view, sets } = finishWithOffer();
    flow.finishWithoutKeeping();
    const squats = view().sets[1];
    expect(toDraft(squats, 'front')).toMatchObject({ unconfirmed: 'otherExercise' });
    flow.keepSet(squats.id);
    expect(sets()).toEqual(['20 pushup', '25 squat']);
  });

  test('Keep going returns to the offer', () => {
    const { flow, view } = finishWithOffer();
    flow.resume();
    expect(view()).toMatchObject({ askingToKeep: false, paused: null, otherReps: 25 });
  });
});

test('at 0 with 19 partial reps, Finish asks, and Add makes them the count', () => {
  const { flow, perform, view, stored } = createCountingRig();
  perform('pushup', soft(19));
  expect(toDraft(view().sets[0], 'front')).toMatchObject({
    unconfirmed: 'onlyPartials',
    session: { reps: 0, manualAdjust: 19 },
  });
  flow.finish();
  expect(keepLabel(view().sets.filter(deservesAsking))).toBe('Add these 19 reps');
  flow.keepAndFinish();
  expect(stored()).toMatchObject([{ session: { reps: 0, manualAdjust: 19, lenientReps: 0 } }]);
});

test('two sets of only partial reps are both named, and the soft ones offered', () => {
  const { flow, perform, view, sets } = createCountingRig(SEVERAL);
  perform('pushup', [...soft(6), ...away(20), ...set(4, { bottomDeg: 120 }), ...away(20)]);
  flow.finish();
  expect(view().sets.map(unsavedSetText)).toEqual([
    'Push-ups: 6 partial reps',
    'Push-ups: 4 partial reps',
  ]);
  flow.keepAndFinish();
  expect(sets()).toEqual(['6 pushup', '0 pushup']);
});

test.each([
  ['Pause', (flow) => flow.pause()],
  ['another app', (flow) => flow.leaveApp()],
])('a minute of %s parts two sets, and the rest runs on', (_, leave) => {
  const rig = createCountingRig({ ...SEVERAL, bestSets: { pushup: 25 } });
  rig.perform('pushup', set(20));
  leave(rig.flow);
  rig.wait(60_000);
  expect(rig.view().restedSec).toBe(61);
  rig.flow.returnToApp();
  rig.flow.resume();
  rig.flow.report('running');
  rig.perform('pushup', set(18));
  expect(rig.sets()).toEqual(['20 pushup', '18 pushup']);
  expect(rig.signals.filter(({ passedBest }) => passedBest)).toEqual([]);
});

test.each(['pushup', 'squat'])('after 60 s away, 15 reps of %s with no hold count', (exercise) => {
  const { perform, view, stored, flow } = createCountingRig({ exercise });
  perform(exercise, away(70));
  expect(view().paused).toBe('outOfFrame');
  perform(exercise, [{ reps: 15 }]);
  expect(view()).toMatchObject({ paused: null, count: 15 });
  flow.finish();
  expect(stored()[0].session.activeSeconds).toBeCloseTo(90, -0.5);
});

test('after two warm-up squats, leaving the picture still gets its cue', () => {
  const { perform, view } = createCountingRig();
  perform('squat', set(2));
  expect(view()).toMatchObject({ otherExercise: 'squat', cue: null });
  perform('squat', away(3));
  expect(view()).toMatchObject({ otherExercise: 'squat', cue: 'moveIntoFrame' });
});

test.each([
  ['pushup', { repSec: 15 }],
  ['squat', { repSec: 15 }],
  ['squat', { repSec: 18 }],
  ['squat', { topHoldSec: 13 }],
])('three reps of %s at %j are one set, first or later', (exercise, tempo) => {
  const { perform, sets, signals } = createCountingRig({ ...SEVERAL, exercise });
  perform(exercise, [...set(3, tempo), ...away(20), ...set(3, tempo), ...away(20)]);
  expect(sets()).toEqual([`3 ${exercise}`, `3 ${exercise}`]);
  expect(signals.filter(({ type }) => type === 'setClosed')).toHaveLength(2);
});

test('a crouch in the rest after squats is shown, and not saved unasked', () => {
  const { flow, perform, view, sets } = createCountingRig({ ...SEVERAL, exercise: 'squat' });
  perform('squat', [...set(8), { holdSec: 25 }, { reps: 1 }, { holdSec: 25 }, ...set(6)]);
  flow.finish();
  expect([view().stage, sets()]).toEqual(['summary', ['8 squat', '1 squat?', '6 squat']]);
  expect(toDraft(view().sets[1], 'front').unconfirmed).toBe('loneRep');
});

test('two like sets have like durations, however long getting ready took', () => {
  const { flow, perform, stored } = createCountingRig(SEVERAL);
  perform('pushup', [...away(55), ...set(10), ...away(20), ...set(10)]);
  flow.finish();
  expect(stored().map(({ session }) => session.activeSeconds)).toEqual([20, 20]);
});

test.each([false, true])(
  'half squats with the feet out of view name the feet, with Several sets %s',
  (severalSets) => {
    const { flow, perform, view } = createCountingRig({ severalSets, exercise: 'squat' });
    perform('squat', [{ holdSec: 2 }]);
    perform('squat', set(8, { bottomDeg: 135 }), { floorY: 1.12 });
    flow.finish();
    expect(view().stage).toBe('summary');
    expect(whyNothingCounted(view().sets[0], view())).toMatch(/Your feet were out of view/);
  },
);
