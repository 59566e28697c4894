import { Card } from '@/components/ui/Card';
import { formatNumber } from '@/lib/locale/numbers';
import type { Overview } from '@/lib/stats/overview';
import { FigureGrid, GridFigure } from './FigureGrid';
import { StreakFigures } from './StreakFigures';

export function ActivityCard({ overview }: { overview: Overview }) {
  const { allTime, thisMonth, streaks } = overview;
  return (
    <Card>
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
        <StreakFigures streaks={streaks} />
      </FigureGrid>
    </Card>
  );
}
