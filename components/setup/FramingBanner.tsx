import { FRAMING_TEXT } from '@/lib/live/wording';
import { useLive } from '@/stores/live';
import { Banner } from '@/components/stage/Banner';

export function FramingBanner() {
  const framing = useLive((state) => state.framing);
  const waiting = framing === 'nobody' || framing === 'found';
  const tone = framing === 'detected' ? 'good' : waiting ? 'neutral' : 'warning';
  return <Banner compact testID="framing" tone={tone} message={FRAMING_TEXT[framing]} />;
}
