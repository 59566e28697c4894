import { away, loiter, perform, sequence, walk } from '@/scripts/figure/scenes';
import { trackActs } from '@/testing/ideal-models';
import { createPeople } from './people';
import { dropFurniture, noteFound } from './search';

const LEFT = { centreX: 0.25, scale: 0.85 };
const RIGHT = { centreX: 0.75, scale: 0.85 };
const DOOR = { centreX: -0.2, scale: 0.85 };

const squats = (reps, staging) => perform({ exercise: 'squat', moves: [{ reps }], ...staging });
const idsOf = (frames) => [...new Set(frames.flatMap(({ personId }) => personId ?? []))];
const primarySides = (frames) => [
  ...new Set(
    frames
      .filter(({ place, secondary }) => place && !secondary)
      .map(({ place }) => (place.x < 0 ? 'left' : 'right')),
  ),
];

test('two people are both tracked, and the taller is primary until the other is active', async () => {
  const active = sequence(loiter(2, LEFT), squats(3, LEFT));
  const { frames, between } = await trackActs([active, loiter(1, { ...RIGHT, scale: 1 })]);
  expect(idsOf(between(6, 8))).toHaveLength(2);
  expect(primarySides(between(0, 2))).toEqual(['right']);
  expect(primarySides(between(3, 8))).toEqual(['left']);
  expect(frames.every(({ crowded }) => crowded)).toBe(true);
});

test('a nearer newcomer is tracked although three others are', async () => {
  const others = [0.5, 0.7, 0.9].map((centreX) => squats(5, { centreX, scale: 0.6 }));
  const newcomer = sequence(away(4), walk(1, DOOR, LEFT), squats(2, LEFT));
  const { between } = await trackActs([...others, newcomer]);
  expect(idsOf(between(3, 4))).toHaveLength(3);
  expect(between(8, 9).some(({ place }) => place.x < -100)).toBe(true);
});

test('someone far behind is not tracked', async () => {
  const screen = squats(4, { centreX: 0.8, scale: 0.35, floorY: 0.5 });
  const { frames } = await trackActs([screen, loiter(1, LEFT)]);
  expect(primarySides(frames)).toEqual(['left']);
  expect(idsOf(frames)).toHaveLength(1);
});

test('someone who leaves and comes back, or goes to the phone, keeps their id', async () => {
  const phone = { centreX: 0.25, scale: 2, floorY: 1.8 };
  const out = [walk(1.5, LEFT, DOOR), away(5), walk(1.5, DOOR, LEFT)];
  const { frames } = await trackActs([
    sequence(...out, walk(2, LEFT, phone), walk(2, phone, LEFT)),
  ]);
  expect(idsOf(frames)).toHaveLength(1);
});

test('a clear person is primary before something that only passed for one', () => {
  const people = createPeople(480);
  const [coat, person] = [LEFT, RIGHT].map((place) => {
    const { landmarks } = loiter(1, place)[1](0)[0].poseAt(0);
    return { ...landmarks.leftHip, landmarks, crop: landmarks.leftHip, size: 300, sure: true };
  });
  noteFound(people, coat, { clear: false }, 0);
  noteFound(people, person, { clear: true }, 0);
  expect(people.tracked.map(({ body }) => body)).toEqual([person, coat]);

  coat.sure = false;
  dropFurniture(people, [], 4000);
  expect(people.tracked.map(({ body }) => body)).toEqual([person]);
});
