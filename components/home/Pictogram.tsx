import Svg, { Circle, Path } from 'react-native-svg';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { colors } from '@/lib/theme/colors';

const WIDTH = 120;
const HEIGHT = 84;

/** Side views. */
const POSES: Record<ExerciseId, { head: [number, number]; trunk: string; limbs: string }> = {
  pushup: { head: [104, 29], trunk: 'M86 38L54 52', limbs: 'M54 52L10 71V73M86 38L88 73H94' },
  squat: { head: [69, 10], trunk: 'M61 27L44 50', limbs: 'M44 51L72 52L60 74H69M61 27L94 29' },
};

export function Pictogram({ exercise, height }: { exercise: ExerciseId; height: number }) {
  const { head, trunk, limbs } = POSES[exercise];
  return (
    <Svg
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      fill="none"
      stroke={colors.foreground}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M4 82H116" stroke={colors.lilac} strokeOpacity={0.5} strokeWidth={2} />
      <Path d={limbs} strokeWidth={8} />
      <Path d={trunk} strokeWidth={12} />
      <Circle cx={head[0]} cy={head[1]} r={8.5} fill={colors.foreground} stroke="none" />
    </Svg>
  );
}
