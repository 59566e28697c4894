// Motion capture of other movements, from the CMU Graphics Lab Motion Capture Database.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { JOINTS } from '@/lib/pose/frame';
import type { Pose } from '@/testing/puppet';
import { film } from './film';

const CAMERAS = [0, 50, 90].map((yawDeg) => ({ yawDeg, heightM: 0.8, distanceM: 3.3 }));

const trialsSchema = z.array(
  z.object({
    id: z.string(),
    person: z.string(),
    /** The exercises of which it holds no rep. */
    never: z.array(z.enum(EXERCISE_IDS)),
    firstFrame: z.number(),
    frames: z.number(),
  }),
);

/** Each trial, as each of three cameras sees it. */
export function* filmMotion(folder: string) {
  const manifest = readFileSync(path.join(folder, 'manifest.json'), 'utf8');
  const bytes = readFileSync(path.join(folder, 'joints.bin'));
  const metresAt = (frame: number, joint: number) =>
    [0, 1, 2].map(
      (axis) => bytes.readInt16LE(2 * (3 * (frame * JOINTS.length + joint) + axis)) / 1000,
    );

  for (const { firstFrame, frames, person, ...trial } of trialsSchema.parse(JSON.parse(manifest))) {
    const poses = Array.from(
      { length: frames },
      (_, frame) =>
        Object.fromEntries(
          JOINTS.map((name, joint) => [name, metresAt(firstFrame + frame, joint)]),
        ) as Pose,
    );
    for (const camera of CAMERAS)
      yield { ...trial, group: Number(person), frames: film(poses, camera) };
  }
}
