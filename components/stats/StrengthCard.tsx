import { StrengthChart, StrengthLegend } from '@/components/charts/StrengthChart';
import { daysIn } from '@/components/charts/StrengthMarks';
import { Card } from '@/components/ui/Card';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { dayNumberOf } from '@/lib/stats/day-number';
import type { Overview } from '@/lib/stats/overview';
import type { SetRecord } from '@/lib/stats/records';
import type { Span } from '@/lib/stats/spans';

interface Props {
  exercises: readonly ExerciseId[];
  lines: Overview['lines'];
  period: Span;
  records: SetRecord[];
}

/** A chart for each exercise that was trained in the period. They share no axis. */
export function StrengthCard({ exercises, lines, period, records }: Props) {
  const [first, last] = [period.first, period.last].map(dayNumberOf);
  const trained = exercises.filter((id) => daysIn(lines[id].bests, first, last).length > 0);
  if (trained.length === 0) return null;
  return (
    <Card title="Strength">
      {trained.map((id) => (
        <StrengthChart
          key={id}
          name={EXERCISES[id].name}
          line={lines[id]}
          span={period}
          records={records.filter(({ session }) => session.exercise === id)}
        />
      ))}
      <StrengthLegend />
    </Card>
  );
}
