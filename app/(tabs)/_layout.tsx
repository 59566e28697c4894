import { BottomTabBar, Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Target from 'lucide-react-native/icons/target';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AwaitedDataNotice } from '@/components/launch/AwaitedDataNotice';
import { inTabScene } from '@/components/ui/TabScene';
import { colors } from '@/lib/theme/colors';

/** Without a height, an iPhone on its side gets a bar of 32 points. */
const BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'Home', Icon: House },
  { name: 'history', title: 'History', Icon: CalendarDays },
  { name: 'challenges', title: 'Challenges', Icon: Target },
  { name: 'tips', title: 'Tips', Icon: Lightbulb },
];

const tabBarWithNotice = (props: BottomTabBarProps) => (
  <>
    <AwaitedDataNotice />
    <BottomTabBar {...props} />
  </>
);

export default function TabsLayout() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={tabBarWithNotice}
      screenLayout={inTabScene}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.subtle,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
        // iOS shows a held tab's label enlarged; Android's would be cut off.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
