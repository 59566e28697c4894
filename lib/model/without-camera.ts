import { noPartials, type Session } from './session';

type Known = Pick<
  Session,
  | 'id'
  | 'exercise'
  | 'variation'
  | 'reps'
  | 'note'
  | 'day'
  | 'startedAt'
  | 'createdAt'
  | 'utcOffsetMin'
  | 'hasTimeOfDay'
> & { source: 'manual' | 'import' };

/** A set that was typed in or imported. What only the camera could tell stays empty. */
export const sessionWithoutCamera = (known: Known): Session => ({
  ...known,
  endedAt: known.startedAt,
  activeSeconds: null,
  cameraFacing: null,
  targetReps: null,
  manualAdjust: 0,
  lenientReps: 0,
  partials: noPartials(),
});
