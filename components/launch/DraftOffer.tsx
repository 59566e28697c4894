import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import type { useAttempt } from '@/components/ui/useAttempt';
import { EXERCISES } from '@/lib/exercises';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import { formatClock, plural } from '@/lib/locale/numbers';
import { countOf, type Session, type SessionWithReps } from '@/lib/model/session';
import { saveRemedy } from '@/lib/storage/wording';
import { drafts } from '@/stores/drafts';
import { useHistory } from '@/stores/history';

function SetLine({ session }: { session: Session }) {
  return (
    <View accessible>
      <Text className="font-semibold">
        {EXERCISES[session.exercise].name}: {plural(countOf(session), 'rep')} in{' '}
        {formatClock(session.activeSeconds ?? 0)}
      </Text>
      <Text kind="caption">
        {formatDay(session.day)}, {formatStartTime(session)}
      </Text>
    </View>
  );
}

interface Props {
  sets: SessionWithReps[];
  saving: ReturnType<typeof useAttempt>;
  /** The sets stay stored, and are offered again at the next launch. */
  onPutOff: () => void;
}

/** The body of the dialog that offers every interrupted set, to be saved or discarded together. */
export function DraftOffer({ sets, saving, onPutOff }: Props) {
  const { attempt, failed, error } = saving;
  const [discarding, setDiscarding] = useState(false);
  const them = sets.length === 1 ? 'it' : `all ${sets.length} sets`;

  return (
    <>
      {sets.map(({ session }) => (
        <SetLine key={session.id} session={session} />
      ))}
      {discarding ? (
        <>
          <ErrorText>Discard {them}? This cannot be undone.</ErrorText>
          {/* Keep comes where Discard was, so that a double tap destroys nothing. */}
          <Button label="Discard" look="destructive" onPress={() => drafts.discard(sets)} />
          <Button label="Keep" look="outline" onPress={() => setDiscarding(false)} />
        </>
      ) : (
        <>
          {failed && <ErrorText>It could not be saved. {saveRemedy(error)}</ErrorText>}
          <Button
            label={failed ? 'Retry' : 'Save'}
            onPress={() => attempt(() => useHistory.getState().save(...sets))}
          />
          <Button label="Discard" look="outline" onPress={() => setDiscarding(true)} />
          {failed && <Button label="Ask me next time" look="ghost" onPress={onPutOff} />}
        </>
      )}
    </>
  );
}
