import type { Exercise } from './exercise';
import { squatDrawings } from './squat-drawings';

export const squat: Exercise = {
  id: 'squat',
  name: 'Squats',
  words: {
    placementHint: 'Front or side view: prop the phone about two metres away.',
    straightenCue: 'Stand tall',
    phases: { up: 'Up', down: 'Down' },
    easierVersion: 'If that is too hard for now, hold on to a support with your hands.',
  },
  drawings: squatDrawings,
  topIsEffort: false,
  neededJoints: ['Hip', 'Knee', 'Ankle'],
  limb: ['Hip', 'Knee', 'Ankle'],
  downBelowDeg: 100,
  upAboveDeg: 160,
  timidIn3D: false,
  // The torso continues the line of legs at full length, and the hands are off the floor.
  startPosture: [
    { joint: 'Shoulder', minHeight: 1.2, maxHeight: 2.3 },
    { joint: 'Wrist', minHeight: 0.4 },
  ],
  maxTipLift: 0.3,
  carriedJoint: 'Shoulder',
  freeJoint: 'Wrist',
  // A wide squat's shins are up to 45° apart, and a lunge's about 90°.
  maxSplayDeg: 60,
};
