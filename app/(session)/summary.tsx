import { Summary } from '@/components/session/Summary';
import { useStageRoute } from '@/components/session/use-stage-route';
import { useSession } from '@/stores/session';

export default function SummaryRoute() {
  const finished = useSession((state) => state.finished);
  useStageRoute('/summary');
  return finished && <Summary {...finished} />;
}
