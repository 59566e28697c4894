import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { VARIATION_NAMES, type Variation } from '@/lib/model/variation';
import { bestSetOf } from '@/lib/stats/best-set';
import type { RecentWorkouts } from '@/lib/targets/recent-workouts';
import { countsText, workoutText } from '@/lib/targets/workout-text';
import { useHistory } from '@/stores/history';
import { useToday } from '@/stores/now';

interface Props {
  exercise: ExerciseId;
  variation: Variation;
  recent: RecentWorkouts;
  /** For the next set, and those that usually follow it. */
  suggested: number[];
  onTakeSuggestion: () => void;
}

/** What there is to beat today. */
export function EarlierSets({ exercise, variation, recent, suggested, onTakeSuggestion }: Props) {
  const today = useToday();
  const best = useHistory((state) => bestSetOf(state.sessions, exercise, variation));
  const { current, earlier } = recent;
  const [next, ...later] = suggested;
  if (next === undefined) return null;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text testID="last-day" numberOfLines={2} className="font-semibold">
          {workoutText(earlier[0] ?? current, today)}
        </Text>
        <Text kind="caption" numberOfLines={2}>
          Best set{variation !== 'full' && ` (${VARIATION_NAMES[variation].toLowerCase()})`}:{' '}
          <Text kind="caption" testID="best-set">
            {formatNumber(best)}
          </Text>
          {earlier.length > 0 && current.sets.length > 0 && `. ${workoutText(current, today)}`}
        </Text>
      </View>
      <View className="max-w-[45%]">
        <Button
          tight
          label={`Aim for ${formatNumber(next)}`}
          look="outline"
          className="min-h-11 px-3"
          onPress={onTakeSuggestion}
        />
        {later.length > 0 && (
          <Text kind="caption" testID="later-targets" numberOfLines={1} className="text-center">
            then {countsText(later)}
          </Text>
        )}
      </View>
    </View>
  );
}
