import { useEffect, useState } from 'react';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { MeasuredRep, Session } from '@/lib/model/session';
import { attemptsOf, motionOf, type Form } from '@/lib/stats/form';
import type { Report } from '@/lib/stats/report';
import { useHistory } from '@/stores/history';

/** Keyed by the object, which an edit or a second save replaces. */
const knownReps = new WeakMap<Session, MeasuredRep[]>();

async function repsOf(session: Session): Promise<MeasuredRep[]> {
  const reps = knownReps.get(session) ?? (await useHistory.getState().readReps(session.id));
  // A failed read comes back empty, and is tried again next time.
  if (reps.length > 0) knownReps.set(session, reps);
  return reps;
}

async function readForm(sets: Session[], exercise: ExerciseId): Promise<Form | null> {
  const attempts = attemptsOf(sets, exercise);
  return attempts && { attempts, motion: motionOf(await Promise.all(attempts.sample.map(repsOf))) };
}

/** Form in a period and in the one before. While it reads, the last answer stays, so nothing jumps. */
export function useForm({ sets, previousSets }: Report, exercise: ExerciseId) {
  const [forms, setForms] = useState<{ now: Form | null; before: Form | null }>();

  useEffect(() => {
    let wanted = true;
    void Promise.all([readForm(sets, exercise), readForm(previousSets, exercise)]).then(
      ([now, before]) => wanted && setForms({ now, before }),
    );
    return () => {
      wanted = false;
    };
  }, [sets, previousSets, exercise]);

  return forms;
}
