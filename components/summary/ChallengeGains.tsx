import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { challengeGains } from '@/lib/challenges/progress';
import { challengeTitle } from '@/lib/challenges/templates';
import { formatNumber } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';
import { useChallenges } from '@/stores/challenges';
import { useHistory } from '@/stores/history';

export function ChallengeGains({ sets }: { sets: Session[] }) {
  const challenges = useChallenges((state) => state.challenges);
  const sessions = useHistory((state) => state.sessions);
  const gains = challengeGains(challenges, sessions, sets);
  if (gains.length === 0) return null;
  return (
    <Card title="Challenge progress">
      {gains.map(({ challenge, before, after }) => (
        <View key={challenge.id} testID={`gain-${challenge.templateId}`} className="gap-2">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text>{challengeTitle(challenge)}</Text>
            <Text className="grow font-semibold text-lilac">+{formatNumber(after - before)}</Text>
            <Text kind="caption" tabular>
              {after >= challenge.target && 'Completed · '}
              {formatNumber(after)} / {formatNumber(challenge.target)}
            </Text>
          </View>
          <ProgressBar label={challengeTitle(challenge)} value={after} max={challenge.target} />
        </View>
      ))}
    </Card>
  );
}
