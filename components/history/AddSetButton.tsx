import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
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

/** It also says what it last added, since that set's row may be out of sight. */
export function AddSetButton({ exercise = 'pushup' }: { exercise?: ExerciseId }) {
  const [open, setOpen] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  const added = useHistory(({ sessions }) => addedId && sessions.find(({ id }) => id === addedId));
  const today = useToday();
  return (
    <View className="max-w-full gap-2">
      <Button label="Add a set" icon={Plus} look="outline" onPress={() => setOpen(true)} />
      {added ? (
        <Text role="alert" className="text-center text-sm text-success">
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
    </View>
  );
}
