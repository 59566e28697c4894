import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { dayName } from '@/components/calendar/day-name';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { useHistory } from '@/stores/history';
import { useToday } from '@/stores/now';
import { AddSetDialog } from './AddSetDialog';

interface Props {
  exercise?: ExerciseId;
  className?: string;
}

/** For a row that wraps. It also says what it added, since that set may be out of sight. */
export function AddSetButton({ exercise = 'pushup', className }: Props) {
  const [open, setOpen] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  const added = useHistory(({ sessions }) => addedId && sessions.find(({ id }) => id === addedId));
  const today = useToday();
  return (
    <>
      <Button
        label="Add a set"
        icon={Plus}
        look="outline"
        className={className}
        onPress={() => setOpen(true)}
      />
      {added ? (
        <Text role="alert" className="w-full text-center text-sm text-success">
          Added: {exerciseLabel(added)}, {plural(countOf(added), 'rep')} ·{' '}
          {dayName(added.day, today, 'date')}
        </Text>
      ) : null}
      {open && (
        <AddSetDialog
          exercise={exercise}
          onAdded={({ id }) => setAddedId(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
