import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { Today } from '@/lib/stats/today';
import { colors } from '@/lib/theme/colors';
import { ChallengeRing } from './ChallengeRing';
import { WeekStrip } from './WeekStrip';

/** The font size at which one digit would fill the space beside the ring on a small phone. */
const COUNT_ROOM = 250;

interface Props {
  day: Day;
  figures: Today;
  challengeFraction: number;
  /** There is height to spare. */
  roomy: boolean;
  /** The screen is on its side, with no height for the week's days. */
  low: boolean;
}

function streakNote({ streak, totals }: Today): string {
  if (totals.sets > 0) return `${plural(totals.sets, 'set')} today`;
  return streak > 0 ? 'Train today to keep it' : 'One set begins it';
}

export function TodayCard({ day, figures, challengeFraction, roomy, low }: Props) {
  const { totals, streak, week } = figures;
  const count = formatNumber(totals.reps);
  const countSize = Math.min(roomy ? 80 : 60, COUNT_ROOM / count.length);
  const flame = totals.sets > 0 ? colors.amber : colors.subtle;
  return (
    <Card className={classes(roomy && 'gap-4', low ? 'flex-1 gap-2 py-3' : 'grow')}>
      <View className="grow flex-row items-center gap-2">
        <View accessible className="flex-1">
          <Text className="font-medium text-subtle">Reps today</Text>
          <Text
            testID="today-reps"
            maxFontSizeMultiplier={1}
            className="font-bold"
            style={{ fontSize: countSize, lineHeight: 1.15 * countSize }}
          >
            {count}
          </Text>
        </View>
        <ChallengeRing fraction={challengeFraction} size={roomy ? 140 : 116} />
      </View>
      <View className="border-t-hairline border-border" />
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-1.5">
          <Flame size={20} color={flame} fill={totals.sets > 0 ? flame : 'none'} />
          <Text testID="streak" className="shrink font-semibold">
            {formatNumber(streak)}-day streak
          </Text>
        </View>
        <Text kind="caption">{streakNote(figures)}</Text>
      </View>
      {!low && <WeekStrip week={week} today={day} />}
    </Card>
  );
}
