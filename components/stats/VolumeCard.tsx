import { View } from 'react-native';
import { RepBars } from '@/components/charts/RepBars';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { daysBetween } from '@/lib/calendar/days';
import { formatDay, formatDayRange } from '@/lib/locale/dates';
import { formatDuration, formatNumber, plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Period } from '@/lib/stats/periods';
import type { Report } from '@/lib/stats/report';
import type { Now, Span } from '@/lib/stats/spans';
import { Change } from './Change';
import { FigureGrid, GridFigure } from './FigureGrid';

const TOTALS = [
  { key: 'reps', label: 'Reps', format: formatNumber },
  { key: 'activeDays', label: 'Days trained', format: formatNumber },
  { key: 'sets', label: 'Sets', format: formatNumber },
] as const;

/** It means something only within one exercise. */
const AVERAGE_SET = {
  key: 'averageSet',
  label: 'Average set',
  format: (reps: number) => formatNumber(reps, Number.isInteger(reps) ? 0 : 1),
} as const;

/** Only the camera times a set, so periods are compared only when it timed them all. */
function ActiveTime({ totals, previous }: Pick<Report, 'totals' | 'previous'>) {
  const { activeSeconds, timedSets, sets } = totals;
  if (sets > 0 && timedSets === 0) return null;
  const comparable = previous && previous.timedSets === previous.sets;
  return (
    <GridFigure
      label="Active time"
      value={formatDuration(activeSeconds)}
      testID="period-activeSeconds"
    >
      {timedSets < sets ? (
        <Text kind="caption">in {plural(timedSets, 'timed set')}</Text>
      ) : (
        // The same reps done more slowly are no gain.
        comparable && (
          <Change from={previous.activeSeconds} to={activeSeconds} format={formatDuration} />
        )
      )}
    </GridFigure>
  );
}

function comparison(previous: Span, began: Day): string {
  const start = began > previous.first ? ` Your first set was on ${formatDay(began)}.` : '';
  return `Compared with ${formatDayRange(previous.first, previous.last)}.${start}`;
}

/** Against a period that was mostly over before the first set, any change is huge and says nothing. */
const isMostlyAfter = ({ first, last }: Span, began: Day) =>
  daysBetween(first, began) <= daysBetween(began, last);

interface Props {
  exercises: readonly ExerciseId[];
  period: Period;
  report: Report;
  /** The day of the first set ever. */
  began: Day;
  now: Now;
}

/** How much was done in the period, against the one before. */
export function VolumeCard({ exercises, period, report, began, now }: Props) {
  const { totals, buckets } = report;
  const before = period.previous && isMostlyAfter(period.previous, began) ? period.previous : null;
  const previous = before && report.previous?.sets ? report.previous : null;
  const trained = totals.sets > 0;
  const figures = exercises.length === 1 && trained ? [...TOTALS, AVERAGE_SET] : TOTALS;

  return (
    <Card title="Volume">
      <FigureGrid>
        {figures.map(({ key, label, format }) => (
          <GridFigure key={key} label={label} value={format(totals[key])} testID={`period-${key}`}>
            {previous && (
              <Change from={previous[key]} to={totals[key]} format={format} moreIsBetter />
            )}
          </GridFigure>
        ))}
        <ActiveTime totals={totals} previous={previous} />
      </FigureGrid>
      {before && previous && <Text kind="caption">{comparison(before, began)}</Text>}
      <View className="gap-3 border-t-hairline border-border pt-3">
        <RepBars {...{ buckets, exercises, now }} unit={period.unit} />
      </View>
    </Card>
  );
}
