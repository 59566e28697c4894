import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { TIP_NOTES, type TipNote } from '@/lib/tips/notes';
import { TipBody } from './TipBody';
import { TipList } from './TipList';

interface Props {
  exercise: ExerciseId;
  onClose: () => void;
}

/** An exercise's tips and the general ones, over a screen that keeps running. */
export function TipsDialog({ exercise, onClose }: Props) {
  const [open, setOpen] = useState<TipNote>();
  const showList = () => setOpen(undefined);
  const notes = TIP_NOTES.filter((note) => [exercise, 'general'].includes(note.exercise));

  return (
    <Dialog title={open?.title ?? 'Form tips'} onDismiss={open ? showList : onClose}>
      {open ? (
        <>
          <TipBody markdown={open.body} />
          <Button label="All tips" look="outline" className="mt-2" onPress={showList} />
        </>
      ) : (
        <TipList notes={notes} onOpen={setOpen} />
      )}
      <Button label="Close" onPress={onClose} />
    </Dialog>
  );
}
