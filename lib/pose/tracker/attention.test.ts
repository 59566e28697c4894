import { away, loiter, perform, sequence, walk } from '@/scripts/figure/scenes';
import { countSet } from '@/testing/counting';
import { trackActs } from '@/testing/ideal-models';
import { createAttention, isCrowded } from './attention';
import { dismissFurniture, noteFound } from './leads';

const LEFT = { centreX: 0.25, scale: 0.85 };
const RIGHT = { centreX: 0.75, scale: 0.85 };
const DOOR = { centreX: -0.2, scale: 0.85 };
const SCREEN = { centreX: 0.8, scale: 0.35, floorY: 0.5 };

const squats = (reps, staging) =>
  perform({ exercise: 'squat', moves: [{ holdSec: 0.5 }, { reps }, { holdSec: 0.5 }], ...staging });
const squatsIn = (frames) => countSet('squat', frames).reps;
const distinct = (values) => [...new Set(values)];
const idsOf = (frames) => distinct(frames.flatMap(({ personId }) => personId ?? []));
const sidesShown = (frames) =>
  distinct(
    frames
      .filter(({ landmarks, aside }) => landmarks && !aside)
      .map(({ landmarks }) => (landmarks.leftAnkle.x < 320 ? 'left' : 'right')),
  );

describe('before the first rep', () => {
  test('a taller bystander is watched in turn, until the trainee shows who they are', async () => {
    const trainee = sequence(loiter(2, LEFT), squats(3, LEFT));
    const { frames, between } = await trackActs([trainee, loiter(1, { ...RIGHT, scale: 1 })]);
    expect(squatsIn(frames)).toBe(3);
    expect(idsOf(between(0, 2))).toHaveLength(2);
    expect(sidesShown(between(0, 3.5))).toEqual(['right']);
    expect(between(0, 3.5).every(({ crowded }) => crowded)).toBe(true);
    expect(sidesShown(between(4.5, 9))).toEqual(['left']);
    expect(between(4.5, 9).some(({ crowded, aside }) => crowded || aside)).toBe(false);
  });

  test('someone who bounces in view first does not keep the trainee out', async () => {
    const bouncer = squats(14, { ...RIGHT, bottomDeg: 135, repSec: 0.8 });
    const trainee = sequence(away(3), walk(1.5, DOOR, LEFT), squats(3, LEFT));
    const { frames } = await trackActs([bouncer, trainee]);
    expect(squatsIn(frames)).toBe(3);
  });

  test('a bystander who stooped once is soon let go', async () => {
    const stooper = sequence(squats(1, RIGHT), loiter(1, RIGHT));
    const { between } = await trackActs([stooper, sequence(loiter(10, LEFT), squats(3, LEFT))]);
    expect(squatsIn(between(4, 20))).toBe(3);
  });

  test('a screen behind the waiting trainee is not counted', async () => {
    const { frames } = await trackActs([squats(4, SCREEN), loiter(1, LEFT)]);
    expect(sidesShown(frames)).toEqual(['left']);
    expect(idsOf(frames)).toHaveLength(1);
  });

  test('a clear person is shown before something that only passed for one', () => {
    const attention = createAttention(480);
    const [coat, person] = [LEFT, RIGHT].map((place) => {
      const { landmarks } = loiter(1, place)[1](0)[0].poseAt(0);
      return { landmarks, crop: landmarks.leftHip, size: 300, sure: true };
    });
    noteFound(attention, coat, { clear: false }, 0);
    noteFound(attention, person, { clear: true }, 0);
    expect(attention.people.map(({ body }) => body)).toEqual([person, coat]);
    expect(isCrowded(attention)).toBe(false);

    coat.sure = false;
    dismissFurniture(attention, [], 4000);
    expect(attention.people.map(({ body }) => body)).toEqual([person]);
  });

  test('two who squat together count as one', async () => {
    const { frames } = await trackActs([squats(3, LEFT), squats(3, RIGHT)]);
    expect(squatsIn(frames)).toBe(3);
  });
});

