import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { EXERCISES } from '@/lib/exercises';
import { live, useLive } from '@/stores/live';
import { goHome } from './useStageRoute';

export function StageBar() {
  const stage = useLive((state) => state.stage);
  const name = useLive(({ exercise, sets, restSec }) => {
    if (restSec !== null) return 'Workout';
    return EXERCISES[exercise].name + (sets.length > 1 ? ` · set ${sets.length}` : '');
  });
  if (stage === 'summary') return <TitleBar title="Summary" />;

  const action = {
    setup: <IconButton label="Switch camera" icon={SwitchCamera} onPress={live.switchCamera} />,
    countdown: null,
    live: <Button tight label="Finish" className="mr-2 min-h-11" onPress={live.finish} />,
  }[stage];
  return <TitleBar title={name} onBack={goHome} action={action} />;
}
