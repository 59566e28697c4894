import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { EXERCISES } from '@/lib/counting/exercises';
import { session, useSession } from '@/stores/session';
import { goHome } from './use-stage-route';

export function SessionBar() {
  const stage = useSession((state) => state.stage);
  const name = useSession((state) => EXERCISES[state.exercise].name);
  if (stage === 'summary') return <TitleBar title="Summary" />;

  const action = {
    setup: <IconButton label="Switch camera" icon={SwitchCamera} onPress={session.switchCamera} />,
    countdown: null,
    live: <Button tight label="Finish" className="mr-2 min-h-11" onPress={session.finish} />,
  }[stage];
  return <TitleBar title={name} onBack={goHome} action={action} />;
}
