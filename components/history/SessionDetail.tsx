import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { RepChart } from '@/components/charts/RepChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatDay, formatTime } from '@/lib/locale/dates';
import { formatClock, formatNumber } from '@/lib/locale/numbers';
import { countOf, type RepEvent, type Session } from '@/lib/storage/records';
import { useHistory } from '@/stores/history';
import { CountDialog, DeleteDialog, NoteDialog } from './SessionDialogs';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="grow">
      <Text kind="figure" tabular>
        {value}
      </Text>
      <Text kind="caption">{label}</Text>
    </View>
  );
}

function RepsCard({ session: { id, exercise, reps: counted } }: { session: Session }) {
  const [reps, setReps] = useState<RepEvent[]>();
  useEffect(() => void useHistory.getState().readReps(id).then(setReps), [id]);
  if (!reps) return null;
  return (
    <Card title="Rep by rep">
      {reps.length === 0 && counted > 0 ? (
        <Text kind="caption">The timings of this set are not available.</Text>
      ) : (
        <RepChart reps={reps} exercise={exercise} />
      )}
    </Card>
  );
}

export function SessionDetail({ session, onDeleted }: { session: Session; onDeleted: () => void }) {
  const [dialog, setDialog] = useState<'note' | 'count' | 'delete'>();
  const onClose = () => setDialog(undefined);
  const { activeSeconds, manualAdjust, note } = session;
  const pace = activeSeconds > 0 ? (60 * countOf(session)) / activeSeconds : 0;

  return (
    <Page>
      <Card title={formatDay(session.day, 'full')}>
        <Text kind="caption" className="-mt-3">
          {formatTime(session.startedAt)}
        </Text>
        <View className="flex-row flex-wrap gap-4">
          <Figure label="Reps" value={formatNumber(countOf(session))} />
          <Figure label="Duration" value={formatClock(activeSeconds)} />
          <Figure label="Reps per minute" value={formatNumber(pace, 1)} />
        </View>
        {manualAdjust !== 0 && (
          <Text kind="caption">Corrected: the camera counted {formatNumber(session.reps)}.</Text>
        )}
        <Button label="Correct rep count" look="outline" onPress={() => setDialog('count')} />
      </Card>
      <RepsCard session={session} />
      <Card title="Note">
        {note === '' ? <Text kind="caption">No note yet.</Text> : <Text selectable>{note}</Text>}
        <Button label="Edit note" icon={Pencil} look="outline" onPress={() => setDialog('note')} />
      </Card>
      <Button
        label="Delete workout"
        icon={Trash}
        look="destructive"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'note' && <NoteDialog session={session} onClose={onClose} />}
      {dialog === 'count' && <CountDialog session={session} onClose={onClose} />}
      {dialog === 'delete' && (
        <DeleteDialog session={session} onClose={onClose} onDeleted={onDeleted} />
      )}
    </Page>
  );
}
