import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { classes } from '@/components/ui/classes';
import { formatClock } from '@/lib/locale/numbers';
import { live, useLive } from '@/stores/live';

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
  return (
    <View className={classes('min-w-20 rounded-full px-3 py-1', down ? 'bg-success' : 'bg-track')}>
      <Text
        testID="phase"
        maxFontSizeMultiplier={1.15}
        className={classes('text-center text-lg font-bold', down && 'text-background')}
      >
        {down ? 'Down' : 'Up'}
      </Text>
    </View>
  );
}

export function TimerRow() {
  const paused = useLive((state) => state.paused !== null);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Timer paused={paused} />
      {!paused && <PhaseBadge />}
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
