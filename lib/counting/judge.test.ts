import { EXERCISES } from '@/lib/exercises';
import { alterLandmarks, countSet } from '@/testing/counting';
import { bend, perform, poseAt } from '@/testing/puppet';
import { framingProblem } from './framing';

/** Frames of a joint that passes through these angles, staying at each for a moment. */
function through(exercise, [first, ...angles], { moveSec = 0.8, holdSec = 0.3, ...options } = {}) {
  const keys = angles.flatMap((angleDeg, index) => [
    ...bend(exercise, angles[index - 1] ?? first, angleDeg, moveSec),
    [holdSec, poseAt(exercise, angleDeg)],
  ]);
  return perform(poseAt(exercise, first), keys, { fps: 30, ...options });
}

const namesOf = (exercise, frames) =>
  countSet(exercise, frames).events.map(({ type, reason, hidden }) => hidden ?? reason ?? type);

const hide = (frames, joints, change) =>
  frames.map((frame) => alterLandmarks(frame, (_, joint) => (joints.test(joint) ? change : {})));

describe.each(Object.values(EXERCISES))(
  '$name',
  ({ id, limb, downBelowDeg: down, upAboveDeg: up }) => {
    const outcome = (angles, options) => namesOf(id, through(id, angles, options));
    const lowY = poseAt(id, 120).rightShoulder[1];
    const isLow = ({ landmarks }) => -landmarks.rightShoulder.world.y < lowY;

    test(`go Down below ${down}°`, () => {
      expect(outcome([180, down + 1, 180])).toEqual(['ready', 'tooShallow']);
      expect(outcome([180, down - 1, 180])).toEqual(['ready', 'rep']);
    });

    test(`count above ${up}°, for someone whose straight limb reads straight`, () => {
      expect(outcome([180, 70, up - 3, 70])).toEqual(['ready', 'notStraightened']);
      expect(outcome([180, 70, up + 1, 70])).toEqual(['ready', 'rep']);
    });

    test('allow 11° at the top from the side, and no more, where a held limb reads as bent', () => {
      expect(outcome([up - 10, 70, up - 10])).toEqual(['ready', 'rep']);
      expect(outcome([up - 12, 70, up - 12, 70])).toEqual(['notStraightened']);
    });

    test.each([0, 90])('never count 15° short of the top, at a yaw of %d°', (yawDeg) => {
      const soft = [70, up - 15, 70, up - 15, 70];
      const twice = ['notStraightened', 'notStraightened'];
      expect(outcome([175, ...soft], { yawDeg })).toEqual(['ready', ...twice]);
      expect(outcome([up - 15, ...soft], { yawDeg })).toEqual(twice);
    });

    test('count head on at full length, even when the 3D points say that the limb is bent', () => {
      const bent = through(id, [175, 70, 135, 70, 135], { yawDeg: 90 });
      const frames = through(id, [175, 70, 175, 70, 175], { yawDeg: 90 }).map((frame, index) =>
        alterLandmarks(frame, (_, joint) => ({ world: bent[index].landmarks[joint].world })),
      );
      expect(namesOf(id, frames)).toEqual(['ready', 'rep', 'rep']);
    });

    test('count nothing before the top has been seen', () => {
      expect(outcome([70, 175, 70, 175])).toEqual(['ready', 'rep']);
    });

    test('are measured from where the descent began', () => {
      const [, rep] = countSet(id, through(id, [175, 70, 175])).events;
      expect(rep.minAngle).toBeCloseTo(70, 0);
      expect(Math.abs(rep.durationSec - 1.75)).toBeLessThan(0.15);
    });

    test('count at most once in 0.6 s, from the last that counted', () => {
      const angles = [180, 50, 180, 50, 180, 50, 180];
      expect(outcome(angles, { moveSec: 0.15, holdSec: 0.12 })).toEqual([
        'ready',
        'rep',
        'tooFast',
        'rep',
      ]);
      expect(outcome(angles, { moveSec: 0.2, holdSec: 0.12 })).toEqual([
        'ready',
        'rep',
        'rep',
        'rep',
      ]);
    });

    test('that stall are cued, and get one result either way', () => {
      const stall = (...more) => countSet(id, through(id, [180, 70, 135, 135, 135, ...more]));
      expect(stall().readings.at(-1)).toMatchObject({ stalled: true, phase: 'down' });
      expect(stall(180)).toMatchObject({ reps: 1, partials: [] });
      expect(stall(135, 135, 180)).toMatchObject({ reps: 0, partials: ['notStraightened'] });
    });

    test('that go deep and are then held for 9 s, a little higher, count', () => {
      const held = Array(9).fill(down + 4);
      expect(outcome([175, down - 6, ...held, 175])).toEqual(['ready', 'rep']);
    });

    test('that wobble at either end are one rep', () => {
      expect(outcome([175, up + 2, 175, 70, 85, 70, 175])).toEqual(['ready', 'rep']);
    });

    test.each([0, 90])('that are very shallow are explained, at a yaw of %d°', (yawDeg) => {
      expect(outcome([175, 130, 175, 130, 175], { yawDeg })).toEqual([
        'ready',
        'tooShallow',
        'tooShallow',
      ]);
    });

    test('with the feet outside the picture are out of view, and no form advice is given', () => {
      const frames = through(id, [175, 70, 175, 70, 140, 70, 175]);
      expect(namesOf(id, hide(frames, /Ankle/, { confidence: 0.2 }))).toEqual([
        'feet',
        'feet',
        'feet',
      ]);
    });

    test('count when a needed joint blinks out just as they reach the top', () => {
      const frames = through(id, [175, 70, 175]);
      const at = countSet(id, frames).readings.findIndex(({ events }) => events[0]?.type === 'rep');
      frames.splice(at - 3, 4, ...hide(frames.slice(at - 3, at + 1), /Ankle/, { confidence: 0.2 }));
      expect(namesOf(id, frames)).toEqual(['ready', 'rep']);
    });

    test('that sink out of the picture are out of view, not shallow', () => {
      const frames = through(id, [175, 70, 175]).map((frame) =>
        isLow(frame) ? { ...frame, landmarks: null } : frame,
      );
      expect(namesOf(id, frames)).toEqual(['ready', 'body']);
    });

    test('are found from the shoulders when the limb is behind something', () => {
      const frames = through(id, [175, 70, 175]).map((frame) => {
        const root = frame.landmarks[`right${limb[0]}`];
        // The model hangs a straight limb from the last joint that it sees.
        return alterLandmarks(frame, (_, joint) => {
          const place = limb.findIndex((name) => joint.endsWith(name));
          return place > 0
            ? { x: root.x, y: root.y + 70 * place, world: undefined, visibility: 0.05 }
            : {};
        });
      });
      expect(namesOf(id, frames).slice(1)).toEqual([id === 'pushup' ? 'hands' : 'feet']);
    });

    test('blame a phone that slips on the picture, and count on afterwards', () => {
      const frames = through(id, [175, 70, 175, 70, 175]).map((frame, index) => ({
        ...alterLandmarks(frame, ({ x }) => ({ x: index > 58 ? x + 150 : x })),
        shaken: index > 58 && index < 70,
      }));
      expect(namesOf(id, frames)).toEqual(['ready', 'picture', 'rep']);
    });

    test('count at once for someone who is found again at the top, a little lower', () => {
      const frames = through(id, [175, 175, 70, 175]).map((frame, index) =>
        index > 30 && index < 62
          ? { ...frame, landmarks: null }
          : alterLandmarks(frame, ({ y }) => ({ y: index > 30 ? y + 20 : y })),
      );
      expect(namesOf(id, frames)).toEqual(['ready', 'rep']);
    });

    test('count after the body has settled somewhere lower in the picture', () => {
      const frames = through(id, [175, 175, 175, 70, 175]).map((frame, index) =>
        alterLandmarks(frame, ({ y }) => ({ y: y + 2 * Math.min(index, 90) })),
      );
      expect(namesOf(id, frames)).toEqual(['ready', 'rep']);
    });
  },
);

