import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { classes } from '@/components/ui/classes';
import { EXERCISES } from '@/lib/exercises';
import { formatClock, plural } from '@/lib/locale/numbers';
import { setsToSave, live, useLive } from '@/stores/live';

function Timer({ paused }: { paused: boolean }) {
  const elapsedSec = useLive((state) => state.elapsedSec);
  return (
    <Text
      tabular
      testID="timer"
      role="timer"
      maxFontSizeMultiplier={1.15}
      className={classes('text-3xl font-semibold', paused && 'text-subtle')}
    >
      {formatClock(elapsedSec)}
    </Text>
  );
}

function PhaseBadge() {
  const down = useLive((state) => state.phase === 'down');
  const label = useLive(({ exercise, phase }) => EXERCISES[exercise].words.phases[phase]);
  return (
    <View className={classes('min-w-20 rounded-full px-3 py-1', down ? 'bg-action' : 'bg-track')}>
      <Text testID="phase" maxFontSizeMultiplier={1.15} className="text-center text-lg font-bold">
        {label}
      </Text>
    </View>
  );
}

function SetsDone() {
  const done = useLive((state) => setsToSave(state.sets).length);
  return (
    <Text kind="figure" maxFontSizeMultiplier={1.15}>
      {plural(done, 'set')} done
    </Text>
  );
}

export function TimerRow() {
  const resting = useLive((state) => state.restedSec !== null);
  const paused = useLive((state) => state.paused !== null);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {resting ? <SetsDone /> : <Timer paused={paused} />}
      {!paused && !resting && <PhaseBadge />}
      <Button
        tight
        className="ml-auto"
        label={paused ? 'Resume' : 'Pause'}
        icon={paused ? Play : Pause}
        look={paused ? 'filled' : 'outline'}
        onPress={paused ? live.resume : live.pause}
      />
    </View>
  );
}
