import { Panel } from '@/components/session/Panel';
import { RepCount } from '@/components/session/RepCount';
import { TimerRow } from '@/components/session/TimerRow';
import { useStageRoute } from '@/components/session/use-stage-route';
import { useSession } from '@/stores/session';

export default function LiveRoute() {
  const live = useSession((state) => state.stage === 'live');
  useStageRoute('/live');
  if (!live) return null;
  return (
    <Panel>
      <TimerRow />
      <RepCount />
    </Panel>
  );
}
