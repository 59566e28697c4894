import type { Exercise } from './exercise';
import { pushupDrawings } from './pushup-drawings';

export const pushup: Exercise = {
  id: 'pushup',
  name: 'Push-ups',
  words: {
    placementHint:
      'Side view: put the phone low, two metres away. Turn it on its side to fit more of you.',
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
  timidIn3D: true,
  // Standing or dipping, the hips are level with the hands; hanging, the knees are far "above".
  startPosture: [
    { joint: 'Hip', minHeight: 0.2 },
    { joint: 'Knee', minHeight: -0.25, maxHeight: 2 },
  ],
  maxTipLift: 0.7,
  bodyLineAboveDeg: 150,
};
