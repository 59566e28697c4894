import { trackedSides } from '@/lib/counting/framing';
import { LIMB_JOINTS, SIDES, type Joint, type PoseFrame } from '@/lib/pose/frame';

export interface Size {
  width: number;
  height: number;
}

const BONES: readonly (readonly [Joint, Joint])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ...SIDES.flatMap(
    (side) =>
      [
        [`${side}Shoulder`, `${side}Elbow`],
        [`${side}Elbow`, `${side}Wrist`],
        [`${side}Shoulder`, `${side}Hip`],
        [`${side}Hip`, `${side}Knee`],
        [`${side}Knee`, `${side}Ankle`],
      ] as const,
  ),
];

/** Where a picture lies in a box when it is shown whole and centred, as the preview shows it. */
export function fitPicture(picture: Size, box: Size) {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { scale, width, height, left: (box.width - width) / 2, top: (box.height - height) / 2 };
}

/** 1 when a lying body's head is shown on the right, -1 on the left, and 0 for no such body. */
export function headSide({ landmarks, flipX }: PoseFrame): 1 | -1 | 0 {
  if (!landmarks) return 0;
  const { leftShoulder: shoulder, leftHip: hip } = landmarks;
  if (!(Math.abs(shoulder.x - hip.x) > Math.abs(shoulder.y - hip.y))) return 0;
  return shoulder.x > hip.x === !flipX ? 1 : -1;
}

export const NO_SKELETON = { bones: 'M0 0', joints: 'M0 0' };

/** SVG paths in the points of `box`. A joint is a stub of a line, which round caps make a dot. */
export function skeletonPaths(frame: PoseFrame, box: Size): typeof NO_SKELETON {
  const { landmarks, flipX, width } = frame;
  if (!landmarks) return NO_SKELETON;
  const { scale, left, top } = fitPicture(frame, box);

  const seen: Joint[] = LIMB_JOINTS.flatMap((joint) =>
    trackedSides(landmarks, [joint]).map((side) => `${side}${joint}` as const),
  );
  const isSeen = (joint: Joint) => seen.includes(joint);
  const at = (joint: Joint) => {
    const { x, y } = landmarks[joint];
    return `${(left + scale * (flipX ? width - x : x)).toFixed(1)} ${(top + scale * y).toFixed(1)}`;
  };

  const bones = BONES.filter((ends) => ends.every(isSeen)).map(([a, b]) => `M${at(a)}L${at(b)}`);
  const joints = seen.map((joint) => `M${at(joint)}h.1`);
  return {
    bones: bones.join('') || NO_SKELETON.bones,
    joints: joints.join('') || NO_SKELETON.joints,
  };
}
