import { TopTabs } from 'expo-router/js-top-tabs';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { inTabScene } from '@/components/ui/TabScene';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLowScreen } from '@/components/ui/useLowScreen';
import { colors } from '@/lib/theme/colors';

export default function HistoryLayout() {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const low = useLowScreen();
  return (
    <>
      {low ? <View style={{ height: top }} /> : <TitleBar title="History" />}
      <TopTabs
        initialLayout={{ width }}
        screenLayout={inTabScene}
        screenOptions={{
          lazy: true,
          tabBarActiveTintColor: colors.lilac,
          tabBarInactiveTintColor: colors.subtle,
          tabBarLabelStyle: { fontFamily: 'System', fontSize: 15, fontWeight: '600' },
          tabBarStyle: { borderBottomWidth: 1, borderBottomColor: colors.border, elevation: 0 },
        }}
      >
        <TopTabs.Screen name="index" options={{ title: 'History' }} />
        <TopTabs.Screen name="stats" options={{ title: 'Stats' }} />
      </TopTabs>
    </>
  );
}
