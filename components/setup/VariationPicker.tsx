import { Pills } from '@/components/ui/Pills';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { VARIATION_NAMES, VARIATIONS_OF, type Variation } from '@/lib/model/variation';

interface Props {
  exercise: ExerciseId;
  value: Variation;
  onChange: (variation: Variation) => void;
}

/** Full, Knees or Incline. It shows nothing for an exercise with one variation. */
export function VariationPicker({ exercise, ...choice }: Props) {
  const options = VARIATIONS_OF[exercise].map((value) => ({
    value,
    label: VARIATION_NAMES[value],
  }));
  return options.length > 1 && <Pills joined label="Variation" options={options} {...choice} />;
}
