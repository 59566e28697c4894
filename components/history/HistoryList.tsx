import { useMemo, useState } from 'react';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pills } from '@/components/ui/Pills';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { useHistory } from '@/stores/history';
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

export function HistoryList() {
  const sessions = useHistory((state) => state.sessions);
  const records = useRecords();
  const [filter, setFilter] = useState<Filter>('all');
  const rows = useMemo(() => rowsOf(sessions, filter), [sessions, filter]);
  const emptyMessage =
    filter === 'all' || sessions.length === 0
      ? 'No workouts yet — start one from Home.'
      : `No ${EXERCISES[filter].name.toLowerCase()} yet — start a set from Home.`;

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
        <Pills label="Exercise" options={FILTERS} value={filter} onChange={setFilter} />
      }
      ListEmptyComponent={<Notice message={emptyMessage} />}
    />
  );
}
