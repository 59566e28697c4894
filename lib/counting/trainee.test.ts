// The tracker and the counter together, on drawn people who share a room.
import { away, loiter, perform, sequence, walk } from '@/scripts/figure/scenes';
import { countSet } from '@/testing/counting';
import { trackActs } from '@/testing/ideal-models';
import { createCountingRig } from '@/testing/live-rig';

const LEFT = { centreX: 0.25, scale: 0.85 };
const RIGHT = { centreX: 0.75, scale: 0.85 };
const DOOR = { centreX: -0.2, scale: 0.85 };
const screenAt = (scale) => ({ centreX: 0.8, scale, floorY: 0.15 + scale });

const set = (exercise) => (reps, staging) =>
  perform({ exercise, moves: [{ holdSec: 0.5 }, { reps }, { holdSec: 0.5 }], ...staging });
const [squats, pushups] = [set('squat'), set('pushup')];
const repsOf = async (acts, exercise = 'squat', options = {}) =>
  countSet(exercise, (await trackActs(acts, options)).frames).reps;
const leaves = sequence(squats(2, LEFT), walk(1.5, LEFT, DOOR), away(1));

describe('the trainee is whoever does reps first', () => {
  test('beside a taller bystander', async () => {
    const trainee = sequence(loiter(2, LEFT), squats(3, LEFT));
    expect(await repsOf([trainee, loiter(1, { ...RIGHT, scale: 1 })])).toBe(3);
  });

  test('after someone who bounces in view first', async () => {
    const bouncer = squats(14, { ...RIGHT, bottomDeg: 135, repSec: 0.8 });
    const trainee = sequence(away(3), walk(1.5, DOOR, LEFT), squats(3, LEFT));
    expect(await repsOf([bouncer, trainee])).toBe(3);
  });

  test('of this exercise, whatever others did before', async () => {
    const mat = { centreX: 0.35, scale: 0.6 };
    const other = { centreX: 0.85, scale: 0.7 };
    const plank = perform({ exercise: 'pushup', moves: [{ holdSec: 5 }], ...mat });
    const acts = [sequence(squats(2, other), loiter(1, other)), sequence(plank, pushups(10, mat))];
    expect(await repsOf(acts, 'pushup')).toBe(10);
  });

  test('but a bystander who stooped once is soon let go', async () => {
    const stooper = sequence(squats(1, RIGHT), loiter(1, RIGHT));
    expect(await repsOf([stooper, sequence(loiter(10, LEFT), squats(3, LEFT))])).toBe(1 + 3);
  });

  test.each([
    [0, 0.85],
    [0.3, 0.85],
    [0.3, 0.6],
    [-0.3, 0.6],
  ])('two in step count as one, when one is %s s behind at scale %s', async (lagSec, scale) => {
    const after = (seconds, place) => sequence(loiter(seconds, place), squats(3, place));
    expect(await repsOf([after(1, LEFT), after(1 + lagSec, { ...RIGHT, scale })])).toBe(3);
  });

  test.each([-0.2, 0.2])(
    'of two who begin in step, the deeper counts: %s s behind',
    async (lagSec) => {
      const moves = [{ holdSec: 1.5 }, { reps: 1, bottomDeg: 92 }, { reps: 2, bottomDeg: 115 }];
      const deep = sequence(loiter(1 + lagSec, RIGHT), squats(3, { ...RIGHT, bottomDeg: 65 }));
      expect(await repsOf([perform({ exercise: 'squat', moves, ...LEFT }), deep])).toBe(3);
    },
  );
});

