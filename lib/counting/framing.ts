import type { Exercise } from '@/lib/exercises';
import { SIDES, type Landmarks, type LimbJoint, type PoseFrame } from '@/lib/pose/frame';
import { distance, type Point } from '@/lib/pose/tracker/plane';
import { TUNING } from './tuning';

export type FramingProblem = 'tooDark' | 'tooFar' | 'nobody' | 'feetOut' | 'handsOut' | 'bodyOut';

const MIN_CONFIDENCE = 0.5;
const DARK_BELOW = 0.1;

const isTracked = ({ x, y, confidence }: Point & { confidence: number }) =>
  confidence >= MIN_CONFIDENCE && Number.isFinite(x + y);

/** The sides of the body on which every one of `joints` is tracked. */
export function trackedSides(landmarks: Landmarks, joints: readonly LimbJoint[]) {
  return SIDES.filter((side) => joints.every((joint) => isTracked(landmarks[`${side}${joint}`])));
}

/** A joint's left and right. One that is not tracked is taken to lie behind the other. */
export function bothOf(landmarks: Landmarks, joint: LimbJoint) {
  const both = [landmarks[`left${joint}`], landmarks[`right${joint}`]];
  return both.map((one) => (isTracked(one) ? one : (both.find(isTracked) ?? one)));
}

/** The exercise's joints are tracked on one side of the body. */
export const isUsableFrame = ({ landmarks }: PoseFrame, { neededJoints }: Exercise): boolean =>
  landmarks !== null && trackedSides(landmarks, neededJoints).length > 0;

export const isNearEdge = ({ x, y }: Point, { width, height }: PoseFrame, margin: number) =>
  Math.min(x, y, width - x, height - y) < margin;

/** The pose model puts hands that are just outside the picture on its edge, and is sure of them. */
const areHandsOnEdge = (frame: PoseFrame, landmarks: Landmarks) =>
  SIDES.every((side) => {
    const wrist = landmarks[`${side}Wrist`];
    const arm = distance(landmarks[`${side}Shoulder`], wrist);
    return isNearEdge(wrist, frame, (TUNING.edgeMargin / 2) * arm);
  });

/** What the trainee should change about the picture, if anything. */
export function framingProblem(frame: PoseFrame, exercise: Exercise): FramingProblem | null {
  const { landmarks, brightness = 1, faint } = frame;
  if (landmarks && isUsableFrame(frame, exercise))
    return exercise.limb[2] === 'Wrist' && areHandsOnEdge(frame, landmarks) ? 'handsOut' : null;
  if (brightness < DARK_BELOW || faint === 'dim') return 'tooDark';
  if (!landmarks) return faint === 'small' ? 'tooFar' : 'nobody';
  const lacks = (joint: LimbJoint) =>
    exercise.neededJoints.includes(joint) && trackedSides(landmarks, [joint]).length === 0;
  if (lacks('Ankle')) return 'feetOut';
  return lacks('Wrist') ? 'handsOut' : 'bodyOut';
}
