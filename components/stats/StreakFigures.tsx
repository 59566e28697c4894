import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import type { Streaks } from '@/lib/stats/streaks';
import { GridFigure } from './FigureGrid';

const STREAKS = [
  { unit: 'week', label: 'Week streak', id: 'week-streak' },
  { unit: 'day', label: 'Day streak', id: 'streak' },
] as const;

/** The week and day streaks, for a `FigureGrid`. `of` names an exercise that they are limited to. */
export function StreakFigures({ streaks, of }: { streaks: Streaks; of?: string }) {
  const prefix = of === undefined ? '' : 'exercise-';
  return STREAKS.map(({ unit, label, id }) => (
    <GridFigure
      key={unit}
      label={of === undefined ? label : `${label}, ${of.toLowerCase()}`}
      value={plural(streaks[unit].current, unit)}
      testID={`${prefix}current-${id}`}
    >
      <Text kind="caption">
        Longest{' '}
        <Text kind="caption" testID={`${prefix}longest-${id}`}>
          {plural(streaks[unit].longest, unit)}
        </Text>
      </Text>
    </GridFigure>
  ));
}
