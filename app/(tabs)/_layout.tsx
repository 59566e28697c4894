import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Target from 'lucide-react-native/icons/target';
import { colors } from '@/lib/theme/colors';

const TABS = [
  { name: 'index', title: 'Home', Icon: House },
  { name: 'history', title: 'History', Icon: CalendarDays },
  { name: 'challenges', title: 'Challenges', Icon: Target },
  { name: 'tips', title: 'Tips', Icon: Lightbulb },
];

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.subtle,
        tabBarLabelStyle: { fontSize: 12 },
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
