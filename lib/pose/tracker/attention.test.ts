import {
  chooseCandidates,
  createAttention,
  dismissFurniture,
  isReviewDue,
  noteBody,
} from './attention';

const cropAt = (x, radius) => ({ x, y: 240, upX: 0, upY: -radius });
const detection = (x, radius, clear = true) => ({ ...cropAt(x, radius), weight: 1, clear });
const NOW_MS = 86_400_000;

/** A body of radius 200 at x = 100, which last moved some time ago. */
function following({ stillMs = 0, probability = 1 } = {}) {
  const attention = createAttention();
  const body = { crop: cropAt(100, 200), probability };
  noteBody(attention, { ...body, probability: 1 }, NOW_MS - stillMs);
  const rivals = (...detections) => chooseCandidates(attention, detections, body, NOW_MS);
  return { attention, body, rivals };
}

test('a moving trainee gives way only to someone much nearer', () => {
  expect(following().rivals(detection(500, 260))).toEqual([]);
  expect(following().rivals(detection(500, 300))).toHaveLength(1);
});

test('someone standing by gives way to anyone nearer', () => {
  expect(following({ stillMs: 1000 }).rivals(detection(500, 230))).toHaveLength(1);
});

test('a faint detection never takes over', () => {
  const { rivals } = following({ stillMs: 9000, probability: 0.6 });
  expect(rivals(detection(500, 400, false))).toEqual([]);
});

test('furniture gives way to any person, and a trainee holding still does not', () => {
  const person = detection(500, 120);
  expect(following({ stillMs: 3000 }).rivals(person)).toEqual([person]);
  expect(following({ stillMs: 3000 }).rivals(detection(100, 200), person)).toEqual([]);
});

test('doubtful furniture is let go and not sought again', () => {
  const dismissed = ({ attention, body }) => dismissFurniture(attention, body, NOW_MS);
  expect(dismissed(following({ stillMs: 3000 }))).toBe(false);
  expect(dismissed(following({ probability: 0.7 }))).toBe(false);
  const chair = following({ stillMs: 3000, probability: 0.7 });
  noteBody(chair.attention, { ...chair.body, probability: 1 }, NOW_MS - 100);
  expect(dismissed(chair)).toBe(true);
  expect(chooseCandidates(chair.attention, [], null, NOW_MS)).toEqual([]);
});

test('a lost trainee is sought in place for a second, before anyone behind', () => {
  const { attention, body } = following();
  const behind = detection(500, 120);
  expect(chooseCandidates(attention, [behind], null, NOW_MS + 900)).toEqual([body.crop]);
  expect(chooseCandidates(attention, [behind], null, NOW_MS + 1100)).toEqual([behind]);
});

test('a lost trainee is not mistaken for a faint detection that is upside down', () => {
  const { attention, body } = following();
  const flipped = { ...detection(100, 200, false), upY: 200 };
  expect(chooseCandidates(attention, [flipped], null, NOW_MS)).toEqual([body.crop]);
});

test('the detector checks a still body within a second, and a moving one rarely', () => {
  const { attention, body, rivals } = following();
  rivals();
  expect(isReviewDue(attention, body, 480, NOW_MS + 800)).toBe(true);
  noteBody(attention, { ...body, crop: cropAt(150, 200) }, NOW_MS + 700);
  expect(isReviewDue(attention, body, 480, NOW_MS + 800)).toBe(false);
});
