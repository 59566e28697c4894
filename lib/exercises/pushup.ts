import type { Exercise } from './exercise';
import { pushupDrawings } from './pushup-drawings';

export const pushup: Exercise = {
  id: 'pushup',
  name: 'Push-ups',
  words: {
    placementHint: 'Side view: put the phone low, two metres away.',
    uprightHint: 'Turn it on its side to fit more of you.',
    smallRoomHint: 'In a small room, face the phone',
    straightenCue: 'Straighten your arms',
    phases: { up: 'Up', down: 'Down' },
    easierVersion: 'If that is too hard for now, put your knees down: knee push-ups count.',
  },
  drawings: pushupDrawings,
  topIsEffort: true,
  neededJoints: ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Ankle'],
  limb: ['Shoulder', 'Elbow', 'Wrist'],
  downBelowDeg: 90,
  upAboveDeg: 155,
  reachTrust: { fromDeg: 110, wholeDeg: 75 },
  startPosture: [
    // Standing, the hips are below the hands.
    { joint: 'Hip', minHeight: 0 },
    // So are the knees, standing and hanging from a bar.
    { joint: 'Knee', minHeight: -0.25, maxHeight: 2 },
  ],
  shape: {
    body: [
      // Push-ups against a wall.
      { measure: 'wallGap', max: 1 },
      // A downward dog.
      { measure: 'pike', max: 0.6 },
      // Lying down after a failed rep, then getting up on all fours or from the knees.
      { measure: 'hipFoldDeg', max: 30, afterSec: 0.6 },
      { measure: 'kneeDrop', max: 0.25, afterSec: 2.5 },
    ],
    limb: [
      // The hands go along with the body, or the arms stay straight.
      { measure: 'tipSink', max: 0.7 },
      { measure: 'tipSlip', max: 1.5 },
      { measure: 'bendDeg', min: 15 },
      // Dips keep the arms beside the torso.
      { measure: 'shoulderDeg', min: 30 },
      // A plank on the elbows.
      { measure: 'propped', max: 0.35, afterSec: 0.6 },
    ],
  },
  bodyLineAboveDeg: 150,
};
