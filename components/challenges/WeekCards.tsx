import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { challengeTitle } from '@/lib/challenges/templates';
import { daysRemaining, type PastWeek } from '@/lib/challenges/weeks';
import { formatDayRange } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';

function ChallengeLine({ challenge, over }: { challenge: Challenge; over?: boolean }) {
  const { progress, target, status } = challenge;
  const outcome = {
    // A past week stays undecided while some of its sets cannot be read.
    active: over ? 'Not known' : `${formatNumber(target - progress)} to go`,
    completed: 'Completed',
    missed: 'Missed',
  }[status];
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
      <Text className="grow">{challengeTitle(challenge)}</Text>
      <Text tabular className="font-semibold">
        {formatNumber(progress)} / {formatNumber(target)}
      </Text>
      <Text
        kind="caption"
        className={classes('min-w-20 text-right', status === 'completed' && 'text-success')}
      >
        {outcome}
      </Text>
    </View>
  );
}

export function ThisWeekCard({ challenges, today }: { challenges: Challenge[]; today: Day }) {
  const [week] = challenges;
  return (
    <Card title="This week" className="gap-4">
      <View className="-mt-4 flex-row flex-wrap justify-between gap-x-3">
        <Text kind="caption">{formatDayRange(week.weekStart, week.weekEnd)}</Text>
        <Text className="text-sm font-semibold text-lilac">
          {plural(daysRemaining(week, today), 'day')} remaining
        </Text>
      </View>
      {challenges.map((challenge) => (
        <View key={challenge.id} testID={`challenge-${challenge.templateId}`} className="gap-2">
          <ChallengeLine challenge={challenge} />
          <ProgressBar
            label={challengeTitle(challenge)}
            value={challenge.progress}
            max={challenge.target}
          />
        </View>
      ))}
    </Card>
  );
}

export function PastWeekCard({ week }: { week: PastWeek }) {
  return (
    <Card className="gap-2">
      <Text role="heading" aria-level={3} className="font-semibold text-subtle">
        {formatDayRange(week.weekStart, week.weekEnd)}
      </Text>
      {week.challenges.map((challenge) => (
        <ChallengeLine key={challenge.templateId} challenge={challenge} over />
      ))}
    </Card>
  );
}
