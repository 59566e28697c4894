import { View } from 'react-native';
import { useStageMetrics } from '@/components/stage/useStageMetrics';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { countsText } from '@/lib/targets/workout-text';
import { shownCount } from '@/lib/live/live-set';
import { useLive } from '@/stores/live';

/** More on a line could not be read from the floor. */
const MAX_SHOWN = 5;
/** On average over digits, dots and spaces. */
const CHARACTER_WIDTH_EM = 0.54;
const NAME_HEIGHT = 24;

/** A line of counts for each exercise, in the room of the big number. */
export function SetsSoFar() {
  const sets = useLive((state) => state.sets).filter(({ confirmed }) => confirmed);
  const { numberFontSize: height, numberWidth } = useStageMetrics();
  const exercises = [...new Set(sets.map(({ exercise }) => exercise))];
  const tallest = Math.min(height / 2, height / exercises.length - NAME_HEIGHT);

  return (
    <View className="shrink justify-center" style={{ minHeight: height }}>
      {exercises.map((id) => {
        const counts = sets.filter(({ exercise }) => exercise === id).map(shownCount);
        const text = (counts.length > MAX_SHOWN ? '… ' : '') + countsText(counts.slice(-MAX_SHOWN));
        const fontSize = Math.min(tallest, numberWidth / (text.length * CHARACTER_WIDTH_EM));
        return (
          <View key={id} accessible className="items-center">
            <Text allowFontScaling={false} className="font-semibold text-subtle">
              {EXERCISES[id].name}
            </Text>
            <Text
              testID={`sets-${id}`}
              allowFontScaling={false}
              className="font-bold"
              style={{ fontSize, lineHeight: fontSize }}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
