import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Pills } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatDay, formatDayRange } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import type { Overview } from '@/lib/stats/overview';
import { PERIOD_SIZES, periodOf, type Period, type PeriodKind } from '@/lib/stats/periods';
import { recordsOf } from '@/lib/stats/records';
import { reportOf } from '@/lib/stats/report';
import { overlaps, type Now, type Span } from '@/lib/stats/spans';
import { CalendarCard } from './CalendarCard';
import { FormCard } from './FormCard';
import { RecordsCard } from './RecordsCard';
import { Stepper } from './Stepper';
import { StrengthCard } from './StrengthCard';
import { VolumeCard } from './VolumeCard';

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

function namesOf({ kind, first, last }: Period, stepsBack: number, history: Span) {
  if (kind === 'all') return { title: 'All time', caption: `Since ${formatDay(history.first)}` };
  const size = plural(PERIOD_SIZES[kind].length, PERIOD_SIZES[kind].unit);
  const dates = formatDayRange(first, last);
  return stepsBack === 0
    ? { title: `Last ${size}`, caption: dates }
    : { title: dates, caption: size };
}

interface Props {
  sessions: Session[];
  overview: Overview;
  now: Now;
}

/** The part of Stats that follows the chosen period and exercise. */
export function PeriodStats({ sessions: all, overview: { history, lines }, now }: Props) {
  const [{ kind, stepsBack }, choose] = useState({ kind: 'month' as PeriodKind, stepsBack: 0 });
  const [exercise, setExercise] = useState<ExerciseId | null>(null);

  const sessions = useMemo(
    () => (exercise ? all.filter((session) => session.exercise === exercise) : all),
    [all, exercise],
  );
  const records = useMemo(() => recordsOf(sessions), [sessions]);
  const period = useMemo(
    () => periodOf(kind, stepsBack, history, now),
    [kind, stepsBack, history, now],
  );
  const report = useMemo(
    () => reportOf(sessions, records, period, now),
    [sessions, records, period, now],
  );
  // Deleting sets can leave the chosen period outside the history.
  if (!overlaps(period, history)) choose({ kind, stepsBack: 0 });
  const exercises = exercise ? [exercise] : EXERCISE_IDS;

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
          {...namesOf(period, stepsBack, history)}
          noun="period"
          hasEarlier={period.first > history.first}
          hasLater={period.last < history.last}
          onStep={(step) => choose({ kind, stepsBack: stepsBack - step })}
        />
      </View>
      <StrengthCard {...{ exercises, lines, period }} records={report.records} />
      <VolumeCard {...{ exercises, period, report, now }} began={history.first} />
      {report.totals.sets > 0 ? (
        <>
          <FormCard exercises={exercises} report={report} />
          <RecordsCard records={report.records} />
        </>
      ) : (
        <Text className="p-2 text-center text-subtle">
          {all.length > 0
            ? 'No sets in this period. Choose another, or start one from Home.'
            : 'Start a set from Home. Your strength, form and records will show here.'}
        </Text>
      )}
      <CalendarCard
        // A new period, or a history with new ends, turns it back to the period's end.
        key={`${period.first} ${period.last} ${history.first} ${history.last}`}
        {...{ sessions, exercise, history, now }}
        opensOn={period.last < history.last ? period.last : history.last}
      />
    </>
  );
}
