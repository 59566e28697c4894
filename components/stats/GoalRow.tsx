import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import { useMemo, useState } from 'react';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import type { Goal } from '@/lib/model/settings';
import { VARIATION_NAMES, type Variation } from '@/lib/model/variation';
import { goalProgress, type GoalProgress } from '@/lib/stats/goal';
import { colors } from '@/lib/theme/colors';
import { DetailRow } from './DetailRow';
import { GoalDialog } from './GoalDialog';

function progressText({ toGo, date }: GoalProgress): string {
  if (toGo === 0) return 'Reached. Tap to set the next.';
  const forecast = date ? `. At this rate, around ${formatDay(date, 'dayMonth')}.` : '';
  return `${formatNumber(toGo)} to go${forecast}`;
}

function titleOf(goal: Goal, shown: Variation): string {
  const isPlain = goal.variation === 'full' && shown === 'full';
  const variation = isPlain ? '' : ` (${VARIATION_NAMES[goal.variation].toLowerCase()})`;
  return `Goal: ${formatNumber(goal.reps)} in a row${variation}`;
}

interface Props {
  exercise: ExerciseId;
  /** The one on show, which need not be the goal's. */
  variation: Variation;
  goal?: Goal;
  sessions: Session[];
  today: Day;
}

export function GoalRow({ exercise, variation, goal, sessions, today }: Props) {
  const [editing, setEditing] = useState(false);
  const progress = useMemo(
    () => goal && goalProgress(goal, exercise, sessions, today),
    [goal, exercise, sessions, today],
  );
  return (
    <>
      <DetailRow
        testID={`goal-${exercise}`}
        icon={progress?.toGo === 0 ? CircleCheck : Target}
        iconColor={goal ? colors.success : colors.subtle}
        title={goal ? titleOf(goal, variation) : 'Set a goal'}
        detail={progress && progressText(progress)}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <GoalDialog
          {...{ exercise, goal, sessions }}
          opensOn={goal?.variation ?? variation}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
