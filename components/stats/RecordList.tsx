import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { SetRecord } from '@/lib/stats/records';
import { SessionLink } from './SessionLink';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_TAP = 20;

export function RecordList({ records }: { records: SetRecord[] }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {records.length === 0 ? (
        <Text kind="caption">None in this period. Beat your best set to add one.</Text>
      ) : (
        <View className="-mb-2">
          {records.slice(0, shown).map(({ session, previous }) => (
            <SessionLink
              key={session.id}
              session={session}
              icon={Trophy}
              detail={`${formatDay(session.day)} · ${previous > 0 ? `previous ${formatNumber(previous)}` : 'first set'}`}
            />
          ))}
        </View>
      )}
      {records.length > shown && (
        <Button
          look="outline"
          label={`Earlier records (${formatNumber(records.length - shown)})`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
