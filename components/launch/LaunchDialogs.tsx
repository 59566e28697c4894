import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAttempt } from '@/components/ui/useAttempt';
import { describeProblems } from '@/lib/storage/wording';
import { useDrafts } from '@/stores/drafts';
import { useLive } from '@/stores/live';
import { useStorageProblems } from '@/stores/storage';
import { DraftOffer } from './DraftOffer';

const notice = (title: string, message: string, dismiss: () => void) => (
  <Dialog title={title} message={message} onDismiss={dismiss}>
    <Button label="OK" onPress={dismiss} />
  </Dialog>
);

/** What the stored data calls for, in one dialog whose content changes: iOS cannot show two. */
export function LaunchDialogs() {
  const { found, told } = useStorageProblems();
  const offered = useDrafts((state) => state.offered);
  const discardFailed = useDrafts((state) => state.discardFailed);
  const [putOff, setPutOff] = useState<string[]>([]);
  const saving = useAttempt();
  const inWorkout = useLive((state) => state.open);

  if (found.length > told) {
    return notice('A problem with your data', describeProblems(found.slice(told)), () =>
      useStorageProblems.setState({ told: found.length }),
    );
  }
  if (discardFailed) {
    return notice(
      'Not fully discarded',
      'What you discarded could not be removed from storage. The app keeps trying. If it is offered again at the next launch, discard it there.',
      () => useDrafts.setState({ discardFailed: false }),
    );
  }

  const sets = offered.filter(({ session }) => !putOff.includes(session.id));
  // A late read can find drafts at any time.
  if (sets.length === 0 || inWorkout) return null;
  const notNow = () => setPutOff(offered.map(({ session }) => session.id));
  return (
    <Dialog
      title="Save your unfinished workout?"
      message="It was interrupted before it was saved."
      busy={saving.busy}
      onDismiss={notNow}
    >
      <DraftOffer sets={sets} saving={saving} onPutOff={notNow} />
    </Dialog>
  );
}
