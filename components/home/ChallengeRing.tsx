import { router } from 'expo-router';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/locale/numbers';
import { colors } from '@/lib/theme/colors';

const STROKE = 10;

export function ChallengeRing({ fraction, size }: { fraction: number; size: number }) {
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - STROKE / 2, strokeWidth: STROKE };
  const length = 2 * Math.PI * circle.r;
  const done = fraction >= 1;
  // 100% is kept for a week that is really complete.
  const percent = formatPercent(done ? 1 : Math.min(fraction, 0.99));

  return (
    <Tappable
      role="button"
      aria-label={`Weekly challenges, ${percent} done`}
      onPress={() => router.navigate('/challenges')}
      className="active:opacity-70"
    >
      <Svg width={size} height={size} fill="none">
        <Circle {...circle} stroke={colors.muted} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={done ? colors.success : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[fraction * length, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text kind="figure" testID="challenge-percent" maxFontSizeMultiplier={1.15}>
          {percent}
        </Text>
        <Text maxFontSizeMultiplier={1} className="text-center text-xs text-subtle">
          {'weekly\nchallenges'}
        </Text>
      </View>
    </Tappable>
  );
}
