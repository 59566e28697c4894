import Repeat from 'lucide-react-native/icons/repeat';
import { Button } from '@/components/ui/Button';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import { live, useLive } from '@/stores/live';

/** Shown while the trainee seems to be doing another exercise. */
export function SwitchExerciseButton() {
  const other = useLive((state) => state.otherExercise);
  const reps = useLive((state) => state.otherReps);
  if (!other) return null;
  const label = `Switch and keep ${formatNumber(reps)} ${EXERCISES[other].name.toLowerCase()}`;
  return <Button tight label={label} icon={Repeat} onPress={live.switchExercise} />;
}
