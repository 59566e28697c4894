// Each target and each goal is a setting of its own: a change to one leaves the others alone.
import { EXERCISE_IDS } from './exercise-id';
import type { Settings } from './settings';
import { VARIATIONS } from './variation';

export function mergeSettings<Base extends Partial<Settings>>(
  base: Base,
  changes: Partial<Settings>,
): Base {
  const merged = { ...base, ...changes };
  if (changes.goals) merged.goals = { ...base.goals, ...changes.goals };
  if (changes.targets) {
    const targets = { ...base.targets };
    for (const exercise of EXERCISE_IDS) {
      const changed = changes.targets[exercise];
      if (changed) targets[exercise] = { ...targets[exercise], ...changed };
    }
    merged.targets = targets;
  }
  return merged;
}

/**
 * `changes` without the targets and goals that `current` has already. An empty target field is no
 * choice, so it hides neither a stored target that has yet to be read nor one from a backup.
 */
export function withoutUnchanged(current: Settings, changes: Partial<Settings>): Partial<Settings> {
  const { targets, goals, ...others } = changes;
  let result: Partial<Settings> = others;
  for (const exercise of EXERCISE_IDS) {
    const goal = goals?.[exercise];
    if (goal !== undefined && goal !== current.goals[exercise]) {
      result = mergeSettings(result, { goals: { [exercise]: goal } });
    }
    for (const variation of VARIATIONS) {
      const target = targets?.[exercise]?.[variation];
      if (target !== undefined && target !== (current.targets[exercise]?.[variation] ?? null)) {
        result = mergeSettings(result, { targets: { [exercise]: { [variation]: target } } });
      }
    }
  }
  return result;
}
