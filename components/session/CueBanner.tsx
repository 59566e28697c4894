import { EXERCISES } from '@/lib/counting/exercises';
import { cueText, FRAMING_TEXT } from '@/lib/session/wording';
import { useSession } from '@/stores/session';
import { Banner } from './Banner';

export function CueBanner() {
  const exercise = useSession((state) => EXERCISES[state.exercise]);
  const cue = useSession((state) => state.cue);
  const detail = useSession(({ cue, framing }) => {
    if (cue === 'getIntoPosition') return `${exercise.straightenCue} to begin`;
    return cue === 'moveIntoFrame' && framing !== 'detected' ? FRAMING_TEXT[framing] : undefined;
  });
  if (!cue) return null;
  return <Banner testID="cue" tone="warning" message={cueText(cue, exercise)} detail={detail} />;
}
