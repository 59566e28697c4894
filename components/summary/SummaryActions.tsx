import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { StillWorking } from '@/components/ui/StillWorking';
import { Text } from '@/components/ui/Text';
import type { useAttempt } from '@/components/ui/useAttempt';
import type { LiveSet } from '@/lib/live/live-set';
import { saveRemedy } from '@/lib/storage/wording';
import { unsavedSetText } from '@/lib/summary/unsaved-sets';
import { useDrafts } from '@/stores/drafts';
import { live } from '@/stores/live';
import { DiscardDialog } from './DiscardDialog';

interface Props {
  saving: ReturnType<typeof useAttempt>;
  canSave: boolean;
  isOneSet: boolean;
  /** What Save does not store. Their card may be out of sight. */
  leftOut: LiveSet[];
}

export function SummaryActions({ saving, canSave, isOneSet, leftOut }: Props) {
  const { bottom, left, right } = useSafeAreaInsets();
  const { attempt, failed, error } = saving;
  const checkpointed = useDrafts((state) => state.stored);
  const noun = isOneSet ? 'set' : 'workout';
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
        <StillWorking />
        {failed && (
          <ErrorText>
            The {noun} could not be saved. {saveRemedy(error)}
          </ErrorText>
        )}
        {!checkpointed && (
          <ErrorText>
            No copy could be stored, so this {noun} lasts only while the app stays open.
          </ErrorText>
        )}
        {canSave && leftOut.length > 0 && (
          <Text numberOfLines={1} className="text-sm text-amber">
            Save leaves out {leftOut.map(unsavedSetText).join(', ')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Discard"
            look={canSave ? 'outline' : 'destructive'}
            className="grow"
            onPress={() => setDiscarding(true)}
          />
          {canSave && isOneSet && !failed && (
            <Button
              label="Save and go again"
              look="outline"
              className="max-w-full grow"
              onPress={() => save('again')}
            />
          )}
          {canSave && (
            <Button
              label={failed ? 'Retry' : 'Save'}
              className="min-w-48 grow"
              onPress={() => save(failed ? lastChoice : 'home')}
            />
          )}
        </View>
      </View>
      {discarding && <DiscardDialog onKeep={() => setDiscarding(false)} />}
    </View>
  );
}
