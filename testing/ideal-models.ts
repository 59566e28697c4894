// Stand-ins for the two pose models that answer from a drawn scene's true joints, so that minutes
// of the tracker's decisions take a moment. Like the real ones, the detector misses small people,
// and the landmark model takes whoever is in front. The real ones run in tracker.test.ts.
import { LIMB_JOINTS, SIDES } from '@/lib/pose/frame';
import { trackImage } from '@/lib/pose/litert-runner';
import { distance } from '@/lib/pose/tracker/plane';
import { createTracker } from '@/lib/pose/tracker/tracker';

const [WIDTH, HEIGHT] = [640, 480];
const FIRST_INDEX = [11, 13, 15, 23, 25, 27];
const FLAT_HEATMAP = new Float32Array(64 * 64 * 39).fill(-20).buffer;
/** The least share of its view's side that the detector needs from hips to head. */
const MIN_DETECTED = 0.06;

function personOf(landmarks) {
  const { leftHip, rightHip, nose } = landmarks;
  const hips = { x: (leftHip.x + rightHip.x) / 2, y: (leftHip.y + rightHip.y) / 2 };
  const crown = { x: hips.x + 1.3 * (nose.x - hips.x), y: hips.y + 1.3 * (nose.y - hips.y) };
  return { landmarks, hips, crown, reach: distance(hips, crown) };
}

/** The crop that a crop model's inputs describe. */
function cropOf(inputs) {
  const [columnsX, rowsX, , columnsY, rowsY] = inputs.slice(1).map((one) => new Float32Array(one));
  const last = columnsX.length - 1;
  const centreOf = (columns, rows) => (columns[0] + columns[last] + rows[last]) / 2;
  const upOf = (rows) => (-rows[last] * (last + 1)) / (2 * last);
  const [x, y] = [centreOf(columnsX, rowsX), centreOf(columnsY, rowsY)];
  return { x, y, upX: upOf(rowsX), upY: upOf(rowsY) };
}

function toInput({ x, y, upX, upY }, side, point) {
  const [dx, dy, squared] = [point.x - x, point.y - y, upX ** 2 + upY ** 2];
  const [right, down] = [(dy * upX - dx * upY) / squared, -(dx * upX + dy * upY) / squared];
  return [(side * (right + 1)) / 2, (side * (down + 1)) / 2];
}

function detect(people, view) {
  const rows = new Float32Array(2254 * 12);
  const logits = new Float32Array(2254).fill(-9);
  people.forEach(({ hips, crown, reach }, index) => {
    const inView = toInput(view, 1, hips).every((share) => share > 0 && share < 1);
    if (!inView || reach < MIN_DETECTED * 2 * -view.upY) return;
    // The first two anchors share the first cell's centre, the next two the second's.
    const offsets = [hips, crown].flatMap((point) => {
      const [x, y] = toInput(view, 224, point);
      return [x - 8 * index - 4, y - 4];
    });
    rows.set(offsets, 2 * index * 12 + 4);
    logits[2 * index] = 3;
  });
  return [rows.buffer, logits.buffer];
}

function locate(people, crop) {
  const radius = Math.hypot(crop.upX, crop.upY);
  const person = people.findLast(({ hips }) => distance(hips, crop) < 0.4 * radius);
  const points = new Float32Array(39 * 5);
  const worlds = new Float32Array(39 * 3);
  const [cos, sin] = [-crop.upY / radius, crop.upX / radius];
  function put(index, { world = { x: 0, y: 0, z: 0 }, confidence = 1, ...point }) {
    const logit = confidence > 0.5 ? 5 : -5;
    points.set([...toInput(crop, 256, point), 0, logit, logit], 5 * index);
    worlds.set([cos * world.x + sin * world.y, cos * world.y - sin * world.x, world.z], 3 * index);
  }
  if (person) {
    put(0, person.landmarks.nose);
    put(33, person.hips);
    put(34, person.crown);
    LIMB_JOINTS.forEach((joint, i) =>
      SIDES.forEach((side, j) => put(FIRST_INDEX[i] + j, person.landmarks[side + joint])),
    );
  }
  return [points.buffer, Float32Array.of(person ? 1 : 0).buffer, FLAT_HEATMAP, worlds.buffer];
}

/** A dark square on each joint is body enough for the tracker's motion grid. */
function paint(words, people, light) {
  words.fill(0x010101 * Math.round(200 * light));
  for (const { landmarks, reach } of people) {
    const half = Math.round(Math.max(8, reach / 7));
    for (const { x, y } of Object.values(landmarks)) {
      const [left, right] = [Math.max(0, (x | 0) - half), Math.min(WIDTH, (x | 0) + half)];
      for (let row = Math.max(0, (y | 0) - half); row < y + half && left < right; row++) {
        words.fill(0, row * WIDTH + left, row * WIDTH + right);
      }
    }
  }
}

/** Tracks the acts, each in front of the one before, for as long as the longest lasts. */
export async function trackActs(acts, { fps = 15, light = 1, isBlind = false } = {}) {
  const tracker = createTracker();
  const words = new Uint32Array(WIDTH * HEIGHT);
  const image = { width: WIDTH, height: HEIGHT, bytesPerRow: 4 * WIDTH, order: 'rgba' };
  const frames = [];
  const runs = [];
  const seconds = Math.max(...acts.map(([length]) => length));
  for (let index = 0; index <= seconds * fps; index++) {
    const timeSec = index / fps;
    const people = acts
      .flatMap(([, actor]) => {
        const [figure, figureSec] = actor(timeSec) ?? [];
        return figure?.poseAt(figureSec).landmarks ?? [];
      })
      .map(personOf);
    paint(words, people, light);
    const seen = isBlind ? [] : people.filter(({ hips }) => hips.x > 0 && hips.x < WIDTH);
    async function run({ model, inputs }) {
      if (model.endsWith('Crop')) return inputs;
      runs.push({ model, timeSec });
      return (model === 'detector' ? detect : locate)(seen, cropOf(inputs));
    }
    const pixels = new Uint8Array(words.buffer);
    const frame = await trackImage(tracker, run, { ...image, pixels, timestampMs: 1000 * timeSec });
    if (frame) frames.push(frame);
  }
  const between = (fromSec, toSec) =>
    frames.filter(({ timestampMs }) => timestampMs >= 1000 * fromSec && timestampMs < 1000 * toSec);
  return { frames, runs, between };
}
