// A new setting takes an upgrade in lib/storage/formats.ts.
import * as z from 'zod';
import { CAMERA_FACINGS } from './camera-facing';
import { EXERCISE_IDS } from './exercise-id';
import { VARIATIONS } from './variation';

export const COUNTDOWNS_SEC = [0, 3, 5, 10] as const;
/** 0 is a rest that does not count down. */
export const RESTS_SEC = [0, 60, 90, 120] as const;

const exercise = z.enum(EXERCISE_IDS);
const variation = z.enum(VARIATIONS);

const goalSchema = z.object({ reps: z.int().min(1), variation, celebrated: z.boolean() });
/** So many reps in one set. */
export type Goal = z.infer<typeof goalSchema>;

const targetSchema = z.union([z.int().min(0), z.literal('suggested'), z.null()]);
/** One number for every set, the suggestion for each, or none. */
export type TargetChoice = z.infer<typeof targetSchema>;

export const settingsSchema = z.strictObject({
  hapticsOn: z.boolean(),
  soundOn: z.boolean(),
  spokenCountOn: z.boolean(),
  severalSets: z.boolean(),
  lenientCount: z.boolean(),
  lenientHintShown: z.boolean(),
  countdownSec: z.literal(COUNTDOWNS_SEC),
  weekStartsOn: z.literal([0, 1]),
  cameraFacing: z.enum(CAMERA_FACINGS),
  /** The target last used for each exercise and variation. */
  targets: z.partialRecord(exercise, z.partialRecord(variation, targetSchema)),
  /** The push-up variation last chosen. */
  variation,
  restSec: z.literal(RESTS_SEC),
  /** Null where a goal was removed, so that an import does not bring it back. */
  goals: z.partialRecord(exercise, goalSchema.nullable()),
  /** When the last whole backup file was made. */
  lastBackup: z.iso.datetime().nullable(),
  offlineNoticeShown: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings = (weekStartsOn: Settings['weekStartsOn']): Settings => ({
  hapticsOn: true,
  soundOn: true,
  spokenCountOn: false,
  severalSets: false,
  lenientCount: false,
  lenientHintShown: false,
  countdownSec: 5,
  weekStartsOn,
  cameraFacing: 'front',
  targets: {},
  variation: 'full',
  restSec: 0,
  goals: {},
  lastBackup: null,
  offlineNoticeShown: false,
});
