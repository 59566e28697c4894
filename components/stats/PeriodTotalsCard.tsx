import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDayRange } from '@/lib/locale/dates';
import { formatDuration, formatNumber } from '@/lib/locale/numbers';
import type { Period } from '@/lib/stats/periods';
import type { Report } from '@/lib/stats/report';
import { trendSentence } from '@/lib/stats/trend';
import { Change } from './Change';
import { FigureGrid, GridFigure } from './FigureGrid';

const FIGURES = [
  { key: 'reps', label: 'Reps', format: formatNumber },
  { key: 'sets', label: 'Sets', format: formatNumber },
  { key: 'activeSeconds', label: 'Active time', format: formatDuration },
  {
    key: 'averageSet',
    label: 'Average set',
    format: (reps: number) => formatNumber(reps, Number.isInteger(reps) ? 0 : 1),
  },
] as const;

export function PeriodTotalsCard({ period, report }: { period: Period; report: Report }) {
  const { totals, previous } = report;
  const compared = previous !== null && previous.sets > 0;
  const sentence = trendSentence(report.trends);

  return (
    <Card>
      {sentence !== null && (
        <View className="rounded-lg bg-accent/15 p-3">
          <Text className="font-medium">{sentence}</Text>
        </View>
      )}
      <FigureGrid>
        {FIGURES.map(({ key, label, format }) => (
          <GridFigure key={key} label={label} value={format(totals[key])} testID={`period-${key}`}>
            {compared && (totals.sets > 0 || key !== 'averageSet') && (
              <Change from={previous[key]} to={totals[key]} format={format} />
            )}
          </GridFigure>
        ))}
      </FigureGrid>
      {period.previous && (compared || totals.sets > 0) && (
        <Text kind="caption">
          {compared ? 'Compared with ' : 'No sets to compare with in '}
          {formatDayRange(period.previous.first, period.previous.last)}
        </Text>
      )}
    </Card>
  );
}
