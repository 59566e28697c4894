import { useId, type ReactNode } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { colors } from '@/lib/theme/colors';

/** Exercises take these in turn. Neighbours in a stack differ in texture as well as in colour. */
const FILLS = [colors.accent, colors.lilac, colors.subtle, colors.foreground];

/** A shape filled with an exercise's colour and texture. */
export function SeriesShape({ exercise, d }: { exercise: ExerciseId; d: string }): ReactNode {
  const id = useId().replace(/\W/g, '');
  const index = EXERCISE_IDS.indexOf(exercise);
  const color = FILLS[index % FILLS.length];
  if (index % 2 === 0) return <Path d={d} fill={color} />;
  return (
    <>
      <Defs>
        <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
          <Rect width={6} height={6} fill={color} />
          <Path d="M-1,1l2,-2M0,6l6,-6M5,7l2,-2" stroke={colors.action} strokeWidth={1.2} />
        </Pattern>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}
