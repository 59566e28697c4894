import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { EXERCISES } from '@/lib/counting/exercises';
import { formatDay, formatTime } from '@/lib/locale/dates';
import { formatClock, plural } from '@/lib/locale/numbers';
import { countOf, type Workout } from '@/lib/storage/records';
import { useHistory } from '@/stores/history';

interface Props {
  draft: Workout;
  /** The draft stays stored, and is offered again at the next launch. */
  onPutOff: () => void;
}

export function DraftOffer({ draft, onPutOff }: Props) {
  const { save, clearDraft } = useHistory.getState();
  const { attempt, busy, failed } = useAttempt();
  const [discarding, setDiscarding] = useState(false);
  const { session } = draft;

  return (
    <Dialog
      title={discarding ? 'Discard this workout?' : 'Save your unfinished workout?'}
      message={discarding ? 'This cannot be undone.' : 'It was interrupted before it was saved.'}
      onDismiss={discarding ? () => setDiscarding(false) : onPutOff}
    >
      <Text className="font-semibold">
        {EXERCISES[session.exercise].name}: {plural(countOf(session), 'rep')} in{' '}
        {formatClock(session.activeSeconds)}
      </Text>
      <Text kind="caption" className="-mt-2 mb-1">
        {formatDay(session.day)}, {formatTime(session.startedAt)}
      </Text>
      {discarding ? (
        <>
          {/* Keep comes where Discard was, so that a double tap destroys nothing. */}
          <Button label="Discard" look="destructive" onPress={() => clearDraft(session.id)} />
          <Button label="Keep" look="outline" onPress={() => setDiscarding(false)} />
        </>
      ) : (
        <>
          {failed && <ErrorText>It could not be saved. Free some storage and retry.</ErrorText>}
          <Button
            label={failed ? 'Retry' : 'Save'}
            disabled={busy}
            onPress={() => attempt(() => save(draft))}
          />
          <Button label="Discard" look="outline" onPress={() => setDiscarding(true)} />
          {failed && <Button label="Ask me next time" look="ghost" onPress={onPutOff} />}
        </>
      )}
    </Dialog>
  );
}
