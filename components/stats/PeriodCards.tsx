import { useMemo } from 'react';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/locale/numbers';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import type { SetRecord } from '@/lib/stats/records';
import { reportOf } from '@/lib/stats/report';
import type { Now, Span } from '@/lib/stats/spans';
import { Calendar } from './Calendar';
import { FoldedCard } from './FoldedCard';
import { FormReport } from './FormReport';
import { RecordList } from './RecordList';
import type { Selection } from './useSelection';
import { VolumeCard } from './VolumeCard';

interface Props {
  sessions: Session[];
  records: SetRecord[];
  history: Span;
  selection: Selection;
  now: Now;
}

/** The lower part of Stats, which follows the chosen period and exercise. */
export function PeriodCards({ sessions: all, records, history, selection, now }: Props) {
  const { period, exercise, exercises, variations } = selection;
  const sessions = useMemo(
    () => (exercise ? all.filter((session) => session.exercise === exercise) : all),
    [all, exercise],
  );
  const report = useMemo(() => {
    const own = records.filter(({ session }) => !exercise || session.exercise === exercise);
    return reportOf(sessions, own, period, now);
  }, [sessions, records, exercise, period, now]);

  return (
    <>
      <VolumeCard
        {...{ period, report, now }}
        exercises={exercises.length > 0 ? exercises : EXERCISE_IDS}
        began={history.first}
      />
      {all.length === 0 ? (
        <Text className="p-2 text-center text-subtle">
          Start a set from Home. Your strength, form and records will show here.
        </Text>
      ) : (
        <>
          <FoldedCard
            title="Records"
            hint={`${formatNumber(report.records.length)} in this period`}
          >
            <RecordList records={report.records} />
          </FoldedCard>
          <FoldedCard title="Form" hint="Misses, depth and tempo">
            <FormReport {...{ exercises, variations, report }} />
          </FoldedCard>
          <FoldedCard title="Calendar" hint="Each day’s sets">
            <Calendar
              // A new period, or a history with new ends, turns it back to the period's end.
              key={`${period.first} ${period.last} ${history.first} ${history.last}`}
              {...{ sessions, exercise, history, now }}
              opensOn={period.last}
            />
          </FoldedCard>
        </>
      )}
    </>
  );
}
