import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createFigure } from '@/scripts/figure/figure';
import { alterLandmarks, countSet, turned } from '@/testing/counting';
import { createRepCounter } from './counter';
import { EXERCISES } from '@/lib/exercises';

const HOLD = { holdSec: 1 };
const set = (exercise, options = {}, fps = 15) =>
  createFigure({ exercise, moves: [HOLD, { reps: 5 }, HOLD], ...options }).poseFrames(fps);

/** Shifts each frame so that one joint stays where it is. */
const pinned = (frames, joint) =>
  frames.map((frame) => {
    const pin = frame.landmarks[`right${joint}`];
    return alterLandmarks(frame, ({ x, y }) => ({ x: x - pin.x, y: y - pin.y }));
  });

describe.each(Object.values(EXERCISES))('$name', ({ id, limb, downBelowDeg, upAboveDeg }) => {
  test.each([5, 7.5, 10, 15, 30, 60])('five reps count five at %d fps', (fps) => {
    expect(countSet(id, set(id, {}, fps))).toMatchObject({ reps: 5, partials: [] });
  });

  test.each(['left', 'camera'])('count facing %s', (facing) => {
    expect(countSet(id, set(id, { facing })).reps).toBe(5);
  });

  test.each(['right', 'camera'])('10° too shallow facing %s are all explained', (facing) => {
    const shallow = set(id, { facing, bottomDeg: downBelowDeg + 10 });
    expect(countSet(id, shallow)).toMatchObject({ reps: 0, partials: Array(5).fill('tooShallow') });
  });

  test('15° short of the top are all explained, however long the top is held', () => {
    const soft = set(id, { topDeg: upAboveDeg - 15, topHoldSec: 20 });
    const partials = Array(5).fill('notStraightened');
    expect(countSet(id, soft)).toMatchObject({ reps: 0, partials });
  });

  test('a top that reads a little bent counts, unless the person has shown a straight one', () => {
    const topDeg = upAboveDeg - 3;
    expect(countSet(id, set(id, { topDeg, topHoldSec: 0.3 })).reps).toBe(5);
    const moves = [HOLD, { reps: 1, topDeg, topHoldSec: 0.3 }];
    expect(countSet(id, set(id, { topDeg: 179, moves })).reps).toBe(0);
  });

  test.each([10, 90, 180, 270])('count with the picture turned by %d°', (degrees) => {
    expect(countSet(id, turned(set(id), degrees)).reps).toBe(5);
  });

  test('count in a mirror', () => {
    const mirrored = set(id).map((frame) =>
      alterLandmarks(frame, (_, joint) => {
        const twin = joint.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left'));
        const { x, world, ...rest } = frame.landmarks[twin];
        return { ...rest, x: frame.width - x, world: { ...world, x: -world.x } };
      }),
    );
    expect(countSet(id, mirrored)).toMatchObject({ reps: 5, partials: [] });
  });

  test('are all counted or explained, whenever the picture turns on its side', () => {
    const [upright, sideways] = [set(id), turned(set(id), 90)];
    for (let turnAt = 45; turnAt < 75; turnAt += 3) {
      const { reps, events } = countSet(id, [
        ...upright.slice(0, turnAt),
        ...sideways.slice(turnAt),
      ]);
      const causes = events.filter(({ type }) => type === 'partial').map(({ hidden }) => hidden);
      expect(reps).toBeGreaterThanOrEqual(4);
      expect([turnAt, causes]).toEqual([turnAt, Array(5 - reps).fill('picture')]);
    }
  });

  test('count when the tracked side changes in mid-rep', () => {
    const frames = set(id).map((frame, index) =>
      alterLandmarks(frame, (_, joint) =>
        joint.startsWith(index % 22 < 11 ? 'left' : 'right')
          ? { confidence: 0, x: 0 }
          : { visibility: 1 },
      ),
    );
    expect(countSet(id, frames)).toMatchObject({ reps: 5, partials: [] });
  });

  test('count from landmarks with only x, y and confidence', () => {
    const bare = () => ({ world: undefined, visibility: undefined });
    const frames = set(id).map((frame) => alterLandmarks(frame, bare));
    expect(countSet(id, frames).reps).toBe(5);
  });

  test('hold their state while tracking is lost at the bottom', () => {
    const frames = set(id, { moves: [HOLD, { reps: 1, bottomHoldSec: 4 }, HOLD] }).map(
      (frame, index) => (index > 35 && index < 85 ? { ...frame, landmarks: null } : frame),
    );
    const { reps, readings } = countSet(id, frames);
    expect(readings[60]).toMatchObject({ usable: false, phase: 'down' });
    expect(reps).toBe(1);
  });

  test('go on counting after the person moves further away', () => {
    const later = set(id, { scale: 0.6, bottomDeg: downBelowDeg + 10 });
    const far = [...later, ...set(id, { scale: 0.6 })];
    expect(countSet(id, [...set(id), ...far]).reps).toBe(10);
  });

  test('bending the limb with the body still, as in curls or knee tucks, is nothing', () => {
    const { reps, partials, readings } = countSet(id, pinned(set(id), limb[0]));
    expect({ reps, partials }).toEqual({ reps: 0, partials: [] });
    expect(readings.map(({ phase }) => phase)).not.toContain('down');
  });

  test('going down in one place and coming up in another is no rep', () => {
    const frames = set(id, { moves: [HOLD, { reps: 1 }, HOLD] }).map((frame, index) =>
      alterLandmarks(frame, ({ x }) => ({ x: index > 30 ? x + 400 : x })),
    );
    expect(countSet(id, frames).reps).toBe(0);
  });

  test('a restart forgets the rep under way and waits for the top', () => {
    const counter = createRepCounter(EXERCISES[id]);
    const types = set(id, { moves: [HOLD, { reps: 2 }, HOLD] }).flatMap((frame, index) => {
      if (index === 30) counter.restart();
      return counter.read(frame).events.map(({ type }) => type);
    });
    expect(types).toEqual(['ready', 'ready', 'rep']);
  });
});

