import { randomUUID } from 'expo-crypto';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { LiveView } from '@/lib/live/flow';
import type { SetResult } from '@/lib/live/live-set';
import { toSession, type SetStart } from '@/lib/live/to-session';
import { drafts } from './drafts';
import { useSettings } from './settings';

/** Between reps only the duration changes, so a kill costs at most this much of it. */
const CHECKPOINT_EVERY_SEC = 5;

export type Draft = ReturnType<typeof beginDraft>;

/** Gives a new set its identity, and keeps a copy of it that survives the app being killed. */
export function beginDraft(exercise: ExerciseId, targetReps: number | null) {
  const { cameraFacing } = useSettings.getState().settings;
  const start: SetStart = { id: randomUUID(), exercise, targetReps, cameraFacing, at: new Date() };
  const workoutOf = (result: SetResult) => toSession(start, result, new Date());
  let storedAs: string | null = null;

  return {
    workoutOf,
    follow({ count, paused, stage, elapsedSec }: LiveView, result: SetResult) {
      const state = [count, paused, stage, Math.floor(elapsedSec / CHECKPOINT_EVERY_SEC)].join();
      if (state !== storedAs) drafts.keep([workoutOf(result)]);
      storedAs = state;
    },
  };
}
