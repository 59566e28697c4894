import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { StorageProblem } from '@/lib/storage/session-store';
import { useHistory } from '@/stores/history';
import { useStorageProblems } from '@/stores/storage';
import { DraftOffer } from './DraftOffer';

const PROBLEM_TEXTS: Record<StorageProblem, string> = {
  damaged:
    'Some stored data was damaged. Everything that could be read has been kept, and a copy of the rest is set aside.',
  unreadable:
    'Some stored data could not be read, so workouts may be missing for now. Nothing has been erased. Restart the app to try again.',
  newer:
    'Some data comes from a newer version of this app and has been left as it is. Update the app to see it.',
};

/** What the stored data calls for, in one dialog whose content changes: iOS cannot show two. */
export function LaunchDialogs() {
  const { found, told } = useStorageProblems();
  const drafts = useHistory((state) => state.drafts);
  const [putOff, setPutOff] = useState<string[]>([]);

  const untold = found.filter((problem) => !told.includes(problem));
  if (untold.length > 0) {
    const dismiss = () => useStorageProblems.setState({ told: found });
    const message = untold.map((problem) => PROBLEM_TEXTS[problem]).join('\n\n');
    return (
      <Dialog title="A problem with your data" message={message} onDismiss={dismiss}>
        <Button label="OK" onPress={dismiss} />
      </Dialog>
    );
  }

  const draft = drafts.find(({ session }) => !putOff.includes(session.id));
  if (!draft) return null;
  const { id } = draft.session;
  const notNow = () => setPutOff([...putOff, id]);
  return (
    <Dialog
      title="Save your unfinished workout?"
      message="It was interrupted before it was saved."
      onDismiss={notNow}
    >
      <DraftOffer key={id} draft={draft} onPutOff={notNow} />
    </Dialog>
  );
}
