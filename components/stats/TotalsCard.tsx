import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EXERCISE_IDS, EXERCISES } from '@/lib/counting/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import { RECENT_WEEKS, type Overview } from '@/lib/stats/overview';
import { colors } from '@/lib/theme/colors';
import { Change } from './Change';
import { Figure, FigureGrid } from './Figure';

/** Total reps and the best set of each exercise, where its strength is heading, and active days. */
export function TotalsCard({ overview: { allTime, thisMonth, trends } }: { overview: Overview }) {
  return (
    <Card>
      <FigureGrid>
        {EXERCISE_IDS.map((id) => (
          <Figure
            key={id}
            label={`Total ${EXERCISES[id].name.toLowerCase()}`}
            value={formatNumber(allTime.repsOf[id])}
            testID={`total-${id}`}
          >
            <View className="mt-1 flex-row items-center gap-1">
              <Trophy size={16} color={allTime.bestOf[id] > 0 ? colors.amber : colors.subtle} />
              <Text kind="caption">Best set</Text>
              <Text testID={`best-${id}`} className="font-semibold">
                {formatNumber(allTime.bestOf[id])}
              </Text>
            </View>
            {trends[id] && (
              <Change
                {...trends[id]}
                against={`${trends[id].direction === 'steady' ? 'Steady for' : 'in'} ${RECENT_WEEKS} weeks`}
              />
            )}
          </Figure>
        ))}
      </FigureGrid>
      <View className="border-t-hairline border-border" />
      <FigureGrid>
        <Figure label="Active days" value={formatNumber(allTime.activeDays)} testID="active-days" />
        <Figure
          label="Active this month"
          value={formatNumber(thisMonth.activeDays)}
          testID="active-days-month"
        />
      </FigureGrid>
    </Card>
  );
}
