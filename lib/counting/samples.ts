import type { Exercise } from '@/lib/exercises';
import type { Landmarks, PoseFrame } from '@/lib/pose/frame';
import { distance, spreadOf } from '@/lib/pose/tracker/plane';
import { meanView, viewOf, type BodyView } from './body-view';
import { bothOf } from './framing';
import { createSmoother } from './smoother';
import { TUNING } from './tuning';

/** The body at one instant, smoothed. */
export interface Sample extends BodyView {
  timeMs: number;
  /** A clock that runs only while the body is seen. */
  seenMs: number;
  /** The latest frame, for what the merged sides hide. */
  frame: PoseFrame & { landmarks: Landmarks };
}

/** Most of the frames behind it had every needed joint. */
export const isUsable = ({ usable }: Sample): boolean => usable > 0.5;

export const isClear = ({ clarity }: Sample): boolean => clarity > TUNING.minClarity;

const TORSO = ['Shoulder', 'Hip'] as const;
const TORSO_METRES = 0.5;

/** By the torso, which is foreshortened alike in the picture and in the 3D points. */
export function pixelsPerMetreOf({ frame: { landmarks }, pose }: Sample): number {
  const torso = TORSO.flatMap((joint) => bothOf(landmarks, joint));
  const inMetres = torso.flatMap(({ world }) => world ?? []);
  return inMetres.length === torso.length
    ? spreadOf(torso) / spreadOf(inMetres)
    : distance(pose.Shoulder, pose.Hip) / TORSO_METRES;
}

export const unseenMsBetween = (from: Sample, to: Sample): number =>
  to.timeMs - from.timeMs - (to.seenMs - from.seenMs);

/** Turns one person's frames into evenly spaced samples. Their timestamps never go back. */
export function createSampleStream(exercise: Exercise) {
  const smooth = createSmoother(meanView);
  let viewedAtMs = -Infinity;
  let sampledAtMs = 0;
  let seenMs = 0;

  return function samplesOf(frame: PoseFrame): Sample[] {
    const { landmarks, timestampMs } = frame;
    const view = landmarks && viewOf(landmarks, exercise);
    const unbroken = timestampMs - viewedAtMs <= TUNING.maxGapMs;
    viewedAtMs = view ? timestampMs : -Infinity;
    if (!view) return [];
    const seen = { ...frame, landmarks };
    return smooth({ timeMs: timestampMs, value: view }).map(({ timeMs, value }) => {
      if (unbroken) seenMs += timeMs - sampledAtMs;
      sampledAtMs = timeMs;
      return { ...value, timeMs, seenMs, frame: seen };
    });
  };
}
