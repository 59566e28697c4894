// A new setting takes an upgrade in lib/storage/kinds.ts.
import * as z from 'zod';
import { CAMERA_FACINGS } from './camera-facing';
import { EXERCISE_IDS } from './exercise-id';

export const COUNTDOWNS_SEC = [0, 3, 5, 10] as const;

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
  /** The target last used for each exercise. */
  targets: z.partialRecord(z.enum(EXERCISE_IDS), z.int().min(0).nullable()),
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
});
