import { Summary } from '@/components/summary/Summary';
import { useStageRoute } from '@/components/stage/useStageRoute';
import { useLive } from '@/stores/live';

export default function SummaryRoute() {
  const finished = useLive((state) => state.stage === 'summary');
  useStageRoute('/summary');
  return finished && <Summary />;
}
