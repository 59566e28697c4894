import { View } from 'react-native';
import { dayName } from '@/components/calendar/day-name';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';
import { tally } from '@/lib/stats/tally';
import { useToday } from '@/stores/now';

/** A day's name and totals. `sessions` are the sets listed beneath it. */
export function DayHeading({ sessions }: { sessions: Session[] }) {
  const today = useToday();
  const [{ day }] = sessions;
  const { repsOf } = tally(sessions);
  const totals = Object.values(EXERCISES)
    .filter(({ id }) => repsOf[id] > 0)
    .map(({ id, name }) => `${name} ${formatNumber(repsOf[id])}`);

  return (
    <View className="pb-2 pt-4">
      <Text role="heading" aria-level={2} className="font-semibold">
        {dayName(day, today, 'full')}
      </Text>
      <Text kind="caption">{[...totals, plural(sessions.length, 'set')].join(' · ')}</Text>
    </View>
  );
}
