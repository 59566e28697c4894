import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import { formatClock, plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import { bucketsOf } from '@/lib/stats/buckets';
import { sessionsIn, shiftBy, spanAround, spanOfHistory, type Now } from '@/lib/stats/spans';
import { currentStreak, longestStreak } from '@/lib/stats/streaks';
import { FigureGrid, GridFigure } from './FigureGrid';
import { MonthGrid, SHADE_CLASSES } from './MonthGrid';
import { SessionLink } from './SessionLink';
import { Stepper } from './Stepper';

interface Props {
  sessions: readonly Session[];
  now: Now;
  /** The calendar turns to this day's month whenever it changes. */
  opensOn: Day;
}

export function CalendarCard({ sessions, now, opensOn }: Props) {
  const [turned, setTurned] = useState<{ from: Day; to: Day }>();
  const [chosen, setChosen] = useState<Day>();
  const [current, longest] = useMemo(
    () => [currentStreak(sessions, now.today), longestStreak(sessions)],
    [sessions, now],
  );
  const month = spanAround(turned?.from === opensOn ? turned.to : opensOn, 'month', now);
  const history = spanOfHistory(sessions, now.today);
  const days = bucketsOf(sessions, month, 'day', now);
  // A day is always open, so that the place where its sets appear is already in view.
  const trained = days.filter(({ sets }) => sets > 0);
  const open = trained.find(({ first }) => first === chosen) ?? trained.at(-1);

  return (
    <Card title="Consistency">
      <FigureGrid>
        <GridFigure label="Current streak" value={plural(current, 'day')} testID="current-streak" />
        <GridFigure label="Longest streak" value={plural(longest, 'day')} testID="longest-streak" />
      </FigureGrid>
      <View className="w-full max-w-md self-center">
        <Stepper
          title={formatDay(month.first, 'monthYear')}
          noun="calendar month"
          hasEarlier={month.first > history.first}
          hasLater={month.last < history.last}
          onStep={(step) => setTurned({ from: opensOn, to: shiftBy(month.first, step, 'month') })}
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
            <SessionLink
              key={session.id}
              session={session}
              detail={`${formatStartTime(session)} · lasted ${formatClock(session.activeSeconds)}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
