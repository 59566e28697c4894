import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { RepChart } from '@/components/charts/RepChart';
import { SetFigures } from '@/components/summary/SetFigures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import type { RepEvent, Session } from '@/lib/model/session';
import { useHistory } from '@/stores/history';
import { CountDialog, DeleteDialog, NoteDialog } from './SessionDialogs';

function RepsCard({ session, reps }: { session: Session; reps: RepEvent[] }) {
  const { exercise, reps: counted } = session;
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
  const { id, note } = session;
  const [reps, setReps] = useState<RepEvent[]>();
  useEffect(() => void useHistory.getState().readReps(id).then(setReps), [id]);

  function leave() {
    onClose();
    onDeleted();
  }

  return (
    <Page>
      <Text className="font-semibold text-subtle">
        {formatDay(session.day, 'full')} · {formatStartTime(session)}
      </Text>
      <SetFigures session={session} reps={reps} />
      <Button label="Correct rep count" look="outline" onPress={() => setDialog('count')} />
      {reps && <RepsCard session={session} reps={reps} />}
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
        <DeleteDialog session={session} onClose={onClose} onDeleted={leave} />
      )}
    </Page>
  );
}
