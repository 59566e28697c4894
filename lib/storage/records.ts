import type { ExerciseId } from '@/lib/counting/exercises';
import type { PartialReason } from '@/lib/counting/reading';
import type { CameraFacing } from '@/lib/pose/source';

/** A calendar date, `yyyy-MM-dd`. */
export type Day = string;

export interface Session {
  id: string;
  exercise: ExerciseId;
  /** The local date at the start, kept so that travel and clock changes never move it. */
  day: Day;
  startedAt: string;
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
export interface Workout {
  session: Session;
  reps: MeasuredRep[];
}

export const CHALLENGE_METRICS = ['reps', 'activeDays', 'bestSet'] as const;
export const CHALLENGE_STATUSES = ['active', 'completed', 'missed'] as const;

export interface Challenge {
  id: string;
  weekStart: Day;
  /** The last day, inclusive. The week after a change of the week start has six or eight days. */
  weekEnd: Day;
  templateId: string;
  exercise: ExerciseId | 'any';
  metric: (typeof CHALLENGE_METRICS)[number];
  target: number;
  /** The true figure, which may pass the target. */
  progress: number;
  status: (typeof CHALLENGE_STATUSES)[number];
}

export const COUNTDOWNS_SEC = [0, 3, 5, 10] as const;

export interface Settings {
  hapticsOn: boolean;
  soundOn: boolean;
  spokenCountOn: boolean;
  countdownSec: (typeof COUNTDOWNS_SEC)[number];
  weekStartsOn: 0 | 1;
  cameraFacing: CameraFacing;
  /** The target last used for each exercise. */
  targets: Partial<Record<ExerciseId, number | null>>;
}

export const defaultSettings = (weekStartsOn: Settings['weekStartsOn']): Settings => ({
  hapticsOn: true,
  soundOn: true,
  spokenCountOn: false,
  countdownSec: 5,
  weekStartsOn,
  cameraFacing: 'front',
  targets: {},
});

/** The count that is shown and totalled everywhere. */
export const countOf = ({ reps, manualAdjust }: Pick<Session, 'reps' | 'manualAdjust'>): number =>
  Math.max(0, reps + manualAdjust);
