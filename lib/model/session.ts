// Fields are stored by position. A change here takes an upgrade in lib/storage/formats.ts.
import * as z from 'zod';
import { CAMERA_FACINGS } from './camera-facing';
import { daySchema } from './day';
import { EXERCISE_IDS } from './exercise-id';
import { VARIATIONS } from './variation';

/** In UTF-16 units. With the longest id, it bounds a stored session to about 5.5 KB. */
export const MAX_STORED_NOTE_LENGTH = 800;
/** The fastest possible hour has 6,000. */
const MAX_MEASURED_REPS = 10_000;
const MINUTES_PER_DAY = 24 * 60;

const count = z.int().min(0);
const instant = z.iso.datetime({ offset: true }).max(35);

const partialsSchema = z.object({
  tooShallow: count,
  notStraightened: count,
  tooFast: count,
  outOfView: count,
});

export const PARTIAL_REASONS = partialsSchema.keyof().options;
export type PartialReason = (typeof PARTIAL_REASONS)[number];

export const noPartials = () =>
  Object.fromEntries(PARTIAL_REASONS.map((reason) => [reason, 0])) as Session['partials'];

export const sessionSchema = z.object({
  id: z.string().min(1).max(64),
  exercise: z.enum(EXERCISE_IDS),
  /** The local date at the start, kept so that travel and clock changes never move it. */
  day: daySchema,
  startedAt: instant,
  endedAt: instant,
  createdAt: instant,
  /** Null for a set without the camera, as `cameraFacing` is. */
  activeSeconds: count.nullable(),
  /** The camera's count, or the number that was typed or imported. */
  reps: count,
  manualAdjust: z.int(),
  partials: partialsSchema,
  targetReps: count.nullable(),
  cameraFacing: z.enum(CAMERA_FACINGS).nullable(),
  note: z.string().max(MAX_STORED_NOTE_LENGTH),
  /** Minutes ahead of UTC at the start: 540 in Tokyo. Null for a set from release 1.0.0. */
  utcOffsetMin: z.int().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY).nullable(),
  variation: z.enum(VARIATIONS),
  source: z.enum(['camera', 'manual', 'import']),
  /** How many reps of `manualAdjust` Lenient count added. */
  lenientReps: count,
  /** False if only the day is known. `startedAt` then just orders the sets, and is never shown. */
  hasTimeOfDay: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const measuredRepSchema = z.object({
  /** Active time from the start of the session. */
  tSeconds: z.number(),
  minAngle: z.number(),
  /** The rep's own length, without the rest before it. */
  durationSec: z.number(),
});
export type MeasuredRep = z.infer<typeof measuredRepSchema>;

/** A stored rep, with the fields that follow from where it is stored. */
export type RepEvent = MeasuredRep & { id: string; sessionId: string; index: number };

export const sessionWithRepsSchema = z.object({
  session: sessionSchema,
  reps: z.array(measuredRepSchema).max(MAX_MEASURED_REPS),
});
/** A set as it is saved or backed up. */
export type SessionWithReps = z.infer<typeof sessionWithRepsSchema>;

export const draftSchema = sessionWithRepsSchema.extend({
  /** Why these reps are not saved unless the trainee asks for it. */
  unconfirmed: z.enum(['otherExercise', 'onlyPartials', 'loneRep']).optional(),
});
/** The checkpoint of a set that is neither saved nor discarded yet. */
export type Draft = z.infer<typeof draftSchema>;

/** The count that is shown and totalled everywhere. */
export const countOf = ({ reps, manualAdjust }: Pick<Session, 'reps' | 'manualAdjust'>): number =>
  Math.max(0, reps + manualAdjust);
