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
  topIsWork: true,
  neededJoints: ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Ankle'],
  limb: ['Shoulder', 'Elbow', 'Wrist'],
  downBelowDeg: 90,
  upAboveDeg: 155,
  deepSinkM: 0.25,
  reachTrust: { fromDeg: 110, wholeDeg: 75 },
  startPosture: [
    // Standing, the hips are below the hands.
    { joint: 'Hip', minHeight: 0 },
    // So are the knees, standing and hanging from a bar.
    { joint: 'Knee', minHeight: -0.25, maxHeight: 2 },
  ],
  bodyLineAboveDeg: 150,
};
