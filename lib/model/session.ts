import type { CameraFacing } from './camera-facing';
import type { Day } from './day';
import type { ExerciseId } from './exercise-id';

export const PARTIAL_REASONS = ['tooShallow', 'notStraightened', 'tooFast', 'outOfView'] as const;
export type PartialReason = (typeof PARTIAL_REASONS)[number];

export const noPartials = (): Session['partials'] => ({
  tooShallow: 0,
  notStraightened: 0,
  tooFast: 0,
  outOfView: 0,
});

export interface Session {
  id: string;
  exercise: ExerciseId;
  /** The local date at the start, kept so that travel and clock changes never move it. */
  day: Day;
  startedAt: string;
  /** Minutes ahead of UTC at the start: 540 in Tokyo. Null for a set from release 1.0.0. */
  utcOffsetMin: number | null;
  endedAt: string;
  activeSeconds: number;
  reps: number;
  manualAdjust: number;
  partials: Record<PartialReason, number>;
  targetReps: number | null;
  note: string;
  cameraFacing: CameraFacing;
  createdAt: string;
}

export interface RepEvent {
  id: string;
  sessionId: string;
  index: number;
  /** Active time from the start of the session. */
  tSeconds: number;
  minAngle: number;
  /** The rep's own length, without the rest before it. */
  durationSec: number;
}

/** A rep as the live session measures it; the store derives the other fields. */
export type MeasuredRep = Pick<RepEvent, 'tSeconds' | 'minAngle' | 'durationSec'>;

/** A session with its reps, as it is saved or checkpointed. */
export interface SessionWithReps {
  session: Session;
  reps: MeasuredRep[];
}

/** The count that is shown and totalled everywhere. */
export const countOf = ({ reps, manualAdjust }: Pick<Session, 'reps' | 'manualAdjust'>): number =>
  Math.max(0, reps + manualAdjust);
