import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { EXERCISES } from '@/lib/exercises';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import { formatClock, plural } from '@/lib/locale/numbers';
import { countOf, type SessionWithReps } from '@/lib/model/session';
import { useHistory } from '@/stores/history';

interface Props {
  draft: SessionWithReps;
  /** The draft stays stored, and is offered again at the next launch. */
  onPutOff: () => void;
}

/** The body of the dialog that offers an interrupted session. */
export function DraftOffer({ draft, onPutOff }: Props) {
  const { save, clearDraft } = useHistory.getState();
  const { attempt, busy, failed } = useAttempt();
  const [discarding, setDiscarding] = useState(false);
  const { session } = draft;

  return (
    <>
      <Text className="font-semibold">
        {EXERCISES[session.exercise].name}: {plural(countOf(session), 'rep')} in{' '}
        {formatClock(session.activeSeconds)}
      </Text>
      <Text kind="caption" className="-mt-2 mb-1">
        {formatDay(session.day)}, {formatStartTime(session)}
      </Text>
      {discarding ? (
        <>
          <ErrorText>Discard it? This cannot be undone.</ErrorText>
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
    </>
  );
}
