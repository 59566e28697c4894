import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { BestSetLines } from '@/components/charts/BestSetLines';
import { spanName } from '@/components/charts/bucket-text';
import { RepBars } from '@/components/charts/RepBars';
import { Card } from '@/components/ui/Card';
import { Pills } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatDay } from '@/lib/locale/dates';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { periodOf, type PeriodKind } from '@/lib/stats/periods';
import { recordsOf } from '@/lib/stats/records';
import { reportOf } from '@/lib/stats/report';
import { spanOfHistory, type Now } from '@/lib/stats/spans';
import { CalendarCard } from './CalendarCard';
import { FormCard } from './FormCard';
import { PeriodTotalsCard } from './PeriodTotalsCard';
import { RecordsCard } from './RecordsCard';
import { Stepper } from './Stepper';

const KINDS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

const FILTERS = [
  { value: null, label: 'All exercises' },
  ...EXERCISE_IDS.map((id) => ({ value: id, label: EXERCISES[id].name })),
];

/** The part of Stats that follows the chosen period and exercise. */
export function PeriodStats({ sessions: all, now }: { sessions: Session[]; now: Now }) {
  const [{ kind, stepsBack }, choose] = useState({ kind: 'month' as PeriodKind, stepsBack: 0 });
  const [exercise, setExercise] = useState<ExerciseId | null>(null);

  const sessions = useMemo(
    () => (exercise ? all.filter((session) => session.exercise === exercise) : all),
    [all, exercise],
  );
  const records = useMemo(() => recordsOf(sessions), [sessions]);
  const history = useMemo(() => spanOfHistory(all, now.today), [all, now]);
  const period = useMemo(
    () => periodOf(kind, stepsBack, history, now),
    [kind, stepsBack, history, now],
  );
  const report = useMemo(
    () => reportOf(sessions, records, period, now),
    [sessions, records, period, now],
  );
  const chart = {
    buckets: report.buckets,
    unit: period.unit,
    exercises: exercise ? [exercise] : EXERCISE_IDS,
  };

  return (
    <>
      <View className="-mb-2 mt-2 gap-2">
        <Pills
          joined
          label="Period"
          options={KINDS}
          value={kind}
          onChange={(chosen) => choose({ kind: chosen, stepsBack: 0 })}
        />
        <Pills label="Exercise" options={FILTERS} value={exercise} onChange={setExercise} />
        <Stepper
          title={kind === 'all' ? `Since ${formatDay(history.first)}` : spanName(period, kind)}
          noun="period"
          hasEarlier={period.first > history.first}
          hasLater={stepsBack > 0}
          onStep={(step) => choose({ kind, stepsBack: stepsBack - step })}
        />
      </View>
      <PeriodTotalsCard period={period} report={report} />
      {report.totals.sets > 0 ? (
        <>
          <Card title={`Best set by ${period.unit}`}>
            <BestSetLines {...chart} records={report.records} />
          </Card>
          <Card title={`Reps by ${period.unit}`}>
            <RepBars {...chart} />
          </Card>
          <RecordsCard records={report.records} />
          <FormCard sets={report.formSets} />
        </>
      ) : (
        <Text className="p-2 text-center text-subtle">
          {all.length > 0
            ? 'No sets in this period. Choose another, or start one from Home.'
            : 'Start a set from Home. Your trend, records and form will show here.'}
        </Text>
      )}
      <CalendarCard
        sessions={sessions}
        now={now}
        opensOn={period.last < now.today ? period.last : now.today}
      />
    </>
  );
}
