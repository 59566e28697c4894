import { View } from 'react-native';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf } from '@/lib/model/session';
import { bestSetOf } from '@/lib/stats/best-set';
import { useHistory } from '@/stores/history';
import { Figure } from '@/components/ui/Figure';

export function EarlierSets({ exercise }: { exercise: ExerciseId }) {
  const last = useHistory(({ sessions }) => sessions.find((set) => set.exercise === exercise));
  const best = useHistory(({ sessions }) => bestSetOf(sessions, exercise));
  return (
    <View className="flex-row flex-wrap gap-x-6">
      <Figure testID="last-set" label="Last set" value={last ? formatNumber(countOf(last)) : '–'} />
      <Figure testID="best-set" label="Best set" value={last ? formatNumber(best) : '–'} />
    </View>
  );
}
