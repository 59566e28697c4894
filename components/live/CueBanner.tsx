import { View } from 'react-native';
import { Banner } from '@/components/stage/Banner';
import { SmallRoomHint } from '@/components/stage/SmallRoomHint';
import { EXERCISES } from '@/lib/exercises';
import { cueWords, FRAMING_TEXT, looksLike } from '@/lib/live/wording';
import { useLive } from '@/stores/live';
import { SwitchExerciseButton } from './SwitchExerciseButton';

export function CueBanner() {
  const exercise = useLive((state) => EXERCISES[state.exercise]);
  const other = useLive((state) => state.otherExercise);
  const cue = useLive((state) => state.cue);
  const whyLost = useLive(({ cue, framing }) =>
    cue === 'moveIntoFrame' && framing !== 'detected' ? framing : null,
  );
  const words = cue ? cueWords(cue, exercise) : other && { message: looksLike(EXERCISES[other]) };
  if (!words) return null;
  return (
    <>
      <Banner
        testID="cue"
        tone="warning"
        detail={whyLost ? FRAMING_TEXT[whyLost] : undefined}
        {...words}
      />
      {(cue === 'feetHidden' || whyLost === 'feetOut') && <SmallRoomHint />}
      {other && (
        <View className="items-center p-3">
          <SwitchExerciseButton />
        </View>
      )}
    </>
  );
}
