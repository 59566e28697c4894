import { useMemo } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { challengesOn } from '@/lib/challenges/progress';
import { pastWeeks, type PastWeek } from '@/lib/challenges/weeks';
import { useChallenges } from '@/stores/challenges';
import { useToday } from '@/stores/now';
import { PastWeekCard, ThisWeekCard } from './WeekCards';

const renderWeek = ({ item }: { item: PastWeek }) => (
  <View className="pb-2">
    <PastWeekCard week={item} />
  </View>
);

export function ChallengeList() {
  const challenges = useChallenges((state) => state.challenges);
  const today = useToday();
  const weeks = useMemo(() => pastWeeks(challenges, today), [challenges, today]);

  return (
    <List
      data={weeks}
      renderItem={renderWeek}
      keyExtractor={({ weekStart }) => weekStart}
      ListHeaderComponent={
        <>
          <ThisWeekCard challenges={challengesOn(challenges, today)} today={today} />
          <Text kind="title" role="heading" aria-level={2} className="pb-2 pt-6">
            Past weeks
          </Text>
        </>
      }
      ListEmptyComponent={
        <Text className="text-subtle">
          Results appear here when this week ends. Every set you save counts towards it.
        </Text>
      }
    />
  );
}
