import { useId, type ReactNode } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { colors } from '@/lib/theme/colors';
import { circlePath, squarePath } from './shapes';

interface SeriesLook {
  color: string;
  striped: boolean;
  dashes?: string;
  marker: typeof circlePath;
}

/** Each exercise differs in texture and shape as well as in colour. */
export const SERIES: Record<ExerciseId, SeriesLook> = {
  pushup: { color: colors.accent, striped: false, marker: circlePath },
  squat: { color: colors.lilac, striped: true, dashes: '5 4', marker: squarePath },
};

/** A shape filled with an exercise's colour and texture. */
export function SeriesShape({ exercise, d }: { exercise: ExerciseId; d: string }): ReactNode {
  const id = useId().replace(/\W/g, '');
  const { color, striped } = SERIES[exercise];
  if (!striped) return <Path d={d} fill={color} />;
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
