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
  topIsEffort: false,
  neededJoints: ['Hip', 'Knee', 'Ankle'],
  limb: ['Hip', 'Knee', 'Ankle'],
  downBelowDeg: 100,
  upAboveDeg: 160,
  // The torso continues the line of legs at full length.
  startPosture: [{ joint: 'Shoulder', minHeight: 1.2, maxHeight: 2.3 }],
  shape: {
    body: [
      // Push-ups move the shoulders across the line of the legs.
      { measure: 'sway', max: 1 },
      // Burpees, and getting down to the floor and up again.
      { measure: 'handHeight', min: 0 },
      { measure: 'torsoHeight', min: 0.3 },
    ],
    limb: [
      // Knee tucks, jumping, running and stepping.
      { measure: 'tipSink', min: -0.35, max: 0.45 },
      { measure: 'tipSlip', max: 0.7 },
      { measure: 'bendDeg', min: 3 },
      // Lunges: forwards or back, and sideways. True squats reach 22° and 41°.
      { measure: 'slopeGapDeg', max: 28 },
      { measure: 'bendGapDeg', max: 60 },
      // Kneeling.
      { measure: 'hingeHeight', min: 0.12 },
      // Nobody stays this far behind their feet, or this upright, without a seat.
      { measure: 'balance', min: -0.2, afterSec: 1.2 },
      { measure: 'uprightness', max: 0.95, afterSec: 1.2 },
    ],
  },
};
