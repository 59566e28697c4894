import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { RepChart } from '@/components/charts/RepChart';
import { PartialReps } from '@/components/summary/PartialReps';
import { SetFigures } from '@/components/summary/SetFigures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import type { RepEvent, Session } from '@/lib/model/session';
import { colors } from '@/lib/theme/colors';
import { useHistory } from '@/stores/history';
import { CountDialog, DeleteDialog, NoteDialog } from './SessionDialogs';
import { useRecords } from './useRecords';

function RecordLine({ sessionId }: { sessionId: string }) {
  const record = useRecords().get(sessionId);
  if (!record) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Trophy size={20} color={colors.amber} />
      <Text className="flex-1 text-amber">
        {record.previous > 0
          ? `A record: the best until then was ${plural(record.previous, 'rep')}`
          : 'Your first record'}
      </Text>
    </View>
  );
}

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
  const [dialog, setDialog] = useState<'note' | 'count' | 'delete' | 'deleted'>();
  const onClose = () => setDialog(undefined);
  const { id, note } = session;
  const [reps, setReps] = useState<RepEvent[]>();
  useEffect(() => void useHistory.getState().readReps(id).then(setReps), [id]);

  // As an effect it cannot run once the screen has been left, when it would go back a second time.
  useEffect(() => {
    if (dialog === 'deleted') onDeleted();
  }, [dialog, onDeleted]);

  return (
    <Page>
      <Text className="font-semibold text-subtle">
        {formatDay(session.day, 'full')} · {formatStartTime(session)}
      </Text>
      <RecordLine sessionId={id} />
      <SetFigures session={session} reps={reps} />
      <Button label="Correct rep count" look="outline" onPress={() => setDialog('count')} />
      <PartialReps session={session} />
      {reps && <RepsCard session={session} reps={reps} />}
      <Card title="Note">
        {note === '' ? <Text kind="caption">No note yet.</Text> : <Text selectable>{note}</Text>}
        <Button label="Edit note" icon={Pencil} look="outline" onPress={() => setDialog('note')} />
      </Card>
      <Button
        label="Delete set"
        icon={Trash}
        look="caution"
        className="self-center"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'note' && <NoteDialog session={session} onClose={onClose} />}
      {dialog === 'count' && <CountDialog session={session} onClose={onClose} />}
      {dialog === 'delete' && (
        <DeleteDialog session={session} onClose={onClose} onDeleted={() => setDialog('deleted')} />
      )}
    </Page>
  );
}
