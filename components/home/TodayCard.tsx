import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { Today } from '@/lib/stats/today';
import { ChallengeRing } from './ChallengeRing';
import { StreakRow } from './StreakRow';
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

export function TodayCard({ day, figures, challengeFraction, roomy, low }: Props) {
  const { totals, week } = figures;
  const count = formatNumber(totals.reps);
  const countSize = Math.min(roomy ? 80 : 60, COUNT_ROOM / count.length);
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
      <StreakRow figures={figures} />
      {!low && <WeekStrip week={week} today={day} />}
    </Card>
  );
}
