import { TopTabs } from 'expo-router/js-top-tabs';
import { useWindowDimensions } from 'react-native';
import { inTabScene } from '@/components/ui/TabScene';
import { TitleBar } from '@/components/ui/TitleBar';
import { colors } from '@/lib/theme/colors';

export default function HistoryLayout() {
  const { width } = useWindowDimensions();
  return (
    <>
      <TitleBar title="Progress" />
      <TopTabs
        initialLayout={{ width }}
        screenLayout={inTabScene}
        screenOptions={{
          lazy: true,
          tabBarActiveTintColor: colors.lilac,
          tabBarInactiveTintColor: colors.subtle,
          tabBarLabelStyle: { fontSize: 15, fontWeight: '600' },
          tabBarStyle: { borderBottomWidth: 1, borderBottomColor: colors.border, elevation: 0 },
        }}
      >
        <TopTabs.Screen name="index" options={{ title: 'History' }} />
        <TopTabs.Screen name="stats" options={{ title: 'Stats' }} />
      </TopTabs>
    </>
  );
}
