import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/locale/numbers';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { goalReachedBy } from '@/lib/stats/goal';
import { useSettings } from '@/stores/settings';
import { AwardCard } from './AwardCard';

/** One card for each goal that these sets are the first to reach. */
export function GoalCards({ sets }: { sets: Session[] }) {
  // Save marks them as celebrated, which must not take a card away while the screen leaves.
  const [goals] = useState(() => useSettings.getState().settings.goals);

  return EXERCISE_IDS.map((id) => {
    const goal = goals[id];
    const set = goal && goalReachedBy(goal, id, sets);
    if (!set) return null;
    return (
      <AwardCard key={id} icon={Flag} title="Goal reached">
        <Text>
          {exerciseLabel(set)}: {formatNumber(goal.reps)} in a row
        </Text>
        <Text kind="caption">Set your next goal in Stats.</Text>
      </AwardCard>
    );
  });
}
