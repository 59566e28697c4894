import { View } from 'react-native';
import { Pills } from '@/components/ui/Pills';
import { EXERCISES } from '@/lib/exercises';
import { formatDayRange } from '@/lib/locale/dates';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import type { Span } from '@/lib/stats/spans';
import { Stepper } from './Stepper';
import type { Selection } from './useSelection';

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'weeks', label: '8 weeks' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

const EXERCISE_FILTERS = [
  { value: null, label: 'All exercises' },
  ...EXERCISE_IDS.map((id) => ({ value: id, label: EXERCISES[id].name })),
];

/** The period and the exercise. A choice that would change nothing is not offered. */
export function Filters({ selection, history }: { selection: Selection; history: Span }) {
  const { period, trained, exercise, setKind, step, setExercise } = selection;
  const [hasEarlier, hasLater] = [period.first > history.first, period.last < history.last];
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <View className="shrink grow basis-72">
          <Pills joined label="Period" options={PERIODS} value={period.kind} onChange={setKind} />
        </View>
        {trained.length > 1 && (
          <View className="shrink grow basis-72">
            <Pills
              label="Exercise"
              options={EXERCISE_FILTERS}
              value={exercise}
              onChange={setExercise}
            />
          </View>
        )}
      </View>
      {(hasEarlier || hasLater) && (
        <View className="-mb-3">
          <Stepper
            title={formatDayRange(period.first, period.last)}
            noun="period"
            {...{ hasEarlier, hasLater }}
            onStep={step}
          />
        </View>
      )}
    </View>
  );
}
