import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { EXERCISES } from '@/lib/exercises';
import { variationFor } from '@/lib/model/variation';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { live, useLive } from '@/stores/live';
import { useSettings } from '@/stores/settings';
import { goHome } from './useStageRoute';

export function StageBar() {
  const stage = useLive((state) => state.stage);
  const variation = useSettings((state) => state.settings.variation);
  const name = useLive(({ exercise, sets, setId, restedSec }) => {
    if (restedSec !== null) return 'Workout';
    const number = sets.filter(({ id, confirmed }) => confirmed || id === setId).length;
    return number > 1
      ? `${EXERCISES[exercise].name} · set ${number}`
      : exerciseLabel({ exercise, variation: variationFor(exercise, variation) });
  });
  if (stage === 'summary') return <TitleBar title="Summary" />;

  const action = {
    setup: <IconButton label="Switch camera" icon={SwitchCamera} onPress={live.switchCamera} />,
    countdown: null,
    live: <Button tight label="Finish" className="mr-2 min-h-11" onPress={live.finish} />,
  }[stage];
  return <TitleBar title={name} onBack={goHome} action={action} />;
}
