import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { RECENT_WEEKS, type Overview } from '@/lib/stats/overview';
import type { Trend } from '@/lib/stats/trend';
import { colors } from '@/lib/theme/colors';
import { DIRECTIONS } from './Change';
import { FigureGrid, GridFigure } from './FigureGrid';

const VERDICTS = { up: 'Getting stronger', down: 'Smaller sets', steady: 'Holding steady' };

function Verdict({ trend }: { trend: Trend | null }) {
  if (!trend)
    return (
      <Text kind="caption" className="mt-2">
        No clear trend yet
      </Text>
    );
  const { direction, from, to } = trend;
  const { Icon, color } = DIRECTIONS[direction];
  const change =
    direction === 'steady'
      ? `About ${formatNumber(to)} for`
      : `${formatNumber(from)} to ${formatNumber(to)} in`;
  return (
    <View className="mt-2">
      <View className="flex-row items-center gap-1.5">
        <Icon size={16} color={color} />
        <Text className="shrink text-sm font-semibold" style={{ color }}>
          {VERDICTS[direction]}
        </Text>
      </View>
      <Text kind="caption">
        {change} {RECENT_WEEKS} weeks
      </Text>
    </View>
  );
}

/** Total reps and the best set of each exercise, where its strength is heading, and active days. */
export function TotalsCard({ overview: { allTime, thisMonth, trends } }: { overview: Overview }) {
  return (
    <Card>
      <FigureGrid>
        {EXERCISE_IDS.map((id) => (
          <GridFigure
            key={id}
            label={`Total ${EXERCISES[id].name.toLowerCase()}`}
            value={formatNumber(allTime.repsOf[id])}
            testID={`total-${id}`}
          >
            <View className="mt-1 flex-row flex-wrap items-center gap-x-1.5">
              <Trophy size={16} color={allTime.bestOf[id] > 0 ? colors.amber : colors.subtle} />
              <Text kind="caption">Best set</Text>
              <Text testID={`best-${id}`} className="font-semibold">
                {formatNumber(allTime.bestOf[id])}
              </Text>
            </View>
            {allTime.repsOf[id] > 0 && <Verdict trend={trends[id]} />}
          </GridFigure>
        ))}
      </FigureGrid>
      <View className="border-t-hairline border-border" />
      <FigureGrid>
        <GridFigure
          label="Active days"
          value={formatNumber(allTime.activeDays)}
          testID="active-days"
        />
        <GridFigure
          label="Active this month"
          value={formatNumber(thisMonth.activeDays)}
          testID="active-days-month"
        />
      </FigureGrid>
    </Card>
  );
}