test('neither exercise counts as the other', () => {
  for (const facing of ['right', 'camera']) {
    expect(countSet('pushup', set('squat', { facing })).reps).toBe(0);
    expect(countSet('squat', set('pushup', { facing })).reps).toBe(0);
  }
});

test.each([
  ['pull-ups', 1],
  ['dips', -1],
])('%s are no push-ups', (_, direction) => {
  const drops = { Hip: 140, Knee: 260, Ankle: 380 };
  const frames = set('pushup').map((frame) =>
    alterLandmarks(frame, (_landmark, joint) => {
      const drop = drops[joint.replace(/left|right/, '')];
      const { x, y } = frame.landmarks.rightShoulder;
      return drop ? { x, y: y - direction * drop } : {};
    }),
  );
  expect(countSet('pushup', frames).events).toEqual([]);
});

test('push-ups with the elbows flared towards the camera count by how far the body sinks', () => {
  const frames = set('pushup', { bottomDeg: 60 }).map((frame) =>
    alterLandmarks(frame, ({ x, y }, joint) => {
      if (!joint.endsWith('Elbow')) return { world: undefined };
      const { rightShoulder: from, rightWrist: to } = frame.landmarks;
      const towardsMiddle = (value, a, b) => 0.3 * value + (0.7 * (a + b)) / 2;
      return {
        x: towardsMiddle(x, from.x, to.x),
        y: towardsMiddle(y, from.y, to.y),
        world: undefined,
      };
    }),
  );
  expect(countSet('pushup', frames).reps).toBe(5);
});

test('legs that are far too short for the torso, as behind a head-on push-up, are not squatting', () => {
  const frames = set('squat').map((frame) => {
    const floorY = frame.landmarks.rightAnkle.y;
    const lift = 0.7 * (floorY - frame.landmarks.rightHip.y);
    return alterLandmarks(frame, ({ y }, joint) => ({
      y: /Hip|Knee|Ankle/.test(joint) ? floorY + 0.3 * (y - floorY) : y + lift,
    }));
  });
  expect(countSet('squat', frames).events).toEqual([]);
});

test('drawing the feet in as the hips slide towards them is no squat', () => {
  const frames = set('squat');
  const hipY = (frame) => frame.landmarks.rightHip.y;
  const tucks = frames.map((frame) =>
    alterLandmarks(frame, ({ y }) => ({ y: y - 0.6 * (hipY(frame) - hipY(frames[0])) })),
  );
  expect(countSet('squat', tucks).reps).toBe(0);
});

test('with the phone on its side, hands that meet the sinking chest do not spoil a squat', () => {
  const frames = set('squat', { facing: 'camera' });
  const { x, y } = frames[0].landmarks.rightHip;
  const clasped = frames.map((frame) =>
    alterLandmarks(frame, (_, joint) => (joint.endsWith('Wrist') ? { x, y } : {})),
  );
  expect(countSet('squat', turned(clasped, 90)).reps).toBe(5);
});

test('memory stays flat over 60 minutes', () => {
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc');
  const heapBytes = () => (collect(), process.memoryUsage().heapUsed);
  const rep = set('pushup', { moves: [{ reps: 1 }] }, 10).slice(0, 20);
  const counter = createRepCounter(EXERCISES.pushup);
  let reps = 0;
  let atOneMinute = 0;
  for (let index = 0; index <= 36_000; index++) {
    if (index === 600) atOneMinute = heapBytes();
    const { events } = counter.read({ ...rep[index % 20], timestampMs: 100 * index });
    reps += events.filter(({ type }) => type === 'rep').length;
  }
  expect(heapBytes() - atOneMinute).toBeLessThan(1_000_000);
  expect(reps).toBe(1800);
});
