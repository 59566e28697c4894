import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pills } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { shiftDay } from '@/lib/calendar/days';
import { EXERCISES } from '@/lib/exercises';
import { formatDay } from '@/lib/locale/dates';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { useHistory } from '@/stores/history';
import { SessionCard } from './SessionCard';

type Filter = ExerciseId | 'all';
/** A day's heading, or one of its sessions. */
type Row = Day | Session;

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...Object.values(EXERCISES).map(({ id, name }) => ({ value: id, label: name })),
];

function rowsOf(sessions: Session[], filter: Filter): Row[] {
  const rows: Row[] = [];
  let day: Day | undefined;
  for (const session of sessions) {
    if (filter !== 'all' && session.exercise !== filter) continue;
    if (session.day !== day) rows.push((day = session.day));
    rows.push(session);
  }
  return rows;
}

function DayHeading({ day }: { day: Day }) {
  const today = useHistory((state) => state.today);
  const named = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' };
  return (
    <Text role="heading" aria-level={2} className="pb-2 pt-4 font-semibold text-subtle">
      {named[day] ?? formatDay(day, 'full')}
    </Text>
  );
}

const renderRow = ({ item }: { item: Row }) =>
  typeof item === 'string' ? (
    <DayHeading day={item} />
  ) : (
    <View className="pb-2">
      <SessionCard session={item} />
    </View>
  );
const rowKey = (row: Row) => (typeof row === 'string' ? row : row.id);
const rowType = (row: Row) => typeof row;

export function HistoryList() {
  const sessions = useHistory((state) => state.sessions);
  const [filter, setFilter] = useState<Filter>('all');
  const rows = useMemo(() => rowsOf(sessions, filter), [sessions, filter]);
  const emptyMessage =
    filter === 'all' || sessions.length === 0
      ? 'No workouts yet — start one from Home.'
      : `No ${EXERCISES[filter].name.toLowerCase()} yet — start a set from Home.`;

  return (
    <List
      testID="history-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={rowKey}
      getItemType={rowType}
      ListHeaderComponent={
        <Pills label="Exercise" options={FILTERS} value={filter} onChange={setFilter} />
      }
      ListEmptyComponent={<Notice message={emptyMessage} />}
    />
  );
}
