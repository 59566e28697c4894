import { useMemo } from 'react';
import { recordsOf, type SetRecord } from '@/lib/stats/records';
import { useHistory } from '@/stores/history';

/** The records, by their set's id. There are none while part of the history cannot be read. */
export function useRecords(): Map<string, SetRecord> {
  const sessions = useHistory((state) => state.sessions);
  const whole = useHistory((state) => state.whole);
  return useMemo(
    () => new Map(whole ? recordsOf(sessions).map((record) => [record.session.id, record]) : []),
    [sessions, whole],
  );
}
