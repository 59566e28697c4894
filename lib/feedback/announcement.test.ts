import { announcementFor } from './announcement';

const ALL_ON = { soundOn: true, hapticsOn: true, spokenCountOn: true };
const REP = { type: 'rep', count: 7, reachedTarget: false, passedBest: false };
const cue = (type, name) => ({ type, cue: name, exercise: 'pushup' });
const CASES = [
  [REP, { sounds: ['rep'], haptic: 'light', words: '7' }],
  [
    { ...REP, reachedTarget: true },
    { sounds: ['rep', 'target'], haptic: 'success', words: '7. Target reached', isNews: true },
  ],
  [
    { ...REP, passedBest: true },
    { sounds: ['rep', 'best'], haptic: 'light', words: '7. New best set', isNews: true },
  ],
  [
    { type: 'target' },
    { sounds: ['target'], haptic: 'success', words: 'Target reached', isNews: true },
  ],
  [{ type: 'countdown', secondsLeft: 3 }, { sounds: ['countdown'] }],
  [{ type: 'ready' }, { sounds: ['ready'], words: 'Ready' }],
  [cue('warning', 'notStraightened'), { sounds: ['attention'], words: 'Straighten your arms' }],
  [cue('warning', 'feetHidden'), { sounds: ['attention'], words: 'Feet out of view' }],
  [cue('advice', 'hipsLevel'), { sounds: [], words: 'Keep hips level' }],
  [
    { type: 'otherExercise', exercise: 'squat' },
    { sounds: ['attention'], words: 'That looks like squats' },
  ],
  [
    { type: 'setClosed', count: 12 },
    { sounds: [], words: 'Set done: 12 reps' },
  ],
  [
    { type: 'restOver', targetReps: 24 },
    { sounds: ['restOver'], haptic: 'success', words: 'Rest over. Aim for 24', isNews: true },
  ],
  [{ type: 'autoPaused' }, { sounds: ['attention'], words: 'Paused' }],
  [{ type: 'timeUp' }, { sounds: ['attention'], words: 'Time is up' }],
];

test.each(CASES)('%j obeys each toggle by itself', (signal, full) => {
  const under = (toggles) => announcementFor(signal, { ...ALL_ON, ...toggles });
  expect(under({})).toEqual(full);
  expect(under({ soundOn: false })).toEqual({ ...full, sounds: [] });
  expect(under({ hapticsOn: false })).toEqual({ ...full, haptic: undefined });
  expect(under({ spokenCountOn: false })).toEqual({ ...full, words: undefined });
});
