import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { suggestedTarget, trainingBefore, trainingOn, trainingText } from '@/lib/live/last-day';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { bestSetOf } from '@/lib/stats/best-set';
import { useHistory } from '@/stores/history';
import { useToday } from '@/stores/now';

interface Props {
  exercise: ExerciseId;
  onTakeTarget: (reps: number) => void;
}

/** What there is to beat today. */
export function EarlierSets({ exercise, onTakeTarget }: Props) {
  const sessions = useHistory((state) => state.sessions);
  const today = useToday();
  const best = useHistory((state) => bestSetOf(state.sessions, exercise, 'full'));
  const soFar = trainingOn(sessions, exercise, today);
  const last = trainingBefore(sessions, exercise, today);
  const target = suggestedTarget(soFar, last);
  if (target === null) return null;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text testID="last-day" numberOfLines={2} className="font-semibold">
          {trainingText(last ?? soFar, today)}
        </Text>
        <Text kind="caption" numberOfLines={2}>
          Best set:{' '}
          <Text kind="caption" testID="best-set">
            {formatNumber(best)}
          </Text>
          {last && soFar.counts.length > 0 && `. ${trainingText(soFar, today)}`}
        </Text>
      </View>
      <Button
        tight
        label={`Aim for ${formatNumber(target)}`}
        look="outline"
        className="px-3"
        onPress={() => onTakeTarget(target)}
      />
    </View>
  );
}
