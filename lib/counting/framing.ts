import {
  SIDES,
  type Landmark,
  type Landmarks,
  type LimbJoint,
  type PoseFrame,
  type Side,
} from '@/lib/pose/frame';
import type { Exercise } from '@/lib/exercises';

export type FramingProblem = 'tooDark' | 'tooFar' | 'nobody' | 'feetOut' | 'handsOut' | 'bodyOut';

const MIN_CONFIDENCE = 0.5;
const DARK_BELOW = 0.1;

const isTracked = ({ x, y, confidence }: Landmark) =>
  confidence >= MIN_CONFIDENCE && Number.isFinite(x + y);

/** The sides of the body on which every one of `joints` is tracked. */
export function trackedSides(landmarks: Landmarks, joints: readonly LimbJoint[]): Side[] {
  return SIDES.filter((side) => joints.every((joint) => isTracked(landmarks[`${side}${joint}`])));
}

/** Why a frame is of no use for the exercise, or null when it is usable. */
export function framingProblem(frame: PoseFrame, exercise: Exercise): FramingProblem | null {
  const { landmarks, brightness = 1, faint } = frame;
  if (landmarks && trackedSides(landmarks, exercise.neededJoints).length > 0) return null;
  if (brightness < DARK_BELOW || faint === 'dim') return 'tooDark';
  if (!landmarks) return faint === 'small' ? 'tooFar' : 'nobody';
  const lacks = (joint: LimbJoint) =>
    exercise.neededJoints.includes(joint) && trackedSides(landmarks, [joint]).length === 0;
  if (lacks('Ankle')) return 'feetOut';
  return lacks('Wrist') ? 'handsOut' : 'bodyOut';
}
