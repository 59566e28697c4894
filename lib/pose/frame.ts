export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export const LIMB_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;
export type LimbJoint = (typeof LIMB_JOINTS)[number];
export type Joint = 'nose' | `${Side}${LimbJoint}`;
export const JOINTS: Joint[] = [
  'nose',
  ...LIMB_JOINTS.flatMap((joint) => SIDES.map((side) => `${side}${joint}` as const)),
];

export interface Point3 {
  x: number;
  y: number;
  z: number;
}

export interface Landmark {
  /** Pixels of the frame, from its top left corner. They may lie outside it. */
  x: number;
  y: number;
  /** 0 to 1: how likely the joint is inside the picture, hidden or not. */
  confidence: number;
  /** 0 to 1: how likely the joint is in plain sight. */
  visibility?: number;
  /** Metres from the hip centre, along the frame's axes, with z pointing away from the camera. */
  world?: Point3;
}

export type Landmarks = Record<Joint, Landmark>;

/** Where a body's hips are, in pixels. */
export interface Place {
  x: number;
  y: number;
  /** Its standing height in pixels, whatever the posture and the direction. */
  size: number;
}

export interface PoseFrame {
  /** Only differences mean anything: the origin may change when the camera restarts. */
  timestampMs: number;
  width: number;
  height: number;
  /** Null while nobody is tracked. */
  landmarks: Landmarks | null;
  /** Whose landmarks these are. The counter keeps each person's movement apart. */
  personId?: number;
  /** Where they are, from the picture's centre, which stays put when the phone is turned. */
  place?: Place;
  /** Someone else in view is the likelier trainee, going by movement alone. */
  secondary?: boolean;
  /** Something moves, but is too small or too poorly lit to be tracked. */
  faint?: 'small' | 'dim';
  /** More than one person is tracked. */
  crowded?: boolean;
  /** The whole picture has just shifted, as when the phone slips. */
  shaken?: boolean;
  /** Mean light level of the picture, 0 to 1. */
  brightness?: number;
  /** The preview shows these pixels mirrored, so an overlay draws at `width - x`. */
  flipX?: boolean;
}
