import { useEffect, useRef, useState } from 'react';
import type { MeasuredRep, Session } from '@/lib/model/session';
import { formOf } from '@/lib/stats/form';
import { useHistory } from '@/stores/history';

/** Reads the sets' rep events. Until that is done it keeps the last answer, so nothing jumps. */
export function useForm(sets: readonly Session[]) {
  const readReps = useHistory((state) => state.readReps);
  const [form, setForm] = useState<ReturnType<typeof formOf>>();
  // Keyed by the object, which an edit or a second save replaces.
  const known = useRef(new WeakMap<Session, MeasuredRep[]>());

  useEffect(() => {
    let wanted = true;
    const measured = sets.map(async (session) => {
      const reps = known.current.get(session) ?? (await readReps(session.id));
      // A failed read comes back empty, and is tried again next time.
      if (reps.length > 0) known.current.set(session, reps);
      return { exercise: session.exercise, reps };
    });
    void Promise.all(measured).then((all) => wanted && setForm(formOf(all)));
    return () => {
      wanted = false;
    };
  }, [sets, readReps]);

  return form;
}
