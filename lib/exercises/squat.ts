import type { Exercise } from './exercise';
import { squatDrawings } from './squat-drawings';

export const squat: Exercise = {
  id: 'squat',
  name: 'Squats',
  words: {
    placementHint: 'Front or side view: prop the phone about two metres away.',
    smallRoomHint: 'In a small room, stand the phone upright',
    straightenCue: 'Stand tall',
    phases: { up: 'Up', down: 'Down' },
    easierVersion: 'If that is too hard for now, hold on to a support with your hands.',
  },
  drawings: squatDrawings,
  topIsWork: false,
  neededJoints: ['Hip', 'Knee', 'Ankle'],
  limb: ['Hip', 'Knee', 'Ankle'],
  downBelowDeg: 100,
  upAboveDeg: 160,
  deepSinkM: 0.4,
  // The torso continues the line of legs at full length.
  startPosture: [{ joint: 'Shoulder', minHeight: 1.2, maxHeight: 2.3 }],
};