describe('they stay the trainee', () => {
  test('through a rest, while someone beside them squats', async () => {
    const trainee = sequence(squats(2, LEFT), loiter(12, LEFT), squats(2, LEFT));
    expect(await repsOf([trainee, sequence(loiter(6, RIGHT), squats(5, RIGHT))])).toBe(4);
  });

  test.each([0.35, 0.55, 0.7, 0.85])('while away from a screen at scale %s', async (scale) => {
    const trainee = sequence(leaves, away(14), walk(1.5, DOOR, LEFT), squats(2, LEFT));
    const screen = sequence(loiter(2, screenAt(scale)), squats(13, screenAt(scale)));
    const { frames } = await trackActs([screen, trainee]);
    const { reps, readings } = countSet('squat', frames);
    expect(reps).toBe(4);
    const isAway = (_, index) => Math.abs(frames[index].timestampMs - 15_000) < 6000;
    expect(readings.filter(isAway).some(({ usable }) => usable)).toBe(false);
  });

  test.each([0.35, 0.55, 0.65])('when a screen at scale %s comes on later', async (scale) => {
    expect(await repsOf([sequence(away(9), squats(4, screenAt(scale))), leaves])).toBe(2);
  });

  test('when they leave by a door beside the screen', async () => {
    const trainee = sequence(squats(2, LEFT), walk(2, LEFT, RIGHT), away(1));
    expect(await repsOf([sequence(loiter(7, RIGHT), squats(3, RIGHT)), trainee])).toBe(2);
  });

  test.each([
    [0.85, 4.5],
    [0.85, 5.2],
    [1.3, 5],
    [1.3, 5.6],
  ])('when a passer-by of scale %s draws the model off them at %s s', async (scale, atSec) => {
    const trainee = sequence(squats(2, LEFT), loiter(3, LEFT), squats(3, LEFT));
    const path = [DOOR, { centreX: 0.8 }].map((place) => ({
      ...place,
      scale,
      floorY: 0.5 + scale / 2,
    }));
    const passerBy = sequence(away(atSec), walk(3, ...path), loiter(1, path[1]));
    expect(await repsOf([trainee, passerBy])).toBe(5);
  });

  test('when they come back to another spot, further away', async () => {
    const far = { centreX: 0.6, scale: 0.42 };
    const back = walk(2, { ...far, centreX: 1.1 }, far);
    expect(await repsOf([sequence(leaves, away(3), back, squats(3, far))])).toBe(5);
  });
});

describe('in a workout', () => {
  const MAT = { centreX: 0.35, scale: 0.6 };
  const BESIDE = { centreX: 0.85, scale: 0.7 };
  const plank = (holdSec) => perform({ exercise: 'pushup', moves: [{ holdSec }], ...MAT });

  /** The view after each frame. */
  async function viewsOf(acts, plan) {
    const rig = createCountingRig(plan);
    const { frames } = await trackActs(acts);
    const views = frames.map((frame, index) => {
      rig.freeze(frame.timestampMs - (frames[index - 1]?.timestampMs ?? 0));
      rig.flow.read(frame);
      return rig.view();
    });
    return { views, frames, sets: rig.sets() };
  }

  test("a bystander's other exercise is no set, and draws neither a cue nor the skeleton", async () => {
    const bystander = sequence(loiter(6, BESIDE), squats(5, BESIDE));
    const trainee = sequence(pushups(3, MAT), plank(12));
    const { views, frames, sets } = await viewsOf([bystander, trainee], { severalSets: true });
    expect(sets).toEqual(['3 pushup']);
    expect(views.at(-1).traineeId).toBe(frames.find(({ place }) => place.x < 0).personId);
    expect(views.slice(-100).map(({ cue }) => cue)).not.toContain('crowded');
  });

  test("a bystander's rep that is not counted is explained", async () => {
    const acts = [
      sequence(squats(2, LEFT), loiter(1, LEFT)),
      sequence(loiter(6, RIGHT), squats(4, RIGHT)),
    ];
    const { views } = await viewsOf(acts, { exercise: 'squat' });
    expect(views.at(-1)).toMatchObject({ count: 2, cue: 'crowded' });
  });
});

describe('but not for good', () => {
  test('someone nearer takes over from a screen', async () => {
    const screen = sequence(squats(2, screenAt(0.45)), loiter(14, screenAt(0.45)));
    const late = sequence(screen, squats(3, screenAt(0.45)));
    const trainee = sequence(away(5), walk(1, DOOR, LEFT), loiter(4, LEFT), squats(3, LEFT));
    expect(await repsOf([late, trainee])).toBe(2 + 3);
  });

  test('the next person is counted once the trainee has left', async () => {
    const next = sequence(away(9), walk(1, { ...RIGHT, centreX: 1.2 }, RIGHT), squats(3, RIGHT));
    expect(await repsOf([leaves, next])).toBe(5);
  });

  test('a bystander is counted three minutes after the last rep', async () => {
    const bystander = sequence(loiter(170, RIGHT), squats(2, RIGHT), loiter(15, RIGHT));
    const acts = [leaves, sequence(bystander, squats(3, RIGHT))];
    expect(await repsOf(acts, 'squat', { fps: 5 })).toBe(2 + 3);
  });
});
