import Svg, { Circle, Path } from 'react-native-svg';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { colors } from '@/lib/theme/colors';

const WIDTH = 120;
const HEIGHT = 84;

export function Pictogram({ exercise, height }: { exercise: ExerciseId; height: number }) {
  const { head, trunk, limbs } = EXERCISES[exercise].drawings.pictogram;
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
