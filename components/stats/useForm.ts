import { useEffect, useState } from 'react';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { MeasuredRep, Session } from '@/lib/model/session';
import type { Variation } from '@/lib/model/variation';
import { setsOf } from '@/lib/stats/best-set';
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

async function readForm(sets: Session[]): Promise<Form | null> {
  const attempts = attemptsOf(sets);
  return attempts && { attempts, motion: motionOf(await Promise.all(attempts.sample.map(repsOf))) };
}

/** Form in a period and in the one before. While it reads, the last answer stays, so nothing jumps. */
export function useForm(
  { sets, previousSets }: Report,
  exercise: ExerciseId,
  variation: Variation,
) {
  const [forms, setForms] = useState<{ now: Form | null; before: Form | null }>();

  useEffect(() => {
    let wanted = true;
    const read = (all: Session[]) => readForm(setsOf(all, exercise, variation));
    void Promise.all([read(sets), read(previousSets)]).then(
      ([now, before]) => wanted && setForms({ now, before }),
    );
    return () => {
      wanted = false;
    };
  }, [sets, previousSets, exercise, variation]);

  return forms;
}
