import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { withVariation } from '@/lib/stats/exercise-label';
import type { Today } from '@/lib/stats/today';
import { Pictogram } from './Pictogram';

/** From this size on, the words need the whole button. */
const LARGE_TEXT = 1.15;

interface Props {
  exercise: ExerciseId;
  figures: Today;
  roomy: boolean;
}

export function ExerciseButton({ exercise, figures, roomy }: Props) {
  const { name } = EXERCISES[exercise];
  const { fontScale } = useWindowDimensions();
  const { reps: best, variation } = figures.bestOf[exercise];
  const bestSet = withVariation(formatNumber(best), variation);
  const today = figures.totals.repsOf[exercise];
  let note = 'Count your first set';
  if (today > 0) note = `${formatNumber(today)} today · best set ${bestSet}`;
  else if (best > 0) note = `Best set ${bestSet}`;

  return (
    <Tappable
      role="button"
      aria-label={name}
      accessibilityHint={note}
      onPress={() => router.navigate({ pathname: '/setup', params: { exercise } })}
      className="min-h-20 grow flex-row items-center gap-2 rounded-lg bg-action px-5 py-2 active:opacity-70"
    >
      <View className="flex-1">
        <Text maxFontSizeMultiplier={1.25} className="text-3xl font-bold">
          {name}
        </Text>
        <Text className="text-sm">{note}</Text>
      </View>
      {fontScale < LARGE_TEXT && <Pictogram exercise={exercise} height={roomy ? 88 : 60} />}
    </Tappable>
  );
}
