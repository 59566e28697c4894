import { EXERCISES } from '@/lib/exercises';
import { cueText, FRAMING_TEXT } from '@/lib/live/wording';
import { useLive } from '@/stores/live';
import { Banner } from '@/components/stage/Banner';

export function CueBanner() {
  const exercise = useLive((state) => EXERCISES[state.exercise]);
  const cue = useLive((state) => state.cue);
  const detail = useLive(({ cue, framing }) => {
    if (cue === 'getIntoPosition') return `${exercise.words.straightenCue} to begin`;
    return cue === 'moveIntoFrame' && framing !== 'detected' ? FRAMING_TEXT[framing] : undefined;
  });
  if (!cue) return null;
  return <Banner testID="cue" tone="warning" message={cueText(cue, exercise)} detail={detail} />;
}
