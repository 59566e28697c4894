import type { CameraFacing } from './camera-facing';
import type { ExerciseId } from './exercise-id';

export const COUNTDOWNS_SEC = [0, 3, 5, 10] as const;

export interface Settings {
  hapticsOn: boolean;
  soundOn: boolean;
  spokenCountOn: boolean;
  severalSets: boolean;
  lenientCount: boolean;
  lenientHintShown: boolean;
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
  severalSets: false,
  lenientCount: false,
  lenientHintShown: false,
  countdownSec: 5,
  weekStartsOn,
  cameraFacing: 'front',
  targets: {},
});
