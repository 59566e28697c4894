import { EXERCISES } from '@/lib/exercises';
import { announcementFor } from './announcement';

const ALL_ON = { soundOn: true, hapticsOn: true, spokenCountOn: true };
const REP = { type: 'rep', count: 7, reachedTarget: false };
const CASES = [
  [REP, { sounds: ['rep'], haptic: 'light', words: '7' }],
  [
    { ...REP, reachedTarget: true },
    { sounds: ['rep', 'target'], haptic: 'success', words: '7. Target reached' },
  ],
  [{ type: 'target' }, { sounds: ['target'], haptic: 'success', words: 'Target reached' }],
  [{ type: 'countdown', secondsLeft: 3 }, { sounds: ['rep'] }],
  [{ type: 'ready' }, { sounds: ['rep'], words: 'Ready' }],
  [
    { type: 'cue', cue: 'notStraightened' },
    { sounds: ['attention'], words: 'Straighten your arms' },
  ],
  [
    { type: 'cue', cue: 'moveIntoFrame' },
    { sounds: ['attention'], words: 'Move into frame' },
  ],
  [
    { type: 'cue', cue: 'hipsLevel' },
    { sounds: [], words: 'Keep hips level' },
  ],
  [{ type: 'autoPaused' }, { sounds: ['attention'], words: 'Paused' }],
  [{ type: 'timeUp' }, { sounds: ['attention'], words: 'Time is up' }],
];

test.each(CASES)('%j obeys each toggle', (signal, full) => {
  const under = (toggles) => announcementFor(signal, EXERCISES.pushup, { ...ALL_ON, ...toggles });
  expect(under({})).toEqual(full);
  expect(under({ soundOn: false })).toEqual({ sounds: [], haptic: full.haptic });
  expect(under({ hapticsOn: false })).toEqual({ ...full, haptic: undefined });
  expect(under({ spokenCountOn: false })).toEqual({ ...full, words: undefined });
});
