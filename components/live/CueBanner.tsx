import { View } from 'react-native';
import { Banner } from '@/components/stage/Banner';
import { EXERCISES } from '@/lib/exercises';
import { cueWords, FRAMING_TEXT, looksLike } from '@/lib/live/wording';
import { useLive } from '@/stores/live';
import { SwitchExerciseButton } from './SwitchExerciseButton';

export function CueBanner() {
  const exercise = useLive((state) => EXERCISES[state.exercise]);
  const other = useLive((state) => state.otherExercise);
  const cue = useLive((state) => state.cue);
  const whyLost = useLive(({ cue, framing }) =>
    cue === 'moveIntoFrame' && framing !== 'detected' ? FRAMING_TEXT[framing] : undefined,
  );
  if (other) {
    return (
      <>
        <Banner testID="cue" tone="warning" message={looksLike(EXERCISES[other])} />
        <View className="items-center p-3">
          <SwitchExerciseButton />
        </View>
      </>
    );
  }
  if (!cue) return null;
  const { message, detail = whyLost } = cueWords(cue, exercise);
  return <Banner testID="cue" tone="warning" message={message} detail={detail} />;
}
