import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import { formatClock } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { bucketsOf } from '@/lib/stats/buckets';
import { sessionsIn, shiftBy, spanAround, type Now, type Span } from '@/lib/stats/spans';
import { streaksOf } from '@/lib/stats/streaks';
import { FigureGrid } from './FigureGrid';
import { MonthGrid, SHADE_CLASSES } from './MonthGrid';
import { SessionLink } from './SessionLink';
import { Stepper } from './Stepper';
import { StreakFigures } from './StreakFigures';

/** A set without the camera has no duration, and may have no time of day. */
const timesOf = (session: Session) =>
  [
    session.hasTimeOfDay && formatStartTime(session),
    session.activeSeconds !== null && `lasted ${formatClock(session.activeSeconds)}`,
  ]
    .filter(Boolean)
    .join(' · ');

interface Props {
  sessions: readonly Session[];
  /** The one that `sessions` are limited to. */
  exercise: ExerciseId | null;
  history: Span;
  now: Now;
  opensOn: Day;
}

export function Calendar({ sessions, exercise, history, now, opensOn }: Props) {
  const [turnedTo, turn] = useState(opensOn);
  const [chosen, setChosen] = useState<Day>();
  const streaks = useMemo(() => exercise && streaksOf(sessions, now), [exercise, sessions, now]);
  const month = spanAround(turnedTo, 'month', now);
  const days = bucketsOf(sessions, month, 'day', now);
  // A day is always open, so that the place where its sets appear is already in view.
  const trained = days.filter(({ sets }) => sets > 0);
  const open = trained.find(({ first }) => first === chosen) ?? trained.at(-1);

  return (
    <>
      {exercise && streaks && (
        <FigureGrid>
          <StreakFigures streaks={streaks} of={EXERCISES[exercise].name} />
        </FigureGrid>
      )}
      <View className="w-full max-w-md self-center">
        <Stepper
          title={formatDay(month.first, 'monthYear')}
          noun="calendar month"
          hasEarlier={month.first > history.first}
          hasLater={month.last < history.last}
          onStep={(step) => turn(shiftBy(month.first, step, 'month'))}
        />
        <MonthGrid days={days} now={now} chosen={open?.first} onChoose={setChosen} />
      </View>
      <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-1.5">
        <Text kind="caption">Fewer reps</Text>
        {SHADE_CLASSES.slice(1).map((shade) => (
          <View key={shade} className={classes('h-3.5 w-3.5 rounded-full', shade)} />
        ))}
        <Text kind="caption">More</Text>
      </View>
      {open && (
        <View className="-mb-2">
          <Text role="heading" aria-level={3} className="pb-2 font-semibold">
            {formatDay(open.first, 'full')}
          </Text>
          {sessionsIn(sessions, open).map((session) => (
            <SessionLink key={session.id} session={session} detail={timesOf(session)} />
          ))}
        </View>
      )}
    </>
  );
}
