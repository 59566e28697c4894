import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pills } from '@/components/ui/Pills';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { useHistory } from '@/stores/history';
import { AddSetButton } from './AddSetButton';
import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import { useRecords } from './useRecords';

type Filter = ExerciseId | 'all';
/** One of a day's sets or, without `session`, the day's heading. */
interface Row {
  ofDay: Session[];
  session?: Session;
}

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...Object.values(EXERCISES).map(({ id, name }) => ({ value: id, label: name })),
];

function rowsOf(sessions: Session[], filter: Filter): Row[] {
  const rows: Row[] = [];
  let ofDay: Session[] = [];
  for (const session of sessions) {
    if (filter !== 'all' && session.exercise !== filter) continue;
    if (session.day !== ofDay[0]?.day) rows.push({ ofDay: (ofDay = []) });
    ofDay.push(session);
    rows.push({ ofDay, session });
  }
  return rows;
}

const rowKey = ({ ofDay, session }: Row) => session?.id ?? ofDay[0].day;
const rowType = ({ session }: Row) => (session ? 'set' : 'heading');

function NoSets({ filter }: { filter: Filter }) {
  const { sessions, whole } = useHistory();
  if (!whole) return <Notice message="Your sets appear here once they can be read." />;
  if (filter !== 'all' && sessions.length > 0) {
    const name = EXERCISES[filter].name.toLowerCase();
    return <Notice message={`No ${name} yet — start a set from Home.`} />;
  }
  return (
    <Notice message="No workouts yet — start one from Home.">
      <Button label="Import" look="outline" onPress={() => router.push('/import')} />
    </Notice>
  );
}

export function HistoryList() {
  const sessions = useHistory((state) => state.sessions);
  const records = useRecords();
  const [filter, setFilter] = useState<Filter>('all');
  const rows = useMemo(() => rowsOf(sessions, filter), [sessions, filter]);

  const renderRow = ({ item: { ofDay, session } }: { item: Row }) =>
    session ? (
      <SessionRow
        session={session}
        record={records.has(session.id)}
        first={session === ofDay[0]}
        last={session === ofDay[ofDay.length - 1]}
      />
    ) : (
      <DayHeading sessions={ofDay} />
    );

  return (
    <List
      testID="history-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={rowKey}
      getItemType={rowType}
      ListHeaderComponent={
        <View className="flex-row flex-wrap gap-3">
          <View className="max-w-full grow justify-center">
            <Pills label="Exercise" options={FILTERS} value={filter} onChange={setFilter} />
          </View>
          <AddSetButton className="grow" exercise={filter === 'all' ? undefined : filter} />
        </View>
      }
      ListEmptyComponent={<NoSets filter={filter} />}
    />
  );
}