test('shallow push-ups are called shallow even with the feet outside the picture', () => {
  const frames = hide(through('pushup', [175, 120, 175]), /Ankle/, { confidence: 0.2 });
  expect(namesOf('pushup', frames)).toEqual(['tooShallow']);
});

const resultOf = (frames) => countSet('pushup', frames).events.at(-1);

test('where the model loses the hands, the shoulders decide whether a push-up counts', () => {
  const withLostHands = (bottomDeg) =>
    through('pushup', [175, bottomDeg, 175]).map((frame, _index, [top]) => {
      const sunk = frame.landmarks.rightShoulder.y - top.landmarks.rightShoulder.y;
      return alterLandmarks(frame, ({ y }, joint) => (/Wrist/.test(joint) ? { y: y - sunk } : {}));
    });
  expect(resultOf(withLostHands(65))).toMatchObject({ type: 'rep' });
  expect(resultOf(withLostHands(115))).toMatchObject({ hidden: 'hands', mayBeShallow: true });
});

test('half push-ups with the hands just below the picture are never in the count', () => {
  // The model folds the arms into the picture, which makes them read as deeply bent.
  const deep = through('pushup', [175, 60, 175]);
  const frames = through('pushup', [175, 110, 175]).map((frame, index, [top]) => {
    const sunk = frame.landmarks.rightShoulder.y - top.landmarks.rightShoulder.y;
    const squeezed = alterLandmarks(frame, ({ y }, joint) => ({
      ...(/Elbow/.test(joint) && { x: deep[index].landmarks[joint].x }),
      ...(/Wrist/.test(joint) && { y: y - sunk / 2, visibility: 0.8 }),
      world: deep[index].landmarks[joint].world,
    }));
    return { ...squeezed, height: top.landmarks.rightWrist.y + 4 };
  });
  expect(framingProblem(frames[0], EXERCISES.pushup)).toBe('handsOut');
  expect(resultOf(frames)).toMatchObject({ hidden: 'hands', mayBeShallow: true });
  expect(resultOf(frames.map((frame) => ({ ...frame, height: 600 })))).toMatchObject({
    type: 'rep',
  });
});

test('a deep push-up with only the feet out of view is known not to be shallow', () => {
  const frames = hide(through('pushup', [175, 70, 175]), /Ankle/, { confidence: 0.2 });
  expect(resultOf(frames)).toMatchObject({ hidden: 'feet', mayBeShallow: false });
});
