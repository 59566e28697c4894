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
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import type { RepEvent, Session } from '@/lib/model/session';
import { VARIATION_NAMES, VARIATIONS_OF } from '@/lib/model/variation';
import { colors } from '@/lib/theme/colors';
import { useHistory } from '@/stores/history';
import {
  CountDialog,
  DateDialog,
  DeleteDialog,
  NoteDialog,
  VariationDialog,
} from './SessionDialogs';
import { timeAndSource } from './time-and-source';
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
  const [dialog, setDialog] = useState<
    'note' | 'count' | 'date' | 'variation' | 'delete' | 'deleted'
  >();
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
        {[formatDay(session.day, 'full'), ...timeAndSource(session)].join(' · ')}
      </Text>
      <RecordLine sessionId={id} />
      <SetFigures session={session} reps={reps} />
      <Card className="gap-0 py-0">
        <LinkRow first label="Correct rep count" onPress={() => setDialog('count')} />
        {VARIATIONS_OF[session.exercise].length > 1 && (
          <LinkRow
            label="Change variation"
            value={VARIATION_NAMES[session.variation]}
            onPress={() => setDialog('variation')}
          />
        )}
        <LinkRow label="Change date" onPress={() => setDialog('date')} />
      </Card>
      <PartialReps session={session} />
      {reps && session.source === 'camera' && <RepsCard session={session} reps={reps} />}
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
      {dialog === 'date' && <DateDialog session={session} onClose={onClose} />}
      {dialog === 'variation' && <VariationDialog session={session} onClose={onClose} />}
      {dialog === 'delete' && (
        <DeleteDialog session={session} onClose={onClose} onDeleted={() => setDialog('deleted')} />
      )}
    </Page>
  );
}
