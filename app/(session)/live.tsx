import { Panel } from '@/components/stage/Panel';
import { RepCount } from '@/components/live/RepCount';
import { TimerRow } from '@/components/live/TimerRow';
import { useStageRoute } from '@/components/stage/useStageRoute';
import { useLive } from '@/stores/live';

export default function LiveRoute() {
  const live = useLive((state) => state.stage === 'live');
  useStageRoute('/live');
  if (!live) return null;
  return (
    <Panel>
      <TimerRow />
      <RepCount />
    </Panel>
  );
}
