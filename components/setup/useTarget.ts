import { useMemo, useState } from 'react';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Variation } from '@/lib/model/variation';
import { recentWorkouts } from '@/lib/targets/recent-workouts';
import { createSuggestions } from '@/lib/targets/suggestion';
import { parseTarget } from '@/lib/targets/typed-target';
import { useHistory } from '@/stores/history';
import { useSettings } from '@/stores/settings';

type Entry = { typed: string } | 'suggested';

/** Setup's target field, which each variation has to itself. It holds a number or the suggestion. */
export function useTarget(exercise: ExerciseId, variation: Variation) {
  const sessions = useHistory((state) => state.sessions);
  const last = useSettings((state) => state.settings.targets[exercise]?.[variation]);
  const [entries, setEntries] = useState<Partial<Record<Variation, Entry>>>({});
  const [openedMs] = useState(Date.now);
  const recent = useMemo(
    () => recentWorkouts(sessions, { exercise, variation }, openedMs),
    [sessions, exercise, variation, openedMs],
  );
  const suggested = createSuggestions(recent).remaining();

  const entry = entries[variation] ?? (last === 'suggested' ? last : { typed: String(last ?? '') });
  const text = entry === 'suggested' ? String(suggested[0] ?? '') : entry.typed;
  const parsed = parseTarget(text);
  const enter = (next: Entry) => setEntries({ ...entries, [variation]: next });

  return {
    recent,
    suggested,
    text,
    isSuggested: entry === 'suggested',
    error: parsed.error,
    /** Undefined while the text is refused. */
    choice: entry === 'suggested' ? entry : parsed.error === undefined ? parsed.reps : undefined,
    type: (typed: string) => enter({ typed }),
    takeSuggestion: () => enter('suggested'),
  };
}
