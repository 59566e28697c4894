import Trophy from 'lucide-react-native/icons/trophy';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { recordsAmong } from '@/lib/stats/records';
import { useHistory } from '@/stores/history';
import { AwardCard } from './AwardCard';

/** One card for each exercise and variation whose best set these sets beat. */
export function RecordCards({ sets }: { sets: Session[] }) {
  const history = useHistory((state) => state.sessions);
  // A better set may be among those that could not be read.
  const whole = useHistory((state) => state.whole);
  const records = whole ? recordsAmong(sets, history) : [];

  return [...new Set(sets.map(exerciseLabel))].map((label) => {
    const latestFirst = records.filter(({ session }) => exerciseLabel(session) === label);
    if (latestFirst.length === 0) return null;
    const [{ session, reps }] = latestFirst;
    const { previous } = latestFirst[latestFirst.length - 1];
    return (
      <AwardCard key={label} icon={Trophy} title="New best set">
        {(sets.length > 1 || session.variation !== 'full') && (
          <Text>
            {label}: {plural(reps, 'rep')}
          </Text>
        )}
        <Text kind="caption">
          {previous > 0
            ? `Previous best: ${plural(previous, 'rep')}`
            : 'Your first: the one to beat'}
        </Text>
      </AwardCard>
    );
  });
}
