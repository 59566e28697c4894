import { FRAMING_TEXT } from '@/lib/session/wording';
import { useSession } from '@/stores/session';
import { Banner } from './Banner';

export function FramingBanner() {
  const framing = useSession((state) => state.framing);
  const waiting = framing === 'nobody' || framing === 'found';
  const tone = framing === 'detected' ? 'good' : waiting ? 'neutral' : 'warning';
  return <Banner compact testID="framing" tone={tone} message={FRAMING_TEXT[framing]} />;
}
