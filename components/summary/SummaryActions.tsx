import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useAttempt } from '@/components/ui/useAttempt';
import { live } from '@/stores/live';
import { DiscardDialog } from '@/components/live/DiscardDialog';

export function SummaryActions({ canSave }: { canSave: boolean }) {
  const { bottom, left, right } = useSafeAreaInsets();
  const { attempt, busy, failed } = useAttempt();
  const [discarding, setDiscarding] = useState(false);
  const [lastChoice, setLastChoice] = useState<'home' | 'again'>('home');

  const save = (next: typeof lastChoice) =>
    attempt(() => {
      setLastChoice(next);
      return live.save(next);
    });

  return (
    <View
      className="border-t-hairline border-border bg-card"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-3xl gap-2 self-center px-4 py-3">
        {failed && (
          <ErrorText>
            The set could not be saved. It is still here: free some storage and retry.
          </ErrorText>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Discard"
            look={canSave ? 'outline' : 'destructive'}
            className="grow"
            disabled={busy}
            onPress={() => setDiscarding(true)}
          />
          {canSave && !failed && (
            <Button
              label="Save and go again"
              look="outline"
              className="max-w-full grow"
              disabled={busy}
              onPress={() => save('again')}
            />
          )}
          {canSave && (
            <Button
              label={failed ? 'Retry' : 'Save'}
              className="min-w-48 grow"
              disabled={busy}
              onPress={() => save(failed ? lastChoice : 'home')}
            />
          )}
        </View>
      </View>
      {discarding && <DiscardDialog onKeep={() => setDiscarding(false)} />}
    </View>
  );
}