describe('the trainee is held', () => {
  test('through a rest, while someone beside them squats', async () => {
    const trainee = sequence(squats(2, LEFT), loiter(12, LEFT), squats(2, LEFT));
    const { frames, between } = await trackActs([
      trainee,
      sequence(loiter(6, RIGHT), squats(5, RIGHT)),
    ]);
    expect(squatsIn(frames)).toBe(4);
    expect(idsOf(between(3, 30))).toHaveLength(1);
  });

  test.each([
    ['a small screen', SCREEN],
    ['a life-sized one', RIGHT],
  ])('through an absence, while %s shows squats', async (_, screen) => {
    const there = [walk(1.5, LEFT, DOOR), away(15), walk(1.5, DOOR, LEFT)];
    const trainee = sequence(squats(2, LEFT), ...there, squats(2, LEFT));
    const shown = sequence(loiter(2, screen), squats(13, screen));
    const { frames, between } = await trackActs([shown, trainee]);
    expect(squatsIn(frames)).toBe(4);
    expect(idsOf(between(3, 30))).toHaveLength(1);
    expect(between(9, 21).some(({ landmarks, faint }) => landmarks || faint)).toBe(false);
  });

  test('when they leave by a door beside the screen', async () => {
    const trainee = sequence(squats(2, LEFT), walk(2, LEFT, RIGHT), away(1));
    const { frames } = await trackActs([sequence(loiter(7, RIGHT), squats(3, RIGHT)), trainee]);
    expect(squatsIn(frames)).toBe(2);
  });

  test.each([0.85, 1.3])('when a passer-by of scale %s draws the model off them', async (scale) => {
    const trainee = sequence(squats(2, LEFT), loiter(3, LEFT), squats(3, LEFT));
    const path = [DOOR, { centreX: 0.8 }].map((place) => ({
      ...place,
      scale,
      floorY: 0.5 + scale / 2,
    }));
    const passerBy = sequence(away(5), walk(3, ...path), loiter(1, path[1]));
    const { frames, between } = await trackActs([trainee, passerBy]);
    expect(sidesShown(between(5, 8))).toContain('left');
    expect(squatsIn(frames)).toBe(5);
    expect(idsOf(between(11, 15).filter(({ aside }) => !aside))).toEqual(idsOf(between(0, 4)));
  });

  test('on the way to the phone and back, and down into a plank', async () => {
    const mat = { centreX: 0.5, scale: 0.85 };
    const phone = { centreX: 0.5, scale: 2, floorY: 1.8 };
    const pushups = perform({
      exercise: 'pushup',
      scale: 0.7,
      moves: [{ holdSec: 1.5 }, { reps: 2 }, { holdSec: 0.5 }],
    });
    const trainee = sequence(squats(2, mat), walk(2, mat, phone), walk(2, phone, mat), pushups);
    const { frames } = await trackActs([trainee]);
    expect(idsOf(frames)).toHaveLength(1);
    expect(countSet('pushup', frames).reps).toBe(2);
  });
});

describe('the hold is not for good', () => {
  test('someone nearer takes over from a screen with their first rep', async () => {
    const screen = squats(10, { ...SCREEN, scale: 0.45 });
    const trainee = sequence(away(5), walk(1, DOOR, LEFT), loiter(4, LEFT), squats(3, LEFT));
    const { frames, between } = await trackActs([screen, trainee]);
    expect(between(9.5, 10.5).every(({ crowded }) => crowded)).toBe(true);
    expect(sidesShown(between(12.5, 22))).toEqual(['left']);
    expect(squatsIn(frames.filter(({ personId }) => personId === frames.at(-1).personId))).toBe(3);
  });

  test('the next person is counted once the trainee has left', async () => {
    const first = sequence(squats(2, LEFT), walk(1.5, LEFT, DOOR), away(1));
    const next = sequence(away(9), walk(1, { ...RIGHT, centreX: 1.2 }, RIGHT), squats(3, RIGHT));
    expect(squatsIn((await trackActs([first, next])).frames)).toBe(5);
  });

  test('a bystander is watched again three minutes after the last rep', async () => {
    const first = sequence(squats(2, LEFT), walk(1.5, LEFT, DOOR), away(1));
    const { between } = await trackActs([first, loiter(190, RIGHT)], { fps: 5 });
    expect(sidesShown(between(8, 180))).toEqual([]);
    expect(sidesShown(between(187, 190))).toEqual(['right']);
  });

  test('a trainee who comes back far away is told to come closer', async () => {
    const far = { ...RIGHT, scale: 0.42 };
    const trainee = sequence(
      squats(2, LEFT),
      away(3),
      loiter(5, far),
      walk(2, far, RIGHT),
      squats(1, RIGHT),
    );
    const { frames, between } = await trackActs([trainee]);
    expect(distinct(between(9, 13).map(({ faint }) => faint))).toEqual(['small']);
    expect(squatsIn(frames)).toBe(3);
  });
});
