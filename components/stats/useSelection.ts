import { useMemo, useState } from 'react';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { VARIATIONS_OF, type Variation } from '@/lib/model/variation';
import { lastVariationOf } from '@/lib/stats/best-set';
import { periodOf, type PeriodKind } from '@/lib/stats/periods';
import { overlaps, type Now, type Span } from '@/lib/stats/spans';
import { perExercise } from '@/lib/stats/tally';

/** The period, exercise and variations that Stats shows. */
export function useSelection(sessions: readonly Session[], history: Span, now: Now) {
  const [{ kind, stepsBack }, choosePeriod] = useState({
    kind: 'weeks' as PeriodKind,
    stepsBack: 0,
  });
  const [filter, setExercise] = useState<ExerciseId | null>(null);
  // A choice of variation lasts until the next set.
  const newest = sessions[0]?.id;
  const [chosen, choose] = useState<{ newest: string; id: ExerciseId; variation: Variation }>();

  const period = useMemo(
    () => periodOf(kind, stepsBack, history, now),
    [kind, stepsBack, history, now],
  );
  // Deleting sets can leave the chosen period outside the history.
  if (!overlaps(period, history)) choosePeriod({ kind, stepsBack: 0 });

  const variations = useMemo(
    () =>
      perExercise((id) => {
        const trained = VARIATIONS_OF[id].filter((one) =>
          sessions.some((set) => set.exercise === id && set.variation === one),
        );
        const holds =
          chosen?.id === id && chosen.newest === newest && trained.includes(chosen.variation);
        return { trained, shown: holds ? chosen.variation : lastVariationOf(sessions, id) };
      }),
    [sessions, chosen, newest],
  );
  const trained = EXERCISE_IDS.filter((id) => variations[id].trained.length > 0);
  const exercise = trained.length > 1 ? filter : null;

  return {
    period,
    variations,
    trained,
    /** The one that the page is limited to. */
    exercise,
    /** The trained ones that pass that filter. */
    exercises: exercise ? [exercise] : trained,
    setKind: (next: PeriodKind) => choosePeriod({ kind: next, stepsBack: 0 }),
    step: (by: number) => choosePeriod({ kind, stepsBack: stepsBack - by }),
    setExercise,
    setVariation: (id: ExerciseId, variation: Variation) => choose({ newest, id, variation }),
  };
}

export type Selection = ReturnType<typeof useSelection>;
