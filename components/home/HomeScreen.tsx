import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { InstallNotices } from '@/components/offline/InstallNotices';
import { BackupReminder } from '@/components/settings/BackupReminder';
import { classes } from '@/components/ui/classes';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLowScreen } from '@/components/ui/useLowScreen';
import { challengesOn } from '@/lib/challenges/progress';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { challengeFraction, todayOf } from '@/lib/stats/today';
import { useChallenges } from '@/stores/challenges';
import { useHistory } from '@/stores/history';
import { useNow } from '@/stores/now';
import { ExerciseButton } from './ExerciseButton';
import { TodayCard } from './TodayCard';

const ROOMY_HEIGHT = 760;

export function HomeScreen() {
  const sessions = useHistory((state) => state.sessions);
  const challenges = useChallenges((state) => state.challenges);
  const now = useNow();
  const figures = useMemo(() => todayOf(sessions, now), [sessions, now]);
  const { height, fontScale } = useWindowDimensions();
  const low = useLowScreen();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  // A small phone has room for one line of news, so the backup's waits for the other.
  const [hasNotice, setHasNotice] = useState(false);

  return (
    <>
      <TitleBar
        title={<Text className="text-2xl font-extrabold italic text-accent">Rep Counter</Text>}
        action={
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <View onLayout={({ nativeEvent }) => setHasNotice(nativeEvent.layout.height > 0)}>
        <InstallNotices />
      </View>
      <Page
        inTabs
        className={classes(low && 'flex-row py-3', hasNotice && (low ? 'py-0.5' : 'py-3'))}
      >
        <TodayCard
          day={now.today}
          figures={figures}
          challengeFraction={challengeFraction(challengesOn(challenges, now.today))}
          roomy={roomy}
          low={low}
        />
        <View className={classes('gap-4', low ? 'flex-1' : 'grow-[2]')}>
          {EXERCISE_IDS.map((id) => (
            <ExerciseButton key={id} exercise={id} figures={figures} roomy={roomy} />
          ))}
          {!hasNotice && <BackupReminder />}
        </View>
      </Page>
    </>
  );
}
