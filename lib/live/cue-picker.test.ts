import {
  createLiveRig,
  createRig,
  KNEELING,
  midRep,
  PLANK,
  planOf,
  unseen,
} from '@/testing/live-rig';

test('a partial rep is explained, and then gives way to advice', () => {
  const { partial, watch, view, signals } = createLiveRig();
  partial('tooShallow');
  watch(2000, midRep({ hipsOutOfLine: true }));
  expect(view()).toMatchObject({ cue: 'tooShallow', count: 0 });
  expect(signals).toEqual([{ type: 'warning', cue: 'tooShallow', exercise: 'pushup' }]);
  watch(500, midRep({ hipsOutOfLine: true }));
  expect(view().cue).toBe('hipsLevel');
});

test('after three alike the tone stops and the cue stays, until a full rep', () => {
  const { partial, rep, watch, view, signals } = createLiveRig();
  for (let done = 1; done <= 55; done++) {
    watch(1000, midRep({ stalled: done > 3 }));
    partial('notStraightened');
    watch(3000);
    expect(view().cue).toBe(done < 3 ? null : 'notStraightened');
  }
  expect(signals).toHaveLength(3);
  partial('tooShallow');
  rep();
  partial('notStraightened');
  expect(signals.slice(3).map(({ type }) => type)).toEqual(['warning', 'rep', 'warning']);
});

test('a rep that stalls short of the top gets the cue while it can still count, with no tone', () => {
  const { watch, rep, view, signals } = createLiveRig();
  watch(1000, midRep({ stalled: true }));
  expect(view().cue).toBe('notStraightened');
  expect(signals).toMatchObject([{ type: 'advice', cue: 'notStraightened' }]);
  rep();
  expect(view()).toMatchObject({ cue: null, count: 1 });
});

test.each(['feet', 'hands', 'body', 'picture'])(
  'short gaps in each rep name the %s, and no form',
  (hidden) => {
    const { partial, watch, view, signals } = createLiveRig();
    for (let done = 0; done < 5; done++) {
      watch(400, unseen('bodyOut'));
      partial('outOfView', { hidden });
      watch(1500, midRep({ hipsOutOfLine: true, stalled: true }));
      expect(view().cue).toBe(`${hidden}Hidden`);
    }
    expect(signals.map(({ cue }) => cue)).toEqual(Array(3).fill(`${hidden}Hidden`));
  },
);

test('feet that are out for a whole set keep their cue and their reps, and pause nothing', () => {
  const { flow, partial, watch, view, signals } = createRig();
  const feetOut = unseen('feetOut');
  flow.start(planOf(), 0);
  for (let done = 0; done < 30; done++) {
    watch(3000, feetOut);
    partial('outOfView', { hidden: 'feet' }, 'pushup', feetOut);
  }
  expect(view()).toMatchObject({
    paused: null,
    cue: 'feetHidden',
    partialCount: 30,
    elapsedSec: 90,
  });
  expect(signals.map(({ cue }) => cue)).toEqual(['moveIntoFrame', ...Array(3).fill('feetHidden')]);
  watch(60_000, feetOut);
  expect(view().paused).toBe('outOfFrame');
});

test('two people in view are named, unless one only passes by', () => {
  const { watch, view } = createLiveRig();
  watch(1000, { ...PLANK, crowded: true });
  expect(view().cue).toBeNull();
  watch(1000, { ...PLANK, crowded: true });
  expect(view().cue).toBe('crowded');
  watch(100);
  expect(view().cue).toBeNull();
});

test('"Go lower" goes as soon as the next rep is deep enough', () => {
  const { partial, watch, view } = createLiveRig();
  partial('tooShallow');
  watch(300, midRep({ depth: 0.9 }));
  expect(view().cue).toBe('tooShallow');
  watch(100, midRep({ depth: 1.1, phase: 'down' }));
  expect(view().cue).toBeNull();
});

test('a good rep takes the complaint down', () => {
  const { partial, rep, view } = createLiveRig();
  partial('tooFast');
  rep();
  expect(view().cue).toBeNull();
});

test('advice on the hips neither talks over a number nor nags', () => {
  const { rep, watch, signals } = createLiveRig();
  rep();
  watch(600, midRep({ hipsOutOfLine: true }));
  expect(signals).toHaveLength(1);
  watch(5000, midRep({ hipsOutOfLine: true }));
  expect(signals.slice(1)).toMatchObject([{ type: 'advice', cue: 'hipsLevel' }]);
});

test('someone in view who never reaches the start position is told so', () => {
  const { flow, watch, happen, view, signals } = createRig();
  flow.start(planOf(), 0);
  watch(1900, KNEELING);
  expect(view().cue).toBeNull();
  watch(100, KNEELING);
  expect(view().cue).toBe('getIntoPosition');
  watch(30_000, KNEELING);
  expect(signals).toMatchObject([{ type: 'advice', cue: 'getIntoPosition' }]);
  expect(view().reached).toBe('body');
  happen({ type: 'ready' });
  expect(view().cue).toBeNull();
});
