import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { RepChart } from '@/components/charts/RepChart';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SessionWithReps } from '@/lib/model/session';
import { colors } from '@/lib/theme/colors';

/** Folded at first, so that the result comes before its details. */
export function RepByRep({ session, reps }: SessionWithReps) {
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronUp : ChevronDown;
  if (reps.length === 0) return null;
  return (
    <Card className={open ? 'pt-1' : 'py-1'}>
      <Tappable
        role="button"
        aria-label="Rep by rep"
        aria-expanded={open}
        className="min-h-12 flex-row items-center justify-between active:opacity-70"
        onPress={() => setOpen(!open)}
      >
        <Text kind="title">Rep by rep</Text>
        <Chevron size={20} color={colors.subtle} />
      </Tappable>
      {open && <RepChart reps={reps} exercise={session.exercise} />}
    </Card>
  );
}
